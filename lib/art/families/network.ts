import type { ArtDefinition, ArtFamily } from '../definition';
import { drawCollaredBoot, drawJacketEnd, drawWires } from '../parts/cable';
import { drawEmblem, drawText } from '../parts/lettering';
import { definePanel, drawLatchingWell } from '../parts/panel';
import { drawKnurl } from '../parts/shells';
import {
  drawDetail,
  drawHairline,
  drawOutline,
  drawSolid,
  spaceEvenly,
  traceBarrel,
  traceCircle,
  traceFrame,
  traceRect,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { moveFigure, repeatAtRows, scaleFigure, thinStrokes } from '../transform';

const BLADE_PITCH = 2.8;

/** A modular plug from x 6 to `right`, with its latch on top and its blades below. */
function drawPlugSide(right: number): Figure {
  return [
    drawOutline(traceRect(6, 13, right - 6, 16), `M6 13L${right - 12} 5h8v2.5h-7L17 13`),
    drawSolid(traceRect(9, 24, 8, 5)),
    drawDetail(`M${right - 12} 29v-3.5h6V29`),
  ];
}

function traceModularOutline(width: number): string {
  return `M${20 - width / 2} 14H13.5v-3.5H16.5V7h7v3.5h3V14H${20 + width / 2}v17h${-width}z`;
}

function drawPlugFace(bladeCount: number, width: number): Figure {
  return [
    drawOutline(traceModularOutline(width)),
    drawDetail('M13.5 14h13'),
    drawSolid(...spaceEvenly(bladeCount, BLADE_PITCH).map((x) => traceRect(x - 0.55, 23, 1.1, 8))),
  ];
}

function drawSocketOpening(bladeCount: number, width: number): Figure {
  return scaleFigure(
    [
      drawOutline(traceModularOutline(width)),
      drawHairline(...spaceEvenly(bladeCount, BLADE_PITCH).map((x) => `M${x} 31v-7`)),
    ],
    0.8,
  );
}

function drawRj45Emblem(x: number): Figure {
  return drawEmblem(drawDetail(traceModularOutline(27)), x, 0.55);
}

function defineTelephonePlug(marking: string, bladeCount: number): ArtDefinition {
  return {
    drawSide: (isFemale) => [
      isFemale
        ? [
            drawOutline(traceBarrel(12, 48, 12, 2), traceRibs([18], 12)),
            thinStrokes(drawEmblem(drawSocketOpening(bladeCount, 21), 33, 0.8)),
          ]
        : moveFigure(drawPlugSide(36), 12, 0),
      drawJacketEnd(48),
      drawText(marking, 65, 8, 7),
    ],
    drawFace: (isFemale) =>
      isFemale
        ? [drawOutline(traceFrame(27, 31, 2)), drawSocketOpening(bladeCount, 21)]
        : drawPlugFace(bladeCount, 21),
  };
}

export const NETWORK_ART: ArtFamily = {
  rj45: {
    drawSide: () => [
      drawPlugSide(44),
      drawOutline(traceBarrel(44, 62, 10.5, 1.5)),
      drawCollaredBoot(62, 9),
    ],
    drawFace: () => drawPlugFace(8, 27),
  },
  'rj45-shielded': {
    drawSide: () => [
      drawPlugSide(46),
      drawDetail('M21 13v16'),
      drawHairline('M21 19l6-6M21 25l12-12M23 29l16-16M34 24l11-11M40 24l6-6'),
      drawOutline('M46 17h7M46 23h7M46 27.5l7-2', traceBarrel(53, 61, 5.5, 1.5)),
      drawJacketEnd(61),
    ],
    drawFace: () => [drawPlugFace(8, 27), drawOutline('M10.5 11h-7v23h33V11h-7')],
  },
  'rj45-field': {
    drawSide: () => [
      moveFigure(drawPlugSide(33), -3, 0),
      drawOutline(traceBarrel(30, 62, 11.5, 2)),
      drawDetail(traceCircle(36, 15, 2), 'M38 15h8l4 6h12'),
      drawKnurl(62, 71, 9.5),
      drawCollaredBoot(71, 7),
    ],
    drawFace: () => [
      drawPlugFace(8, 27),
      drawOutline(
        'M13.5 10.5H7a4 4 0 0 0-4 4V32a4 4 0 0 0 4 4h26a4 4 0 0 0 4-4V14.5a4 4 0 0 0-4-4h-6.5',
      ),
    ],
  },
  'rj45-keystone': {
    drawSide: () => {
      const rowPositions = spaceEvenly(4, 6);
      return [
        drawOutline(
          traceBarrel(5, 28, 12, 1),
          'M26 8 15 2.5h-4v3M12 32v3.5l6-3.5',
          traceBarrel(28, 48, 14, 1),
        ),
        drawRj45Emblem(16.5),
        repeatAtRows([drawSolid(traceBarrel(33, 40, 1.4)), drawDetail('M40 20h8')], rowPositions),
        drawWires(48, rowPositions),
      ];
    },
    drawFace: () => [
      drawOutline(traceFrame(31, 31, 2), 'M13 4.5v-3h14v3'),
      drawSocketOpening(8, 27),
    ],
  },
  rj11: defineTelephonePlug('RJ11', 4),
  rj12: defineTelephonePlug('RJ12', 6),
  ethercon: {
    drawSide: () => [
      drawOutline(
        'M14 14H4v13h10M4 14l10-3.5',
        traceBarrel(14, 58, 13, 2),
        traceRibs([32], 13),
        'M19 7v4h7V7',
      ),
      drawSolid(traceRect(6, 23, 5, 4)),
      drawRj45Emblem(45),
      drawCollaredBoot(58, 12),
    ],
    drawFace: () => [
      drawOutline(traceRing(17)),
      drawDetail(traceRing(14.5)),
      thinStrokes(moveFigure(scaleFigure(drawPlugFace(8, 27), 0.72), 0, -0.5)),
    ],
  },
  'ethercon-panel': definePanel({
    wireCount: 8,
    drawMouth: () => [
      drawLatchingWell(),
      thinStrokes(moveFigure(scaleFigure(drawSocketOpening(8, 27), 0.76), 0, 0.6)),
    ],
  }),
};
