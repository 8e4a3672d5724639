// Shells and fittings that several families share.
import { range } from 'es-toolkit';
import {
  AXIS,
  drawDashed,
  drawDetail,
  drawHairline,
  drawOutline,
  spaceEvenly,
  traceBarrel,
} from '../shapes';
import type { Figure } from '../shapes';
import { repeatAtRows, rotateFigure, rotatePoint } from '../transform';

/** A grip ring with grooves along the axis. */
export function drawKnurl(left: number, right: number, radius: number): Figure {
  const grooveCount = Math.round(radius / 2.2);
  return [
    drawOutline(traceBarrel(left, right, radius, 1)),
    repeatAtRows(
      drawDetail(`M${left} ${AXIS}H${right}`),
      spaceEvenly(grooveCount, (radius * 2) / (grooveCount + 1)),
    ),
  ];
}

/** A barrel with an outside thread. */
export function drawThread(left: number, right: number, radius: number): Figure {
  const turnCount = Math.round((right - left) / 3.4);
  const pitch = (right - left) / turnCount;
  const [top, bottom] = [AXIS - radius + 1.4, AXIS + radius - 1.4];
  const turns = range(turnCount).map((index) => left + index * pitch);
  return drawDetail(
    `M${left} ${top}V${bottom}`,
    ...turns.map(
      (x) =>
        `M${x} ${top}l${pitch / 2} -1.4l${pitch / 2} 1.4M${x + pitch / 2} ${top - 1.4}L${x + pitch} ${bottom}l${-pitch / 2} 1.4L${x} ${bottom}`,
    ),
  );
}

export function drawHexNut(left: number, right: number, radius: number): Figure {
  return [
    drawOutline(
      `M${left + 1.5} ${AXIS - radius}H${right - 1.5}l1.5 2V${AXIS + radius - 2}l-1.5 2H${left + 1.5}l-1.5-2V${AXIS - radius + 2}z`,
    ),
    repeatAtRows(drawDetail(`M${left} ${AXIS}H${right}`), spaceEvenly(2, radius * 0.9)),
  ];
}

/** Pins inside a shroud, as the dashed hidden lines that mark a male. */
export function drawHiddenPins(left: number, right: number, count = 2, pitch = 7): Figure {
  return repeatAtRows(drawDashed(`M${left} ${AXIS}H${right}`), spaceEvenly(count, pitch));
}

/** A hexagon around the centre of a face. */
export function traceHexagon(radius: number): string {
  const corners = range(6).map((index) => rotatePoint([AXIS + radius, AXIS], index * 60));
  return `M${corners.flat().join(' ')}z`;
}

/** The grooves of a grip ring, between two radii of a face. */
export function drawKnurlFace(innerRadius: number, outerRadius: number): Figure {
  const groove = drawHairline(`M${AXIS} ${AXIS - innerRadius}V${AXIS - outerRadius}`);
  return range(0, 360, 15).map((degrees) => rotateFigure(groove, degrees));
}
