import { drawOutline, spaceEvenly, traceBarrel } from '../shapes';
import type { Figure } from '../shapes';
import { moveFigure, repeatAtRows, rotateFigure, scaleFigure, thinStrokes } from '../transform';
import { drawWires } from './cable';
import { drawText } from './lettering';

const MAX_DRAWN_FERRULES = 5;
const MAX_UPRIGHT_FERRULES = 3;

/** A tube and its funnel, from x 8 to 40. */
function drawFerrule(): Figure {
  return drawOutline(traceBarrel(8, 24, 1.7), 'M24 18.3l3-2h13v7.4H27l-3-2z');
}

/** One ferrule per conductor. A count that does not fit is written beside them. */
export function drawFerrulesSide(conductorCount: number): Figure {
  const drawnCount = Math.min(conductorCount, MAX_DRAWN_FERRULES);
  const pitch = Math.min(11, 39 / drawnCount);
  const rowPositions = spaceEvenly(drawnCount, pitch);
  const ferrule = scaleFigure(drawFerrule(), pitch / 11, 40);
  return [
    repeatAtRows(drawnCount > 3 ? thinStrokes(ferrule) : ferrule, rowPositions),
    drawWires(40, rowPositions),
    conductorCount > drawnCount ? drawText(`×${conductorCount}`, 76, 7) : [],
  ];
}

/** Seen end-on, a ferrule is only a ring, so the face shows ferrules upright. */
export function drawFerrulesFace(conductorCount: number): Figure {
  const verticalFerrule = rotateFigure(moveFigure(drawFerrule(), -4, 0), 90);
  return conductorCount > MAX_UPRIGHT_FERRULES
    ? [moveFigure(verticalFerrule, -13, 0), drawText(`×${conductorCount}`, 26)]
    : spaceEvenly(conductorCount, 11.5, 0).map((dx) => moveFigure(verticalFerrule, dx, 0));
}

/** A small ferrule above the boot, for a connector whose shell hides its terminals. */
export function drawFerruleMark(): Figure {
  return thinStrokes(moveFigure(scaleFigure(drawFerrule(), 0.7, 40), 54, -15.5));
}
