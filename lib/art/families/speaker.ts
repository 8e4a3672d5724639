import { defineVariants } from '../definition';
import type { ArtFamily } from '../definition';
import { drawCollaredBoot, drawWires } from '../parts/cable';
import { drawText, drawTextLines } from '../parts/lettering';
import { definePanel } from '../parts/panel';
import { drawKnurl } from '../parts/shells';
import { drawTwistLockFace, drawTwistLockSide, drawTwistLockWell } from '../parts/twistLock';
import {
  drawDashed,
  drawDetail,
  drawOutline,
  drawSolid,
  traceBarrel,
  traceFrame,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, moveFigure, repeatAtRows, rotateFigure, scaleFigure } from '../transform';

/** A bowed spring pin, from x 4 to 32. */
function drawBananaPin(): Figure {
  return [
    addReflection(drawOutline('M4 20q0-1.6 2-2.1Q16 13.5 27 17.8h5')),
    drawDetail('M9 20h14M27 17.8v4.4'),
  ];
}

function drawBananaTip(): Figure {
  const leaf = drawSolid('M20.8 19.2V15a5 5 0 0 1 4.2 4.2z');
  return [0, 90, 180, 270].map((degrees) => rotateFigure(leaf, degrees));
}

function drawSpeakonWell(poleCount: number): Figure {
  return [drawTwistLockWell(), drawOutline(traceRing(7)), drawText(poleCount, 20, 20, 7)];
}

export const SPEAKER_ART: ArtFamily = {
  ...defineVariants([2, 4, 8], (poleCount) => {
    const radius = poleCount === 8 ? 16.2 : 13;
    return {
      [`speakon-nl${poleCount}`]: {
        drawSide: () => [
          drawTwistLockSide(radius),
          addReflection(drawDetail(`M30 ${24.5 - radius}h22`)),
          drawText(`NL${poleCount}`, 41),
        ],
        drawFace: () => [
          drawTwistLockFace(radius),
          drawDetail(traceRing(radius - 5)),
          drawText(poleCount, 20),
        ],
      },
      [`speakon-nl${poleCount}-panel`]: definePanel({
        wireCount: poleCount,
        drawMouth: () => drawSpeakonWell(poleCount),
      }),
    };
  }),
  ...defineVariants([4, 8], (poleCount) => {
    const radius = poleCount === 8 ? 17 : 14;
    return {
      [`speakon-nlt${poleCount}-inline`]: {
        drawSide: () => [
          drawOutline(traceBarrel(5, 48, radius, 2), traceRibs([26], radius)),
          drawDashed('M26 15.5H10v9h16'),
          drawTextLines(['NLT', poleCount], 37, 6),
          drawKnurl(48, 58, radius),
          drawCollaredBoot(58, radius - 2),
        ],
        drawFace: () => [drawOutline(traceRing(radius / 2 + 9.5)), drawSpeakonWell(poleCount)],
      },
    };
  }),
  banana: {
    drawSide: () => [
      drawBananaPin(),
      drawOutline(traceBarrel(32, 52, 7, 1.5)),
      drawKnurl(52, 66, 8),
      drawCollaredBoot(66, 6),
    ],
    drawFace: () => [drawOutline(traceRing(11)), drawBananaTip()],
  },
  'banana-dual': {
    drawSide: () => [
      repeatAtRows(drawBananaPin(), [11.5, 28.5]),
      drawOutline(traceBarrel(32, 52, 15, 3), 'M38 35v3.5h8V35'),
      drawDetail('M39 11.5h6M42 8.5v6M39 28.5h6M32 20h20'),
      drawWires(52, [11.5, 28.5]),
    ],
    drawFace: () => [
      moveFigure(drawOutline(traceFrame(34, 17, 8), 'M36.5 17H40v6h-3.5'), -1.5, 0),
      [-10, 7].map((dx) => moveFigure(scaleFigure(drawBananaTip(), 0.85), dx, 0)),
    ],
  },
};
