import { drawDetail, drawOutline, markJacket, SIDE_WIDTH, traceBarrel } from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, measureRadius, repeatAtRows, scaleFigure, thinStrokes } from '../transform';
import { CABLE_RADIUS, drawCable } from './cable';
import { drawText } from './lettering';

const LEG_Y = 10;
const MAX_LEG_SCALE = 0.62;
const BREAKOUT_X = 78;

/** Draws a connector on each leg of a Y. More than two legs are written as a count. */
export function drawFanOut(connector: Figure, legCount: number): Figure {
  const scale = Math.min(MAX_LEG_SCALE, (LEG_Y - 0.8) / measureRadius(connector));
  const left = SIDE_WIDTH * scale;
  const middleX = (left + BREAKOUT_X) / 2;
  const [top, bottom] = [LEG_Y - CABLE_RADIUS * scale, LEG_Y + CABLE_RADIUS * scale];
  const leg = `M${left} ${top}C${middleX + 1} ${top} ${middleX + 1} 16.5 ${BREAKOUT_X} 16.5V20C${middleX - 1} 20 ${middleX - 1} ${bottom} ${left} ${bottom}`;
  return [
    repeatAtRows(thinStrokes(scaleFigure(connector, scale, 0)), [LEG_Y, 40 - LEG_Y]),
    addReflection([markJacket(leg), drawDetail(leg)]),
    drawOutline(traceBarrel(BREAKOUT_X, 88, 5, 1.5)),
    drawCable(88),
    legCount > 2 ? drawText(`×${legCount}`, 82, 6.5) : [],
  ];
}
