import type { ArtFamily } from '../definition';
import { drawCollaredBoot } from '../parts/cable';
import { drawCentreContact } from '../parts/contacts';
import { drawText } from '../parts/lettering';
import { definePanel } from '../parts/panel';
import { drawDetail, drawOutline, traceBarrel, traceRibs, traceRing } from '../shapes';
import type { Figure } from '../shapes';
import { rotateFigure } from '../transform';

function drawSocketFace(): Figure {
  return [drawOutline(traceRing(9.5)), drawDetail(traceRing(7)), drawCentreContact(2.6, true)];
}

function drawPlugFace(): Figure {
  const skirtSegment = drawOutline('M22 10.2a10 10 0 0 1 7.8 7.8');
  return [
    [0, 90, 180, 270].map((degrees) => rotateFigure(skirtSegment, degrees)),
    drawCentreContact(3.4, false),
  ];
}

export const RCA_ART: ArtFamily = {
  rca: {
    drawSide: (isFemale) => [
      isFemale
        ? drawOutline(traceBarrel(16, 32, 6.5), traceBarrel(14, 16, 4))
        : drawOutline('M20 17.6H8.4a2.4 2.4 0 0 0 0 4.8H20M20 20h7', traceBarrel(20, 32, 8, 1)),
      drawOutline(traceBarrel(32, 62, 10, 2)),
      isFemale ? drawText('RCA', 47, 20, 7) : drawDetail(traceRibs([38, 41.5], 10)),
      drawCollaredBoot(62, 9),
    ],
    drawFace: (isFemale) => [
      drawOutline(traceRing(14)),
      isFemale ? drawSocketFace() : drawPlugFace(),
    ],
  },
  'rca-panel': definePanel({ wireCount: 2, marking: 'RCA', drawMouth: drawSocketFace }),
};
