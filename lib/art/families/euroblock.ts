import { defineVariants } from '../definition';
import type { ArtFamily } from '../definition';
import { drawWires } from '../parts/cable';
import { drawText } from '../parts/lettering';
import { drawHiddenPins } from '../parts/shells';
import {
  drawDetail,
  drawHairline,
  drawOutline,
  drawSolid,
  spaceEvenly,
  traceBarrel,
  traceCircle,
  traceRect,
} from '../shapes';
import type { Figure } from '../shapes';
import { repeatAtRows, scaleFigure, thinStrokes } from '../transform';

const SERIES = [
  { pitch: '3.5', depth: 18, maxSpacing: 10, poleCounts: [2, 3, 4, 5, 6, 8, 10, 12] },
  { pitch: '3.81', depth: 18, maxSpacing: 10.5, poleCounts: [2, 3, 4, 5, 6, 8, 10, 12] },
  { pitch: '5.0', depth: 23, maxSpacing: 12, poleCounts: [2, 3, 4, 5, 6, 8] },
  { pitch: '5.08', depth: 23, maxSpacing: 12, poleCounts: [2, 3, 4, 5, 6, 8] },
  { pitch: '7.62', depth: 28, maxSpacing: 16, poleCounts: [2, 4, 8] },
];

type Block = (typeof SERIES)[number] & { poleCount: number };

const BODY_LEFT = 18;
const CROWDED_SPACING = 5;
/** More screws than this cannot be counted at a glance. */
const MAX_UNMARKED_POLES = 4;

function getSpacing({ maxSpacing, poleCount }: Block): number {
  return Math.min(maxSpacing, 36 / poleCount);
}

function thinDenseStrokes(figure: Figure, { poleCount }: Block): Figure {
  return poleCount > MAX_UNMARKED_POLES ? thinStrokes(figure) : figure;
}

function drawScrew(x: number, spacing: number): Figure {
  if (spacing < 4) return drawSolid(traceCircle(x, 20, 0.9));
  return scaleFigure(
    drawDetail(traceCircle(x, 20, 3.6), `M${x - 2.4} 22.4l4.8-4.8`),
    spacing / 10.5,
    x,
  );
}

function drawPlugNose(block: Block): Figure {
  const spacing = getSpacing(block);
  if (spacing > CROWDED_SPACING) {
    const poles = repeatAtRows(
      drawOutline(traceBarrel(6, BODY_LEFT, spacing * 0.34)),
      spaceEvenly(block.poleCount, spacing),
    );
    return thinDenseStrokes(poles, block);
  }
  const scallops = `q-3 ${spacing / 2} 0 ${spacing}`.repeat(block.poleCount);
  return [
    drawDetail(`M${BODY_LEFT} 2H8${scallops}H${BODY_LEFT}`),
    repeatAtRows(drawHairline(`M8 20H${BODY_LEFT}`), spaceEvenly(block.poleCount - 1, spacing)),
  ];
}

function drawShroud(block: Block, radius: number): Figure {
  // Crowded pins would blur into a plug's nose at row size, so only every second one is drawn.
  const pinStride = getSpacing(block) > CROWDED_SPACING ? 1 : 2;
  return [
    drawOutline(traceBarrel(2, BODY_LEFT, radius, 1)),
    drawHiddenPins(6.5, BODY_LEFT, block.poleCount / pinStride, getSpacing(block) * pinStride),
  ];
}

function drawSide(block: Block, isFemale: boolean, hasFerrules: boolean): Figure {
  const { poleCount, depth } = block;
  const spacing = getSpacing(block);
  const rowPositions = spaceEvenly(poleCount, spacing);
  const radius = (poleCount * spacing) / 2 + 1;
  const right = BODY_LEFT + depth;
  const wireLeft = hasFerrules ? right + 8 : right;
  return [
    isFemale ? drawPlugNose(block) : drawShroud(block, radius),
    drawOutline(traceBarrel(BODY_LEFT, right, radius, 1)),
    thinDenseStrokes(repeatAtRows(drawScrew(BODY_LEFT + depth / 2, spacing), rowPositions), block),
    hasFerrules
      ? repeatAtRows(drawSolid(traceBarrel(right, wireLeft, spacing * 0.27, 0.6)), rowPositions)
      : [],
    drawWires(wireLeft, rowPositions),
    drawText(block.pitch, 79, 33, 6.5),
    poleCount > MAX_UNMARKED_POLES ? drawText(`${poleCount}P`, 79, 7, 6.5) : [],
  ];
}

function drawFace(block: Block, isFemale: boolean): Figure {
  const spacing = getSpacing(block);
  const width = spacing * block.poleCount;
  const height = block.depth * 0.5 + 6;
  const [left, top, bottom] = [20 - width / 2, 15 - height / 2, 15 + height / 2];
  const scallop = `q${-spacing / 2} ${spacing * 0.6} ${-spacing} 0`;
  const contactWidth = spacing * (isFemale ? 0.42 : 0.32);
  const contacts = spaceEvenly(block.poleCount, spacing).map((x) =>
    traceRect(x - contactWidth / 2, 12, contactWidth, 5.5),
  );
  return [
    drawOutline(
      `M${left - 1} ${top}h${width + 2}V${bottom - 2}h-1${scallop.repeat(block.poleCount)}h-1z`,
    ),
    isFemale ? thinDenseStrokes(drawDetail(...contacts), block) : drawSolid(...contacts),
    drawText(block.pitch, 20, 34.5, 7),
  ];
}

export const EUROBLOCK_ART: ArtFamily = defineVariants(
  SERIES.flatMap((series) => series.poleCounts.map((poleCount) => ({ ...series, poleCount }))),
  (block) => ({
    [`euroblock-${block.pitch}-${block.poleCount}`]: {
      isFemaleByDefault: true,
      drawSide: (isFemale) => drawSide(block, isFemale, false),
      drawFerruledSide: (isFemale) => drawSide(block, isFemale, true),
      drawFace: (isFemale) => drawFace(block, isFemale),
    },
  }),
);
