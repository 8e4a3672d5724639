import { defineVariants } from '../definition';
import type { ArtDefinition, ArtFamily } from '../definition';
import { drawCable } from '../parts/cable';
import { drawCentreContact } from '../parts/contacts';
import { addCaption, drawText } from '../parts/lettering';
import { definePanel } from '../parts/panel';
import { drawHexNut, drawKnurl, drawKnurlFace, drawThread, traceHexagon } from '../parts/shells';
import {
  drawDetail,
  drawOutline,
  drawSolid,
  markCollar,
  traceBarrel,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, rotateFigure, scaleFigure, thinStrokes } from '../transform';

/** The body, crimp sleeve and smooth boot behind a coupling that ends at x 36. */
function drawCrimpTail(radius = 8, marking?: string): Figure {
  const bootRadius = Math.min(radius, 7);
  const ring = traceBarrel(62, 69, bootRadius);
  return [
    drawOutline(traceBarrel(36, 44, radius), traceBarrel(44, 62, bootRadius - 1.5), ring),
    addReflection(drawOutline(`M69 ${20 - bootRadius}L88 15.5V20`)),
    markCollar(ring),
    drawCable(88),
    marking ? drawText(marking, 53, 5.5, 7) : [],
  ];
}

function drawBayonetRing(): Figure {
  return [
    drawOutline('M25 9H8a2 2 0 0 0-2 2v18a2 2 0 0 0 2 2h17M6 14h7l5 9a2 2 0 0 1-3.5 2L11 18H6'),
    drawKnurl(25, 36, 12),
  ];
}

function drawBayonetBarrel(): Figure {
  return [
    drawOutline(traceBarrel(6, 29, 7.5)),
    addReflection(drawSolid('M10 12.5V8.5h3.6v4z')),
    drawHexNut(29, 36, 10),
  ];
}

function drawBncFace(impedance: string, isFemale: boolean): Figure {
  return [
    isFemale
      ? [drawOutline(traceRing(12)), addReflection(drawSolid('M18.2 8V4h3.6v4z'))]
      : [
          drawOutline(traceRing(16)),
          drawDetail(traceRing(9.5)),
          addReflection(drawDetail('M17.5 4.3v3.2h5V4.3')),
        ],
    impedance === '50' ? drawDetail(traceRing(6)) : [],
    drawCentreContact(1.9, isFemale),
  ];
}

function defineBnc(marking: string): ArtDefinition {
  return {
    drawSide: (isFemale) => [
      isFemale ? drawBayonetBarrel() : drawBayonetRing(),
      drawCrimpTail(8, marking),
    ],
    drawFace: (isFemale) => addCaption(drawBncFace(marking, isFemale), marking),
  };
}

/** A knurled screw ring on the male, and an outside thread on the female. */
function defineScrewCoupling(radius: number, caption: string): ArtDefinition {
  return {
    drawSide: (isFemale) => [
      isFemale
        ? [drawThread(7, 28, radius - 3), drawHexNut(28, 36, radius - 1)]
        : [
            drawOutline(traceBarrel(7, 13, radius - 1.5), traceBarrel(31, 36, radius - 1.5)),
            drawKnurl(13, 31, radius),
          ],
      drawCrimpTail(radius - 4, caption),
    ],
    drawFace: (isFemale) =>
      addCaption(
        [
          isFemale
            ? drawOutline(traceRing(radius / 2 + 5.5))
            : [
                drawOutline(traceRing(radius / 2 + 9)),
                drawKnurlFace(radius / 2 + 5.5, radius / 2 + 9),
              ],
          drawDetail(traceRing(8)),
          drawCentreContact(2, isFemale),
        ],
        caption,
      ),
  };
}

/** Reverse polarity keeps the shell of each gender and swaps the centre contact. */
function defineSma(isReversed: boolean): ArtDefinition {
  const marking = isReversed ? 'RP-SMA' : 'SMA';
  return {
    drawSide: (isFemale) => [
      isFemale
        ? [drawThread(16, 30, 6), drawHexNut(30, 36, 7.5)]
        : [drawOutline(traceBarrel(16, 20, 6.5)), drawHexNut(20, 36, 8.5)],
      isFemale === isReversed ? drawSolid(traceBarrel(11, 16, 0.9)) : [],
      drawCrimpTail(5.5, marking),
    ],
    drawFace: (isFemale) =>
      addCaption(
        [
          drawOutline(isFemale ? traceRing(11) : traceHexagon(14.5)),
          drawDetail(traceRing(8)),
          drawCentreContact(2, isFemale !== isReversed),
        ],
        marking,
      ),
  };
}

export const COAX_ART: ArtFamily = {
  ...defineVariants(['75', '50'], (impedance) => ({
    [`bnc-${impedance}`]: defineBnc(impedance),
    [`bnc-${impedance}-panel`]: definePanel({
      marking: impedance,
      drawMouth: () => rotateFigure(scaleFigure(drawBncFace(impedance, true), 0.85), 90),
    }),
  })),
  'bnc-75-12g': defineBnc('12G'),
  'hd-bnc': {
    drawSide: () => [thinStrokes(scaleFigure(drawBayonetRing(), 0.62, 36)), drawCrimpTail(5, 'HD')],
    drawFace: () => addCaption(thinStrokes(scaleFigure(drawBncFace('75', false), 0.68)), 'HD'),
  },
  'din-1.0-2.3': {
    drawSide: () => [
      drawOutline(traceBarrel(8, 15, 3.5), traceBarrel(15, 36, 6.5, 1.5)),
      drawDetail(traceRibs([25, 28.5, 32], 6.5)),
      drawCrimpTail(5, 'DIN'),
    ],
    drawFace: () =>
      addCaption(
        [drawOutline(traceRing(11)), drawDetail(traceRing(6)), drawCentreContact(1.6, false)],
        'DIN',
      ),
  },
  'f-type': {
    drawSide: () => [
      drawOutline('M4 20h10', traceBarrel(30, 36, 6)),
      drawHexNut(14, 30, 11),
      drawCrimpTail(9),
    ],
    drawFace: () => [
      drawOutline(traceHexagon(16)),
      drawDetail(traceRing(10.5), traceRing(6)),
      drawCentreContact(1.1, false),
    ],
  },
  'f-type-panel': definePanel({
    marking: 'F',
    drawMouth: () => [drawOutline(traceHexagon(12), traceRing(7.5)), drawCentreContact(1.4, true)],
  }),
  'iec-aerial': {
    drawSide: (isFemale) => [
      isFemale
        ? drawOutline('M22 12H8v6.5h8v3H8V28h14')
        : [drawOutline(traceBarrel(9, 22, 7)), drawSolid(traceBarrel(4.5, 9, 1.6, 0.8))],
      drawOutline(traceBarrel(22, 36, 10.5, 2)),
      drawCrimpTail(9),
    ],
    drawFace: (isFemale) => [
      drawOutline(traceRing(14)),
      isFemale
        ? addReflection(drawOutline('M10.2 18a10 10 0 0 1 19.6 0'))
        : drawOutline(traceRing(10)),
      drawCentreContact(2.5, isFemale),
    ],
  },
  tnc: defineScrewCoupling(11.5, 'TNC'),
  'n-type': defineScrewCoupling(16, 'N'),
  sma: defineSma(false),
  'rp-sma': defineSma(true),
};
