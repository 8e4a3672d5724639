// The keyed twist-lock shell that speakON and powerCON share.
import { drawDetail, drawOutline, drawSolid, traceBarrel, traceRing } from '../shapes';
import type { Figure } from '../shapes';
import { moveFigure, rotateFigure } from '../transform';
import { drawCollaredBoot } from './cable';
import { drawText } from './lettering';
import { drawPanelFace, drawPanelSide } from './panel';

export function drawTwistLockSide(marking: string | number, radius = 13.5): Figure {
  const noseRadius = radius - 4;
  return [
    drawOutline(traceBarrel(6, 24, noseRadius), traceBarrel(24, 58, radius, 3)),
    moveFigure(drawOutline('M9 20v-2.5h5V20'), 0, -noseRadius),
    moveFigure(drawOutline('M9 20v2.5h9V20'), 0, noseRadius),
    moveFigure(drawOutline('M24 22h-4v-4.6h21l4 2.6'), 0, -radius),
    drawText(marking, 41, 20, 9),
    drawDetail(`M31 ${24.5 - radius}h20M31 ${15.5 + radius}h20`),
    drawCollaredBoot(58, radius - 1),
  ];
}

export function drawTwistLockPanelSide(
  marking: string | number,
  wireCount: number,
  radius = 11,
): Figure {
  return [
    drawPanelSide(radius, wireCount),
    drawOutline(traceBarrel(14, 20, radius)),
    drawText(marking, 35, 20, String(marking).length > 2 ? 6 : 8),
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

export function drawTwistLockWell(marking: string | number, keyDegrees = 0): Figure {
  const isShort = String(marking).length === 1;
  return [
    drawOutline(traceRing(13)),
    drawDetail('M18 7.2v3h4v-3'),
    rotateFigure(drawDetail('M16.5 32.5v-2.8h7v2.8'), keyDegrees),
    isShort ? drawOutline(traceRing(7)) : [],
    drawText(marking, 20, 20, isShort ? 7 : 6.5),
  ];
}

export function drawTwistLockPanelFace(marking: string | number, keyDegrees = 0): Figure {
  return [drawPanelFace(), drawTwistLockWell(marking, keyDegrees)];
}
