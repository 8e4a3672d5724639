import type { ArtDefinition, ArtFamily } from '../definition';
import { drawJacketEnd, drawWires } from '../parts/cable';
import { drawContacts, layOutArc, layOutRows } from '../parts/contacts';
import {
  drawDetail,
  drawHairline,
  drawOutline,
  drawSolid,
  traceBarrel,
  traceCircle,
  traceRect,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, moveFigure, repeatAtRows, rotateFigure } from '../transform';

const WIRE_YS = [10.5, 29.5];

/** `drawTerminal` spans x 4 to 40. The side view has one on each of two wires, and the face has one upright. */
function defineTerminal(drawTerminal: (isFemale: boolean) => Figure): ArtDefinition {
  return {
    drawSide: (isFemale) => [repeatAtRows(drawTerminal(isFemale), WIRE_YS), drawWires(40, WIRE_YS)],
    drawFace: (isFemale) => rotateFigure(moveFigure(drawTerminal(isFemale), -2, 0), 90),
  };
}

function drawCrimpBarrel(): Figure {
  return addReflection(drawOutline('M24 20v-3.2h8l2-1.2h6V20'));
}

function drawInsulation(): Figure {
  return drawOutline(traceBarrel(21, 40, 3.2, 0.8));
}

export const WIRE_END_ART: ArtFamily = {
  spade: defineTerminal(() => [
    addReflection(drawOutline('M24 17.6h-2.5Q20 13 15 13H4.5v4H12a3 3 0 0 1 3 3')),
    drawCrimpBarrel(),
  ]),
  ring: defineTerminal(() => [
    addReflection(drawOutline('M24 17.6h-5.2A7.3 7.3 0 0 0 4.6 20')),
    drawOutline(traceCircle(11.9, 20, 3.3)),
    drawCrimpBarrel(),
  ]),
  'quick-connect': defineTerminal((isFemale) => [
    isFemale
      ? [
          drawOutline(traceBarrel(5, 21, 6.5, 1)),
          addReflection([drawDetail('M5 18.2h13v-4.7'), drawOutline('M21 17.6h3')]),
        ]
      : [
          addReflection(drawOutline('M24 17.6h-3v-2H7l-2.5 2V20')),
          drawSolid(traceCircle(11, 20, 1.4)),
        ],
    drawCrimpBarrel(),
  ]),
  bare: defineTerminal(() => [
    drawHairline('M21 20H4'),
    addReflection(
      drawHairline('M21 19.3Q12 19.3 4.3 17.6M21 18.7Q12 18.5 5 15.2M21 18Q13 17.8 6.3 13'),
    ),
    drawInsulation(),
  ]),
  tinned: defineTerminal(() => [drawSolid(traceBarrel(5, 21.5, 1.8, 1.6)), drawInsulation()]),
  'lever-nut': {
    drawSide: () => [
      drawOutline(traceBarrel(8, 42, 15, 3)),
      repeatAtRows(
        [drawDetail(traceBarrel(16, 42, 3, 1)), drawSolid(traceBarrel(16, 22, 3, 1))],
        [11, 20, 29],
      ),
      drawWires(42, [11, 20, 29]),
    ],
    drawFace: () => [
      drawOutline(traceRect(3, 15, 34, 16, 3)),
      drawSolid(...[6.5, 17, 27.5].map((x) => traceRect(x, 8.5, 6, 6.5, 1))),
      moveFigure(drawContacts(layOutRows([3], 10.5, 0), 2.4, true), 0, 3),
    ],
  },
  unterminated: {
    drawSide: () => [drawJacketEnd(14), drawDetail('M14 9v4.5M14 26.5V31')],
    drawFace: () => [
      drawOutline(traceRing(14)),
      layOutArc(3, 120, 6).map(([x, y]) => [
        drawDetail(traceCircle(x, y, 4.8)),
        drawSolid(traceCircle(x, y, 2)),
      ]),
    ],
  },
};
