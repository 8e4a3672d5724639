import { defineVariants } from '../definition';
import type { ArtDefinition, ArtFamily } from '../definition';
import { drawCable, drawCollaredBoot } from '../parts/cable';
import { drawContacts, layOutRows } from '../parts/contacts';
import { drawText, drawTextLines } from '../parts/lettering';
import { definePanel, drawLatchingWell } from '../parts/panel';
import { drawHexNut, drawHiddenPins, drawKnurl, drawKnurlFace } from '../parts/shells';
import type { Point } from '../path';
import {
  drawDetail,
  drawOutline,
  drawSolid,
  markCollar,
  markJacket,
  traceBarrel,
  traceCircle,
  traceFrame,
  traceRect,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, moveFigure, repeatAtRows, scaleFigure } from '../transform';

type Polish = 'UPC' | 'APC';

/** The ceramic tip, which is cut at an angle for APC. */
function drawTip(polish: Polish, radius: number): Figure {
  const slant = polish === 'APC' ? 2.5 : 0;
  return drawOutline(`M12 ${20 - radius}H${5 + slant}L5 ${20 + radius}h7`);
}

/** UPC is the norm, so only APC is marked in side view. */
function drawPolishMark(polish: Polish): Figure {
  return polish === 'APC' ? drawText(polish, 77, 6, 6.5) : [];
}

function addPolishCaption(face: Figure, polish: Polish): Figure {
  return [moveFigure(face, 0, -2), drawText(polish, 20, 35, 6.5)];
}

function drawFibreEnds(points: readonly Point[], radius: number): Figure {
  return points.map(([x, y]) => [
    drawDetail(traceCircle(x, y, radius)),
    drawSolid(traceCircle(x, y, radius / 4)),
  ]);
}

function drawLcFace(): Figure {
  return [
    drawOutline(traceFrame(15, 15, 1), 'M16.5 12.5V6h7v6.5'),
    drawDetail('M14.5 9h11'),
    drawFibreEnds([[20, 20]], 3.6),
  ];
}

function defineLcDuplex(polish: Polish): ArtDefinition {
  const leg = 'M62 10.5C71 10.5 71 17 78 17v3C69 20 69 14.5 62 14.5';
  return {
    drawSide: () => [
      repeatAtRows(
        [
          drawTip(polish, 1.5),
          drawOutline(traceBarrel(12, 38, 5.5), 'M49 15.5l13 2v5l-13 2'),
          drawDetail('M38 18H18v4h20'),
        ],
        [12.5, 27.5],
      ),
      drawOutline(traceBarrel(38, 49, 14.5, 1.5), traceBarrel(78, 86, 5, 1)),
      addReflection([markJacket(leg), drawDetail(leg)]),
      markCollar(traceBarrel(78, 86, 5, 1)),
      drawCable(86),
      drawPolishMark(polish),
    ],
    drawFace: () =>
      addPolishCaption(
        [[-9.5, 9.5].map((dx) => moveFigure(drawLcFace(), dx, 0)), drawOutline('M18 17h4M18 23h4')],
        polish,
      ),
  };
}

function drawShutter(fibreCount: number): Figure {
  const rowCounts = fibreCount === 2 ? [2] : [2, 2];
  return [drawDetail(traceFrame(19, 16, 2)), drawFibreEnds(layOutRows(rowCounts, 8.5, 7), 2.4)];
}

export const FIBRE_ART: ArtFamily = {
  ...defineVariants<Polish>(['UPC', 'APC'], (polish) => ({
    [`lc-${polish.toLowerCase()}`]: {
      drawSide: () => [
        drawTip(polish, 1.5),
        drawOutline(
          traceBarrel(12, 48, 6),
          'M15 14 35 6h5v2.3h-4.5L23 14M47 14l-3-5.5',
          traceBarrel(48, 60, 5),
        ),
        drawDetail(traceRibs([34], 6)),
        drawCollaredBoot(60, 5.5),
        drawPolishMark(polish),
      ],
      drawFace: () => addPolishCaption(drawLcFace(), polish),
    },
    [`sc-${polish.toLowerCase()}`]: {
      drawSide: () => [
        drawTip(polish, 2.5),
        drawOutline(traceBarrel(12, 52, 9, 1), 'M18 11V8h12v3', traceBarrel(52, 58, 6)),
        drawDetail(traceBarrel(17, 29, 3.5), traceRibs([37, 40.5, 44, 47.5], 5.5)),
        drawCollaredBoot(58, 7),
        drawPolishMark(polish),
      ],
      drawFace: () =>
        addPolishCaption(
          [
            drawOutline(traceFrame(25, 20, 2), 'M16.5 10V6.5h7V10'),
            drawDetail(traceFrame(18, 14, 1)),
            drawFibreEnds([[20, 20]], 4.4),
          ],
          polish,
        ),
    },
  })),
  st: {
    drawSide: () => [
      drawOutline(
        traceBarrel(3, 20, 2.2),
        'M36 11H20v18h16M20 15.5h6l4.5 7a1.8 1.8 0 0 1-3 2L24 19h-4',
        traceBarrel(45, 58, 5),
      ),
      drawKnurl(36, 45, 10),
      drawCollaredBoot(58, 6.5),
    ],
    drawFace: () => [
      drawOutline(traceRing(14)),
      drawKnurlFace(11, 14),
      drawDetail(traceRing(8)),
      drawSolid(traceRect(18.5, 9, 3, 3)),
      drawFibreEnds([[20, 20]], 4),
    ],
  },
  toslink: {
    drawSide: () => [
      drawOutline(traceBarrel(8, 13, 2), traceBarrel(13, 30, 6.5), traceBarrel(30, 62, 10, 3)),
      drawDetail(
        traceBarrel(16, 30, 1.5),
        'M3.5 20h2M4 15l2 1.5M4 25l2-1.5',
        traceRibs([46, 50.5, 55], 6),
      ),
      drawCollaredBoot(62, 7),
    ],
    drawFace: () => [
      drawOutline('M9 31V15l6-6h10l6 6v16zM9 19H6v5h3M31 19h3v5h-3'),
      drawFibreEnds([[20, 21]], 5),
    ],
  },
  'lc-duplex-upc': defineLcDuplex('UPC'),
  'lc-duplex-apc': defineLcDuplex('APC'),
  ...defineVariants([12, 24], (fibreCount) => ({
    [`mpo-${fibreCount}`]: {
      drawSide: (isFemale) => [
        isFemale ? [] : repeatAtRows(drawSolid(traceBarrel(4, 11, 1, 0.8)), [15.5, 24.5]),
        drawOutline(
          traceBarrel(11, 17, 7.5),
          traceBarrel(17, 28, 10),
          traceBarrel(28, 58, 12.5, 3),
        ),
        drawDetail(traceBarrel(17, 28, 2.5)),
        drawTextLines(['MPO', fibreCount], 43),
        drawCollaredBoot(58, 8),
      ],
      drawFace: (isFemale) => [
        moveFigure(
          [
            drawOutline(traceFrame(36, 18, 4), 'M15.5 11V8h9v3'),
            drawContacts(layOutRows([2], 26, 0), 1.8, isFemale),
            drawSolid(
              ...layOutRows(fibreCount === 12 ? [12] : [12, 12], 1.6, 3.5).map(([x, y]) =>
                traceCircle(x, y, 0.35),
              ),
            ),
          ],
          0,
          -3,
        ),
        drawText(fibreCount, 20, 34, 7),
      ],
    },
  })),
  ...defineVariants(
    [
      { name: 'duo', fibreCount: 2 },
      { name: 'quad', fibreCount: 4 },
    ],
    ({ name, fibreCount }) => ({
      [`opticalcon-${name}`]: {
        drawSide: () => [
          drawOutline(traceBarrel(4, 20, 10.5, 1), 'M9 9.5v4h6v-4', traceBarrel(20, 54, 13, 2)),
          drawText(name.toUpperCase(), 37, 20, 7),
          drawKnurl(54, 62, 12),
          drawCollaredBoot(62, 10),
        ],
        drawFace: () => [drawOutline(traceRing(16), 'M17.5 4.3V8h5V4.3'), drawShutter(fibreCount)],
      },
      [`opticalcon-${name}-panel`]: definePanel({
        wireCount: fibreCount,
        drawMouth: () => [drawLatchingWell(), scaleFigure(drawShutter(fibreCount), 0.88)],
      }),
    }),
  ),
  'smpte-304': {
    drawSide: (isFemale) => [
      isFemale
        ? [
            drawOutline(traceBarrel(3, 44, 12.5, 1.5), traceRibs([8], 12.5)),
            drawTextLines(['SMPTE', 304], 26, 6),
          ]
        : [
            drawOutline(traceBarrel(3, 20, 9)),
            drawHiddenPins(7, 20),
            drawKnurl(20, 44, 12.5),
            drawDetail(traceRibs([26, 32, 38], 12.5)),
          ],
      drawOutline(traceBarrel(44, 60, 11)),
      drawHexNut(60, 68, 11),
      drawCollaredBoot(68, 9),
    ],
    drawFace: (isFemale) => [
      drawOutline(traceRing(17)),
      drawDetail(traceRing(14)),
      drawFibreEnds(layOutRows([1, 1], 0, 15), 3.2),
      drawContacts(
        [
          [11.5, 17],
          [28.5, 17],
        ],
        2,
        isFemale,
      ),
      drawContacts(
        [
          [12.5, 24.5],
          [27.5, 24.5],
        ],
        1.3,
        isFemale,
      ),
    ],
  },
};
