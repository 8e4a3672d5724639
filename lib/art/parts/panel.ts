// The D-size flange that every panel connector is mounted on.
import {
  drawDetail,
  drawOutline,
  drawSolid,
  spaceEvenly,
  traceBarrel,
  traceCircle,
  traceFrame,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, repeatAtRows } from '../transform';
import { drawWires } from './cable';

/** The flange at x 20 to 24, with its two screws. */
export function drawFlangeSide(): Figure {
  return [
    drawOutline(traceBarrel(20, 24, 18.5, 1)),
    addReflection([drawSolid('M20 2.6q-2.6 .2-2.6 2.4 0 2.2 2.6 2.4z'), drawOutline('M24 5h5')]),
  ];
}

/** The flange, the body behind it up to x 46, and a wire from each solder tag. */
export function drawPanelSide(bodyRadius: number, wireCount: number): Figure {
  const shownCount = Math.min(wireCount, 4);
  const ys = spaceEvenly(shownCount, (bodyRadius * 1.9) / shownCount);
  return [
    drawFlangeSide(),
    drawOutline(traceBarrel(24, 46, bodyRadius)),
    repeatAtRows(drawDetail(traceBarrel(46, 52, 1.5)), ys),
    drawWires(52, ys),
  ];
}

/** The release tab of a latching socket, in side view. */
export function drawPushTabSide(): Figure {
  return drawOutline(traceBarrel(16, 20, 11), 'M16 12H9L7 4h3l1.3 5H16');
}

/** Leaves room for a face of radius 13. */
export function drawPanelFace(): Figure {
  return [
    drawOutline(traceFrame(33, 38, 3)),
    drawDetail(traceCircle(8, 5.5, 1.7), traceCircle(32, 34.5, 1.7)),
  ];
}

/** The well of a latching socket, with its release tab at the top. */
export function drawPushTabFace(): Figure {
  return [drawOutline('M15 8A13 13 0 1 0 25 8'), drawSolid('M15.5 3.8h9v4.4l-2 1.8h-5l-2-1.8z')];
}
