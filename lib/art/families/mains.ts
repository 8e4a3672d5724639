// Wall plugs and their trailing sockets.
import { defineVariants } from '../definition';
import type { ArtDefinition, ArtFamily } from '../definition';
import { drawCollaredBoot } from '../parts/cable';
import { drawBlades, drawContacts, drawCurvedBlades, layOutRows } from '../parts/contacts';
import { addCaption, drawEmblem, drawText } from '../parts/lettering';
import { drawHiddenPins, drawKnurl } from '../parts/shells';
import {
  drawDetail,
  drawOutline,
  drawSolid,
  traceBarrel,
  traceCircle,
  traceFrame,
  traceRect,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, moveFigure, repeatAtRows, scaleFigure } from '../transform';

const NEMA_EARTH = 'M17.3 31v-3a2.7 2.7 0 0 1 5.4 0v3z';
const NEMA_LIVE = traceRect(11.5, 12, 3, 8.5);
const BS1363_PINS = [
  traceRect(18.2, 8, 3.6, 8),
  traceRect(7.5, 25, 7.5, 3.6),
  traceRect(25, 25, 7.5, 3.6),
];
const AS3112_PINS = [
  'M14.2 10.5l2.5 1.5-4.2 7.3-2.5-1.5z',
  'M25.8 10.5l-2.5 1.5 4.2 7.3 2.5-1.5z',
  traceRect(18.5, 23.5, 3, 8.5),
];

/** A moulded body that bears its pin pattern. A socket's body is longer, as it takes the pins. */
function drawBody(pattern: Figure, isFemale: boolean): Figure {
  const left = isFemale ? 10 : 24;
  return [
    drawOutline(traceBarrel(left, left + 5, 16, 1.5)),
    addReflection(drawOutline(`M${left + 5} 5.5H46Q54 5.5 62 11.5V20`)),
    drawEmblem(pattern, isFemale ? 35 : 42.5, 0.88),
    drawCollaredBoot(62, 8.5),
  ];
}

function defineRoundPlug(
  drawPinsSide: () => Figure,
  pinPaths: readonly string[],
  slotPaths = pinPaths,
): ArtDefinition {
  const drawPattern = (isFemale: boolean): Figure =>
    drawBlades(isFemale ? slotPaths : pinPaths, isFemale);
  return {
    drawSide: (isFemale) => [
      isFemale ? [] : drawPinsSide(),
      drawBody(drawPattern(isFemale), isFemale),
    ],
    drawFace: (isFemale) => [drawOutline(traceRing(17)), drawPattern(isFemale)],
  };
}

function drawNemaPinsSide(): Figure {
  return [
    drawOutline(traceRect(8, 10.5, 16, 7, 1), 'M24 25H6.5a2.3 2.3 0 0 0 0 4.6H24'),
    drawSolid(traceCircle(12.5, 14, 1.1)),
  ];
}

function drawRoundPinsSide(right: number): Figure {
  return repeatAtRows(drawOutline(`M${right} 18H5a2 2 0 0 0 0 4H${right}`), [12.5, 27.5]);
}

export const MAINS_ART: ArtFamily = {
  'nema-5-15': defineRoundPlug(drawNemaPinsSide, [
    NEMA_LIVE,
    NEMA_EARTH,
    traceRect(25.5, 11, 3, 10.5),
  ]),
  // The socket's T-shaped slot also takes a 5-15 plug.
  'nema-5-20': defineRoundPlug(
    drawNemaPinsSide,
    [NEMA_LIVE, NEMA_EARTH, traceRect(24, 14.8, 8, 3)],
    [NEMA_LIVE, NEMA_EARTH, 'M24.5 11h3v3.8h5v3h-5v3.7h-3z'],
  ),
  ...defineVariants(
    [
      { amps: 20, radius: 15 },
      { amps: 30, radius: 17 },
    ],
    ({ amps, radius }) => ({
      [`nema-l5-${amps}`]: {
        drawSide: (isFemale) => [
          isFemale
            ? drawKnurl(6, 20, radius)
            : repeatAtRows(drawOutline('M20 17H5v7h7v-2.5h8'), [11.5, 27.5]),
          drawOutline(traceBarrel(20, 62, radius, 2)),
          drawText(`L5-${amps}`, 41, 20, 7.5),
          drawCollaredBoot(62, 10),
        ],
        drawFace: (isFemale) =>
          addCaption(
            [drawOutline(traceRing(17)), scaleFigure(drawCurvedBlades(isFemale), 1.2)],
            `L5-${amps}`,
          ),
      },
    }),
  ),
  schuko: {
    drawSide: (isFemale) => [
      isFemale
        ? []
        : [
            drawRoundPinsSide(15),
            drawOutline(traceBarrel(15, 24, 14, 1)),
            drawSolid(traceBarrel(15, 24, 1.5)),
          ],
      drawBody(
        [
          drawContacts(layOutRows([2], 16, 0), 2.6, isFemale),
          addReflection(drawSolid(traceRect(17.5, 8, 5, 2.5))),
        ],
        isFemale,
      ),
    ],
    drawFace: (isFemale) => [
      isFemale ? drawOutline(traceRing(18.8)) : [],
      addReflection(drawOutline('M4 20v-3h2v-4.7a16 16 0 0 1 28 0V17h2v3')),
      addReflection(drawSolid(traceRect(17.7, 4, 4.6, 4))),
      drawContacts(layOutRows([2], 16, 0), 2.4, isFemale),
    ],
  },
  europlug: {
    drawSide: () => [
      drawRoundPinsSide(24),
      repeatAtRows(drawSolid(traceBarrel(12, 24, 2)), [12.5, 27.5]),
      addReflection(drawOutline('M24 20V7h20C52 7 52 13 62 13V20')),
      drawDetail(traceRibs([38, 42, 46], 7)),
      drawCollaredBoot(62, 7),
    ],
    drawFace: () => [
      addReflection(drawOutline('M2 20l6-7.5h24l6 7.5')),
      drawContacts(layOutRows([2], 18, 0), 2.2, false),
    ],
  },
  'bs-1363': {
    drawSide: (isFemale) => [
      isFemale
        ? [
            drawOutline(traceBarrel(12, 62, 17, 4)),
            moveFigure(scaleFigure(drawBlades(BS1363_PINS, true), 0.9), 17, 1.5),
          ]
        : [
            addReflection(drawOutline('M18 20v-4q0-4 4-5.5L42 2.5h15q5 0 5 5V20')),
            drawSolid(
              traceBarrel(23, 32, 2),
              traceRect(51, 6.5, 4, 7.5),
              traceRect(51, 26, 4, 7.5),
            ),
            drawDetail(traceBarrel(39, 45, 9, 1.5), 'M39 15h6M39 25h6'),
          ],
      drawCollaredBoot(62, 7.5),
    ],
    drawFace: (isFemale) => [
      isFemale
        ? drawOutline(traceFrame(36, 36, 4))
        : [
            drawOutline('M16 3h8q3.5 0 5 3l8.5 15v10q0 5-5 5h-25q-5 0-5-5V21L11 6q1.5-3 5-3z'),
            drawDetail(traceRect(13, 18.6, 14, 3.8, 1)),
          ],
      drawBlades(BS1363_PINS, isFemale),
    ],
  },
  'as-nzs-3112': defineRoundPlug(
    () => [
      drawOutline('M24 11H9l-2 2.5L9 16h15M24 24H6l-2 3 2 3h18'),
      drawSolid(traceRect(16, 11, 8, 5)),
    ],
    AS3112_PINS,
  ),
  ...defineVariants(
    [
      { amps: 16, radius: 12.5 },
      { amps: 32, radius: 14.5 },
    ],
    ({ amps, radius }) => ({
      [`iec-60309-${amps}`]: {
        drawSide: (isFemale) => [
          isFemale
            ? [
                drawOutline(
                  traceBarrel(10, 30, radius),
                  traceBarrel(5.5, 10, radius + 2, 1.5),
                  `M10 ${18 - radius}h4`,
                  traceCircle(16, 17.6 - radius, 2.2),
                  `M5.5 ${20 + radius}l-3 3.5`,
                ),
              ]
            : [
                drawOutline(
                  traceBarrel(4, 26, radius - 1),
                  traceBarrel(26, 30, radius + 2.5, 1),
                  `M6 ${19 + radius}v2.5h9v-2.5`,
                ),
                drawHiddenPins(8, 26, 3, 6.5),
              ],
          addReflection(drawOutline(`M30 20V${20 - radius}H42L56 10`)),
          drawText(`${amps}A`, 43, 20, 7),
          drawKnurl(56, 66, 10.5),
          drawCollaredBoot(66, 8),
        ],
        drawFace: (isFemale) =>
          addCaption(
            [
              drawOutline(traceRing(14.5)),
              isFemale
                ? drawOutline('M12 8V2.5h16V8M17.5 34v-2.5h5V34')
                : drawSolid(traceRect(17.5, 34.5, 5, 2.6)),
              drawContacts(
                [
                  [13.5, 16],
                  [26.5, 16],
                ],
                2.2,
                isFemale,
              ),
              drawContacts([[20, 25.5]], 2.8, isFemale),
            ],
            `${amps}A`,
          ),
      },
    }),
  ),
  ...defineVariants([2.1, 2.5], (bore) => ({
    [`barrel-${bore}`]: {
      drawSide: (isFemale) => [
        isFemale
          ? drawOutline(traceBarrel(18, 62, 9.5, 2), traceRibs([24], 9.5))
          : [
              drawOutline(traceBarrel(9, 32, 4.5, 1), traceBarrel(32, 62, 8.5, 2)),
              drawSolid(traceBarrel(9, 12, 4.5, 1)),
            ],
        drawText(bore, isFemale ? 43 : 47),
        drawCollaredBoot(62, 7),
      ],
      drawFace: (isFemale) =>
        // A DC socket holds the centre pin, and the plug is the hollow tube.
        addCaption(
          [
            drawOutline(traceRing(15), traceRing(8.5)),
            drawContacts([[20, 20]], bore * 1.3, !isFemale),
          ],
          bore,
        ),
    },
  })),
};
