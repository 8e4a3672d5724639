import { defineVariants } from '../definition';
import type { ArtDefinition, ArtFamily } from '../definition';
import { drawCollaredBoot } from '../parts/cable';
import { drawBlades, drawContacts, layOutArc, layOutRows } from '../parts/contacts';
import { drawHoodSide } from '../parts/hood';
import { drawText, drawTextLines } from '../parts/lettering';
import { drawHiddenPins } from '../parts/shells';
import type { Point } from '../path';
import {
  drawDetail,
  drawOutline,
  drawSolid,
  traceBarrel,
  traceFrame,
  traceRect,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, moveFigure } from '../transform';

const D_SUBS = [
  {
    artKey: 'de-9',
    marking: 'DE9',
    rowCounts: [5, 4],
    pitch: 5.6,
    width: 35,
    pinRadius: 1.5,
    hoodRadius: 15,
  },
  {
    artKey: 'da-15',
    marking: 'DA15',
    rowCounts: [8, 7],
    pitch: 4.1,
    width: 38,
    pinRadius: 1.1,
    hoodRadius: 17,
  },
  {
    artKey: 'hd-15',
    marking: 'HD15',
    rowCounts: [5, 5, 5],
    pitch: 4.8,
    width: 35,
    pinRadius: 1.15,
    hoodRadius: 15,
  },
  {
    artKey: 'db-25',
    marking: 'DB25',
    rowCounts: [13, 12],
    pitch: 2.65,
    width: 38.5,
    pinRadius: 0.72,
    hoodRadius: 19,
  },
];

function drawDSubFace(
  { marking, rowCounts, pitch, width, pinRadius }: (typeof D_SUBS)[number],
  isFemale: boolean,
): Figure {
  const [left, right] = [20 - width / 2, 20 + width / 2];
  const hasMiddleRow = rowCounts.length === 3;
  const points = layOutRows(rowCounts, pitch, hasMiddleRow ? 4.4 : 6).map(([x, y]): Point => {
    if (!hasMiddleRow) return [x, y];
    return [x + (y === 20 ? -pitch : pitch) / 4, y];
  });
  const shell = `M${left + 3} 11H${right - 3}q3.4 0 3 3l-2 12q-.5 3-3.5 3H${left + 5.5}q-3 0-3.5-3l-2-12q-.4-3 3-3z`;
  return [
    moveFigure([drawOutline(shell), drawContacts(points, pinRadius, isFemale)], 0, -4),
    drawText(marking, 20, 33.5, 7),
  ];
}

const MINI_DIN_RADIUS = 9.5;

function defineDin(
  radius: number,
  points: readonly Point[],
  keyPaths: readonly string[] = [],
): ArtDefinition {
  const isMini = radius === MINI_DIN_RADIUS;
  const marking = `DIN${points.length}`;
  const faceRadius = radius + 5;
  return {
    drawSide: (isFemale) => [
      isFemale
        ? drawOutline(traceBarrel(12, 62, radius + 1, 3), traceRibs([18], radius + 1))
        : [
            drawOutline(traceBarrel(8, 26, radius - 2.5), traceBarrel(26, 62, radius, 3)),
            drawHiddenPins(12, 26, isMini ? 2 : 3, 4.4),
          ],
      drawTextLines(isMini ? ['MINI', marking] : [marking], isFemale ? 40 : 44, isMini ? 5.4 : 7),
      drawCollaredBoot(62, radius - 2.5),
    ],
    drawFace: (isFemale) => [
      drawOutline(traceRing(faceRadius), `M17.5 ${20.3 - faceRadius}v1.5a2.5 2.5 0 0 0 5 0v-1.5`),
      isFemale ? drawDetail(traceRing(faceRadius + 2.5)) : [],
      drawContacts(points, radius / 6.6, isFemale),
      drawBlades(keyPaths, isFemale),
    ],
  };
}

/** Rows above the centre screw, contacts on each side of it in two rows, and the same rows below. */
const EDAC_BLOCKS = [
  { contactCount: 38, outerRowCounts: [8, 7], flankCount: 2, pitch: 4, radius: 14 },
  { contactCount: 56, outerRowCounts: [11, 11], flankCount: 3, pitch: 3, radius: 16 },
  { contactCount: 90, outerRowCounts: [12, 13, 12], flankCount: 4, pitch: 2.6, radius: 18 },
];

function drawEdacFace(
  { outerRowCounts, flankCount, pitch }: (typeof EDAC_BLOCKS)[number],
  isFemale: boolean,
): Figure {
  const columnCount = Math.max(...outerRowCounts);
  const rowPitch = 3.5;
  const rowCounts = [...outerRowCounts, columnCount, columnCount, ...[...outerRowCounts].reverse()];
  const points = layOutRows(rowCounts, pitch, rowPitch).filter(
    ([x, y]) =>
      Math.abs(y - 20) > rowPitch || Math.abs(x - 20) > (columnCount / 2 - flankCount) * pitch,
  );
  return [
    drawOutline(traceFrame(38, rowCounts.length * rowPitch + 5, 2)),
    drawDetail(traceRing(3), 'M18 22l4-4'),
    drawContacts(points, pitch / 4, isFemale),
  ];
}

export const MULTIPIN_ART: ArtFamily = {
  ...defineVariants(D_SUBS, (dSub) => ({
    [dSub.artKey]: {
      drawSide: (isFemale) => drawHoodSide([dSub.marking], dSub.hoodRadius, isFemale),
      drawFace: (isFemale) => drawDSubFace(dSub, isFemale),
    },
  })),
  'din-5': defineDin(11.5, layOutArc(5, 45, 9.5)),
  'mini-din-4': defineDin(
    MINI_DIN_RADIUS,
    [
      [14.5, 15.5],
      [25.5, 15.5],
      [12, 22],
      [28, 22],
    ],
    [traceRect(16.5, 25.5, 7, 3.5)],
  ),
  'mini-din-8': defineDin(MINI_DIN_RADIUS, [
    [14.5, 14.5],
    [20, 14.5],
    [25.5, 14.5],
    [11.5, 20.5],
    [17.5, 20.5],
    [28.5, 20.5],
    [16.5, 26.5],
    [23.5, 26.5],
  ]),
  ...defineVariants(EDAC_BLOCKS, (block) => ({
    [`edac-${block.contactCount}`]: {
      drawSide: (isFemale) => [
        drawOutline(
          traceBarrel(9, 20, block.radius + (isFemale ? 1 : -2.5)),
          traceBarrel(20, 56, block.radius, 2),
          traceBarrel(56, 64, 9.5, 1),
        ),
        isFemale
          ? drawDetail(traceBarrel(9, 20, 2.5))
          : [drawSolid(traceBarrel(2.5, 20, 1.4)), drawHiddenPins(12, 20, 2, block.radius)],
        addReflection(drawDetail(`M20 ${23.2 - block.radius}h36M56 15h8`)),
        drawTextLines(['EDAC', block.contactCount], 38, 6),
        drawCollaredBoot(64, 7),
      ],
      drawFace: (isFemale) => drawEdacFace(block, isFemale),
    },
  })),
};
