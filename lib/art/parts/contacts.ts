// Contact layouts for face views. Pins are filled and sockets are open.
import type { Point } from '../path';
import {
  AXIS,
  drawDetail,
  drawHairline,
  drawOutline,
  drawSolid,
  FACE_WIDTH,
  spaceEvenly,
  traceCircle,
} from '../shapes';
import type { Figure } from '../shapes';
import { mirrorFigure, rotateFigure, rotatePoint } from '../transform';

/** Returns points on a circle around the face's centre, symmetric about six o'clock. */
export function layOutArc(count: number, stepDegrees: number, radius: number): Point[] {
  return spaceEvenly(count, stepDegrees, 0).map((degrees) =>
    rotatePoint([AXIS, AXIS + radius], degrees),
  );
}

/** Returns centred rows of points, with `counts[index]` points in each row. */
export function layOutRows(counts: readonly number[], pitch: number, rowPitch: number): Point[] {
  return spaceEvenly(counts.length, rowPitch).flatMap((y, index) =>
    spaceEvenly(counts[index] ?? 0, pitch).map((x): Point => [x, y]),
  );
}

function selectSocketStroke(pinRadius: number): typeof drawOutline {
  if (pinRadius >= 2) return drawOutline;
  return pinRadius >= 1.2 ? drawDetail : drawHairline;
}

/** Draws round contacts. `points` is the male layout, which the female mirrors. */
export function drawContacts(
  points: readonly Point[],
  pinRadius: number,
  isFemale: boolean,
): Figure {
  const radius = isFemale ? pinRadius * 1.25 : pinRadius;
  const circles = points.map(([x, y]) => traceCircle(x, y, radius));
  return isFemale
    ? mirrorFigure(selectSocketStroke(pinRadius)(...circles), FACE_WIDTH)
    : drawSolid(...circles);
}

export function drawCentreContact(pinRadius: number, isFemale: boolean): Figure {
  return drawContacts([[AXIS, AXIS]], pinRadius, isFemale);
}

/** Draws contacts of any shape. `paths` is the male layout, which the female mirrors. */
export function drawBlades(paths: readonly string[], isFemale: boolean): Figure {
  return isFemale ? mirrorFigure(drawDetail(...paths), FACE_WIDTH) : drawSolid(...paths);
}

/** The three blades of a locking mains connector. The earth blade has a hook. */
export function drawCurvedBlades(isFemale: boolean): Figure {
  const drawBlade = isFemale ? drawDetail : drawSolid;
  const outerArc = 'M15 11.34a10 10 0 0 1 10 0';
  const blade = drawBlade(`${outerArc}l-1.4 2.42a7.2 7.2 0 0 0-7.2 0z`);
  const earthBlade = drawBlade(`${outerArc}l-3 5.2-2.2-1.3 1.3-2.35a7.2 7.2 0 0 0-4.7 .87z`);
  const blades = [earthBlade, rotateFigure(blade, 120), rotateFigure(blade, 240)];
  return isFemale ? mirrorFigure(blades, FACE_WIDTH) : blades;
}
