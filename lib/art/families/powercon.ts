import { defineVariants } from '../definition';
import type { ArtFamily } from '../definition';
import { drawCollaredBoot } from '../parts/cable';
import { drawCurvedBlades } from '../parts/contacts';
import { drawText, drawTextLines } from '../parts/lettering';
import { definePanel } from '../parts/panel';
import { drawHiddenPins, drawKnurl } from '../parts/shells';
import { drawTwistLockFace, drawTwistLockSide, drawTwistLockWell } from '../parts/twistLock';
import { drawDetail, drawOutline, drawSolid, traceBarrel, traceRibs, traceRing } from '../shapes';
import type { Figure } from '../shapes';
import { scaleFigure } from '../transform';

const KEYINGS = [
  { name: 'blue', marking: 'IN', colour: 'BLUE', radius: 13, keyDegrees: 35 },
  { name: 'grey', marking: 'OUT', colour: 'GREY', radius: 13, keyDegrees: -35 },
  { name: '32', marking: '32A', radius: 16, keyDegrees: 0 },
];

function drawTrue1Nose(isFemale: boolean): Figure {
  return isFemale
    ? [drawOutline(traceBarrel(5, 20, 7.5, 1)), drawDetail(traceRibs([9], 7.5))]
    : [drawOutline(traceBarrel(3, 20, 10.5, 1)), drawHiddenPins(7, 20)];
}

export const POWERCON_ART: ArtFamily = {
  ...defineVariants(KEYINGS, ({ name, marking, colour, radius, keyDegrees }) => ({
    [`powercon-${name}`]: {
      drawSide: () => [
        drawTwistLockSide(radius),
        colour ? drawTextLines([marking, colour], 41) : drawText(marking, 41),
      ],
      drawFace: () => [
        drawTwistLockFace(radius / 2 + 8, keyDegrees),
        drawDetail(traceRing(radius / 2 + 5)),
        drawText(marking, 20, 20, 6.5),
      ],
    },
    [`powercon-${name}-panel`]: definePanel({
      wireCount: 3,
      drawMouth: () => [drawTwistLockWell(keyDegrees), drawText(marking, 20, 20, 7)],
    }),
  })),
  'powercon-true1': {
    drawSide: (isFemale) => [
      drawTrue1Nose(isFemale),
      drawOutline(traceBarrel(20, 52, 12.5, 2), 'M20 7.5h-7V4.5h19l3-2h10l4 5'),
      drawText('TRUE1', 36, 20, 6),
      drawKnurl(52, 62, 12),
      drawCollaredBoot(62, 10),
    ],
    drawFace: (isFemale) => [
      drawOutline(traceRing(16)),
      isFemale ? [] : drawDetail(traceRing(13.2)),
      drawSolid('M16 4.4V1h8v3.4z'),
      drawCurvedBlades(isFemale),
    ],
  },
  'powercon-true1-panel': definePanel({
    wireCount: 3,
    drawMouth: (isFemale) => [
      drawOutline(traceRing(13)),
      scaleFigure(drawCurvedBlades(isFemale), 0.95),
    ],
  }),
};
