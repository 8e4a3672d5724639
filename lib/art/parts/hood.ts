// The screw-locked hood that D-sub and DVI share, seen from above.
import { drawDetail, drawOutline, drawSolid, traceBarrel, traceRect } from '../shapes';
import type { Figure } from '../shapes';
import { addReflection } from '../transform';
import { drawCollaredBoot } from './cable';
import { drawText } from './lettering';
import { drawHiddenPins } from './shells';

export function drawHoodSide(marking: string, radius: number, isFemale: boolean): Figure {
  const top = 20 - radius;
  const shellRadius = radius - 6.5;
  return [
    isFemale
      ? drawOutline(traceBarrel(9, 18, shellRadius - 0.5), traceBarrel(6.5, 9, shellRadius - 2.5))
      : [
          drawOutline(traceBarrel(5, 18, shellRadius)),
          drawHiddenPins(8, 18, Math.round(shellRadius / 2.8), 4.6),
        ],
    addReflection([
      drawOutline(`M18 20V${top}h22v6.5h12L62 12.5V20`),
      drawSolid(traceRect(11, top + 2, 7, 1.8)),
      drawDetail(`M40 ${top + 2.5}h4`, traceRect(44, top + 0.3, 12, 4.2, 1.5)),
    ]),
    drawDetail(`M22 ${top}v${radius * 2}`),
    drawText(marking, 41),
    drawCollaredBoot(62, 7.5),
  ];
}
