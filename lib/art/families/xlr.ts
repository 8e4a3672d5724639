import { defineVariants } from '../definition';
import type { ArtFamily } from '../definition';
import { drawBoot, drawCollaredBoot } from '../parts/cable';
import { drawContacts, layOutArc } from '../parts/contacts';
import { drawText } from '../parts/lettering';
import { definePanel, drawLatchingWell } from '../parts/panel';
import {
  drawDashed,
  drawDetail,
  drawOutline,
  markCollar,
  traceBarrel,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { rotateFigure, scaleFigure } from '../transform';

const INSERTS = [
  { poleCount: 3, stepDegrees: 90, arcRadius: 7, pinRadius: 2.2 },
  { poleCount: 4, stepDegrees: 66, arcRadius: 7.8, pinRadius: 1.9 },
  { poleCount: 5, stepDegrees: 47, arcRadius: 8.4, pinRadius: 1.7 },
  { poleCount: 6, stepDegrees: 56, arcRadius: 8.4, pinRadius: 1.6 },
  { poleCount: 7, stepDegrees: 48, arcRadius: 8.4, pinRadius: 1.6 },
];

const MALE_KEY = 'M17.5 7.3v3.2h5V7.3';

type Insert = (typeof INSERTS)[number];

function drawInsert(
  { poleCount, stepDegrees, arcRadius, pinRadius }: Insert,
  isFemale: boolean,
): Figure {
  const hasCentrePin = poleCount > 5;
  const points = layOutArc(hasCentrePin ? poleCount - 1 : poleCount, stepDegrees, arcRadius);
  return drawContacts(hasCentrePin ? [...points, [20, 20]] : points, pinRadius, isFemale);
}

/** Three poles are the norm, so only other counts are marked. */
function drawPoleCount(poleCount: number, x: number): Figure {
  return poleCount === 3 ? [] : drawText(poleCount, x, 20, 10);
}

function drawCableSide(poleCount: number, isFemale: boolean): Figure {
  const shell = isFemale
    ? [
        drawOutline('M22 10H6a2 2 0 0 0-2 2v16a2 2 0 0 0 2 2h16M8 10l4-3v3M27 7l2-4h8l5 4'),
        drawOutline(traceBarrel(22, 58, 13, 2), traceRibs([17], 10)),
      ]
    : [
        drawOutline(traceBarrel(4, 58, 13, 2), traceRibs([26], 13), 'M9 7v4h7V7'),
        drawDashed('M8 16.5h18M8 23.5h18'),
      ];
  return [
    shell,
    drawPoleCount(poleCount, isFemale ? 36 : 38),
    markCollar(traceBarrel(50, 58, 13)),
    drawOutline(traceRibs([50], 13), traceBarrel(58, 64, 12)),
    drawBoot(64, 12),
  ];
}

function drawCableShellFace(isFemale: boolean): Figure {
  return isFemale
    ? drawOutline(traceRing(16), 'M17 4.3V1.5h6v2.8M17.5 4.5V10h5V4.5')
    : [drawOutline(traceRing(16)), drawDetail(traceRing(13), MALE_KEY)];
}

function drawMiniSide(poleCount: number, isFemale: boolean): Figure {
  const shell = isFemale
    ? drawOutline('M22 14.5H10v11h12M13 14.5l3-2v2M27 12V9h6v3', traceBarrel(22, 48, 8, 2))
    : [
        drawOutline(traceBarrel(10, 48, 8, 2), traceRibs([26], 8)),
        drawDashed('M13 17.5h13M13 22.5h13'),
      ];
  return [shell, drawText(poleCount, 37), drawCollaredBoot(48, 6.5)];
}

function drawMiniFace(poleCount: number, isFemale: boolean): Figure {
  const shell = isFemale
    ? drawOutline('M17.5 8.3V5h5v3.3')
    : drawDetail(traceRing(9.6), 'M18.3 10.6v2h3.4v-2');
  const points = layOutArc(poleCount, poleCount === 3 ? 120 : 330 / poleCount, 5.4);
  return [drawOutline(traceRing(12)), shell, drawContacts(points, 1.5, isFemale)];
}

export const XLR_ART: ArtFamily = {
  ...defineVariants(INSERTS, (insert) => ({
    [`xlr-${insert.poleCount}`]: {
      isFemaleByDefault: true,
      drawSide: (isFemale) => drawCableSide(insert.poleCount, isFemale),
      drawFace: (isFemale) => [drawCableShellFace(isFemale), drawInsert(insert, isFemale)],
    },
    [`xlr-${insert.poleCount}-panel`]: definePanel({
      wireCount: insert.poleCount,
      drawMouth: (isFemale) => [
        isFemale ? drawLatchingWell() : drawOutline(traceRing(13), MALE_KEY),
        scaleFigure(drawInsert(insert, isFemale), 0.92),
      ],
    }),
  })),
  'xlr-combo-panel': definePanel({
    wireCount: 3,
    drawMouth: () => [
      drawLatchingWell(),
      drawOutline(traceRing(4.6)),
      [-100, 0, 100].map((degrees) =>
        rotateFigure(drawDetail('M18 24.3V28a2 2 0 0 0 4 0v-3.7'), degrees),
      ),
    ],
  }),
  ...defineVariants([3, 4, 5], (poleCount) => ({
    [`mini-xlr-${poleCount}`]: {
      drawSide: (isFemale) => drawMiniSide(poleCount, isFemale),
      drawFace: (isFemale) => drawMiniFace(poleCount, isFemale),
    },
  })),
};
