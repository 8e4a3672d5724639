import { defineVariants } from '../definition';
import type { ArtFamily } from '../definition';
import { drawCollaredBoot } from '../parts/cable';
import { drawCurvedBlades } from '../parts/contacts';
import { drawText } from '../parts/lettering';
import { drawPanelFace, drawPanelSide } from '../parts/panel';
import { drawHiddenPins, drawKnurl } from '../parts/shells';
import {
  drawTwistLockFace,
  drawTwistLockPanelFace,
  drawTwistLockPanelSide,
  drawTwistLockSide,
} from '../parts/twistLock';
import { drawDetail, drawOutline, drawSolid, traceBarrel, traceRibs, traceRing } from '../shapes';
import type { Figure } from '../shapes';
import { scaleFigure } from '../transform';

const KEYINGS = [
  { name: 'blue', marking: 'IN', radius: 13, keyDegrees: 35 },
  { name: 'grey', marking: 'OUT', radius: 13, keyDegrees: -35 },
  { name: '32', marking: '32', radius: 16, keyDegrees: 0 },
];

function drawTrue1Nose(right: number, isFemale: boolean): Figure {
  const left = right - 15;
  return isFemale
    ? [
        drawOutline(traceBarrel(left, right, 8, 1)),
        drawDetail(traceRibs([left + 4], 8), traceBarrel(left + 4, right - 3, 1.5)),
      ]
    : [drawOutline(traceBarrel(left, right, 10.5, 1)), drawHiddenPins(left + 3.5, right)];
}

export const POWERCON_ART: ArtFamily = {
  ...defineVariants(KEYINGS, ({ name, marking, radius, keyDegrees }) => ({
    [`powercon-${name}`]: {
      drawSide: () => drawTwistLockSide(marking, radius),
      drawFace: () => [
        drawTwistLockFace(radius / 2 + 8, keyDegrees),
        drawDetail(traceRing(radius / 2 + 5)),
        drawText(marking, 20, 20, 6.5),
      ],
    },
    [`powercon-${name}-panel`]: {
      drawSide: () => drawTwistLockPanelSide(marking, 3, radius / 2 + 4),
      drawFace: () => drawTwistLockPanelFace(marking, -keyDegrees),
    },
  })),
  'powercon-true1': {
    drawSide: (isFemale) => [
      drawTrue1Nose(20, isFemale),
      drawOutline(traceBarrel(20, 52, 12.5, 2), 'M20 7.5h-7V4.5h19l3-2h10l4 5'),
      drawText('T1', 36),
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
  'powercon-true1-panel': {
    drawSide: (isFemale) => [drawPanelSide(11, 3), drawTrue1Nose(20, isFemale), drawText('T1', 35)],
    drawFace: (isFemale) => [
      drawPanelFace(),
      drawOutline(traceRing(13)),
      scaleFigure(drawCurvedBlades(isFemale), 0.9),
    ],
  },
};
