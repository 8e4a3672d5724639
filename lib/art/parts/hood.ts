// The screw-locked hood that D-sub and DVI share, seen from above.
import {
  drawDetail,
  drawOutline,
  drawSolid,
  spaceEvenly,
  traceBarrel,
  traceRect,
  traceRibs,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, repeatAtRows } from '../transform';
import { drawCollaredBoot } from './cable';
import { drawTextLines } from './lettering';

export function drawHoodSide(
  markings: readonly string[],
  radius: number,
  isFemale: boolean,
): Figure {
  const top = 20 - radius;
  const shellRadius = radius - 6.5;
  return [
    isFemale
      ? drawOutline(traceBarrel(7, 18, shellRadius - 1, 1.5))
      : [
          addReflection(drawOutline(`M5 ${20 - shellRadius}h13`)),
          drawDetail(traceRibs([5], shellRadius)),
          repeatAtRows(
            drawSolid(traceBarrel(8, 18, 0.7, 0.7)),
            spaceEvenly(Math.round(shellRadius / 2.6), 4.2),
          ),
        ],
    addReflection([
      drawOutline(`M18 20V${top}h22v6.5h12L62 12.5V20`),
      drawSolid(traceRect(11, top + 2, 7, 1.8)),
      drawDetail(`M40 ${top + 2.5}h4`, traceRect(44, top + 0.3, 12, 4.2, 1.5)),
    ]),
    drawDetail(`M22 ${top}v${radius * 2}`),
    drawTextLines(markings, 38, markings.length > 1 ? 6 : 7),
    drawCollaredBoot(62, 7.5),
  ];
}
