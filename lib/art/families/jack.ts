import { range } from 'es-toolkit';
import { defineVariants } from '../definition';
import type { ArtDefinition, ArtFamily } from '../definition';
import { drawCollaredBoot } from '../parts/cable';
import { addCaption, drawText } from '../parts/lettering';
import { definePanel } from '../parts/panel';
import { drawKnurl, drawKnurlFace, traceHexagon } from '../parts/shells';
import {
  drawDetail,
  drawOutline,
  drawSolid,
  markCollar,
  markJacket,
  traceBarrel,
  traceCircle,
  traceRect,
  traceRibs,
  traceRing,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, moveFigure, rotateFigure, scaleFigure } from '../transform';

/** One letter per contact, so a plug has one insulating band fewer than letters. */
type Contacts = 'TS' | 'TRS' | 'TRRS';

interface JackSize {
  /** Relative to the 1/4 in plug. */
  scale: number;
  bodyRadius: number;
  marking?: string;
}

const QUARTER_INCH: JackSize = { scale: 1, bodyRadius: 9 };
const MINI: JackSize = { scale: 0.72, bodyRadius: 6.5, marking: '3.5' };

function drawBands(contacts: Contacts, left: number, pitch: number, radius: number): Figure {
  return drawSolid(
    ...range(contacts.length - 1).map((index) =>
      traceBarrel(left + index * pitch, left + index * pitch + 2.4, radius),
    ),
  );
}

/** A tip at x 3, and a shaft up to `right`. Its lines are light, so that the bands stand out. */
function drawShaft(contacts: Contacts, right = 40): Figure {
  return [
    addReflection(drawDetail('M13 16.5l-1.8 1.3L7.5 16.5 3 19.2V20')),
    drawDetail(`M13 16.5H${right}v7H13`),
    drawBands(contacts, 13.5, Math.min(7.5, (right - 14) / 2.4), 3.5),
  ];
}

function drawPlugSide(contacts: Contacts, { scale, bodyRadius, marking }: JackSize): Figure {
  return [
    marking ? drawText(marking, 55.5, 20, 6.5) : [],
    scaleFigure(drawShaft(contacts), scale, 40),
    drawOutline(traceBarrel(40, 66, bodyRadius, 2), traceRibs([45], bodyRadius)),
    drawCollaredBoot(66, bodyRadius - 1),
  ];
}

function drawSocketSide(contacts: Contacts, { scale, bodyRadius }: JackSize): Figure {
  const left = 66 - 58 * scale;
  const radius = bodyRadius + 1;
  return [
    drawOutline(
      traceBarrel(left - 3, left, radius - 3),
      traceBarrel(left, 66, radius, 2),
      traceRibs([left + 7], radius),
    ),
    drawText(contacts, (left + 73) / 2, 20, 7),
    drawCollaredBoot(66, bodyRadius - 1),
  ];
}

function drawBore(scale: number): Figure {
  return scaleFigure([drawDetail(traceRing(8.6)), drawOutline(traceRing(5.6))], scale);
}

function drawJackFace({ scale }: JackSize, isFemale: boolean): Figure {
  return [
    drawOutline(traceRing(16 * scale)),
    isFemale
      ? drawBore(scale * 1.2)
      : scaleFigure([drawDetail(traceRing(7.6)), drawSolid(traceRing(4.6))], scale),
  ];
}

function defineJack(contacts: Contacts, size: JackSize): ArtDefinition {
  return {
    drawSide: (isFemale) => (isFemale ? drawSocketSide : drawPlugSide)(contacts, size),
    drawFace: (isFemale) => addCaption(drawJackFace(size, isFemale), contacts),
  };
}

function definePanelJack(contacts: Contacts, { scale }: JackSize): ArtDefinition {
  return definePanel({
    wireCount: contacts.length,
    marking: contacts,
    drawMouth: () => [drawOutline(traceHexagon(12 * scale)), drawBore(scale * 0.88)],
  });
}

/** The shaft points down, so the body rises above the axis and the cable bends back to it. */
function drawRightAngleSide(contacts: Contacts): Figure {
  const ring = traceRect(46, 2.5, 7, 10);
  const upperEdge = 'M62 4.5C78 4.5 77 17 88 17h8';
  const lowerEdge = 'h-8C73 23 74 10.5 62 10.5';
  return [
    moveFigure(rotateFigure(drawShaft(contacts, 28), -90), -5, 2),
    drawOutline(
      'M8 14V7.5a6 6 0 0 1 6-6h8V14zM22 1.5h22a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H22',
      ring,
      'M53 2.5l9 1v8l-9 1',
      `${upperEdge}m0 6${lowerEdge}`,
    ),
    markCollar(ring),
    markJacket(`${upperEdge}v6${lowerEdge}`),
  ];
}

export const JACK_ART: ArtFamily = {
  ...defineVariants<Contacts>(['TS', 'TRS'], (contacts) => ({
    [`jack-6.35-${contacts.toLowerCase()}`]: defineJack(contacts, QUARTER_INCH),
    [`jack-6.35-${contacts.toLowerCase()}-panel`]: definePanelJack(contacts, QUARTER_INCH),
    [`jack-6.35-${contacts.toLowerCase()}-right-angle`]: {
      drawSide: () => drawRightAngleSide(contacts),
      drawFace: () =>
        addCaption(
          [
            moveFigure(scaleFigure(drawJackFace(QUARTER_INCH, false), 0.8), -9, 0),
            drawOutline('M21 12h21v16H21M36 12v16'),
          ],
          contacts,
        ),
    },
  })),
  'jack-3.5-ts': defineJack('TS', MINI),
  'jack-3.5-trs': defineJack('TRS', MINI),
  'jack-3.5-trrs': defineJack('TRRS', MINI),
  'jack-3.5-trs-panel': definePanelJack('TRS', MINI),
  'jack-3.5-trs-locking': {
    drawSide: () => [
      moveFigure(scaleFigure(drawShaft('TRS'), MINI.scale, 40), -5, 0),
      drawKnurl(35, 46, 9),
      drawOutline(traceBarrel(46, 66, 6.5, 1)),
      drawCollaredBoot(66, 5.5),
    ],
    drawFace: () =>
      addCaption(
        [drawJackFace(MINI, false), drawOutline(traceRing(16)), drawKnurlFace(11.5, 16)],
        'TRS',
      ),
  },
  'jack-bantam': {
    drawSide: () => [
      scaleFigure(drawShaft('TRS'), 0.68, 3),
      drawOutline(traceBarrel(28.2, 32, 4), traceBarrel(32, 72, 5.5, 1.5)),
      drawDetail(traceRibs([37, 40, 43], 5.5)),
      drawCollaredBoot(72, 5.5),
    ],
    drawFace: () => addCaption(drawJackFace(MINI, false), 'TT'),
  },
  'jack-longframe': {
    drawSide: () => [
      drawDetail(
        traceCircle(5.4, 20, 2.4),
        'M7.6 19H11M7.6 21H11',
        traceBarrel(11, 20, 2.4),
        traceBarrel(20, 36, 3.5),
      ),
      drawSolid(traceBarrel(11, 13, 2.4), traceBarrel(20, 22.4, 3.5)),
      drawOutline(traceBarrel(36, 40, 6), traceBarrel(40, 72, 8, 2)),
      drawDetail(traceRibs([62, 65, 68], 8), traceCircle(47, 20, 2)),
      drawCollaredBoot(72, 6),
    ],
    drawFace: () => [
      drawOutline(traceRing(13)),
      drawDetail(traceRing(9.5), traceRing(5.6)),
      drawSolid(traceRing(2.2)),
    ],
  },
};
