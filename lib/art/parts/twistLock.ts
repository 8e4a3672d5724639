// The keyed twist-lock shell that speakON and powerCON share.
import { drawDetail, drawOutline, drawSolid, traceBarrel, traceRing } from '../shapes';
import type { Figure } from '../shapes';
import { moveFigure, rotateFigure } from '../transform';
import { drawCollaredBoot } from './cable';

/** Leaves the body blank for a marking around x 41. */
export function drawTwistLockSide(radius: number): Figure {
  const noseRadius = radius - 4;
  return [
    drawOutline(traceBarrel(6, 24, noseRadius), traceBarrel(24, 58, radius, 3)),
    moveFigure(drawSolid('M9 20v-3h4.5v3z'), 0, -noseRadius),
    moveFigure(drawSolid('M9 20v3h9v-3z'), 0, noseRadius),
    moveFigure(drawOutline('M24 22h-4v-4.6h21l4 2.6'), 0, -radius),
    drawCollaredBoot(58, radius - 1),
  ];
}

/** `keyDegrees` turns the wide key, which stops unlike connectors from mating. */
export function drawTwistLockFace(radius: number, keyDegrees = 0): Figure {
  return [
    drawOutline(traceRing(radius)),
    drawSolid(`M18 ${17 - radius}h4v3h-4z`),
    rotateFigure(drawSolid(`M16 ${19.6 + radius}h8v3.2h-8z`), keyDegrees),
  ];
}

export function drawTwistLockWell(keyDegrees = 0): Figure {
  return [
    drawOutline(traceRing(13)),
    drawDetail('M18 7.2v3h4v-3'),
    rotateFigure(drawDetail('M16.5 32.5v-2.8h7v2.8'), -keyDegrees),
  ];
}
