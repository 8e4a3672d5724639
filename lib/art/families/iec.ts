// IEC 60320 appliance couplers. Each number has one gender.
import type { ArtDefinition, ArtFamily } from '../definition';
import { drawCollaredBoot } from '../parts/cable';
import { drawBlades, drawContacts, layOutRows } from '../parts/contacts';
import { drawText } from '../parts/lettering';
import { drawHiddenPins } from '../parts/shells';
import { drawDetail, drawOutline, traceBarrel, traceFrame, traceRect } from '../shapes';
import type { Figure } from '../shapes';
import { addReflection, repeatAtRows } from '../transform';

const UPRIGHT_BLADES = [
  traceRect(9.5, 19, 3, 7.5),
  traceRect(18.5, 14.5, 3, 7.5),
  traceRect(27.5, 19, 3, 7.5),
];
const LEVEL_BLADES = [traceRect(16, 13, 8, 3), traceRect(8.5, 23, 8, 3), traceRect(23.5, 23, 8, 3)];
const C13_OUTLINE = 'M4.5 31V16.5L12 9h16l7.5 7.5V31z';

function defineCoupler(
  marking: string,
  radius: number,
  drawNose: () => Figure,
  drawFace: () => Figure,
): ArtDefinition {
  return {
    drawSide: () => [
      drawNose(),
      addReflection(drawOutline(`M28 20V${20 - radius}h26l8 ${radius / 3}V20`)),
      drawText(marking, 44),
      drawCollaredBoot(62, radius * 0.6),
    ],
    drawFace,
  };
}

function drawShroud(radius: number): Figure {
  return [drawOutline(traceBarrel(5, 28, radius)), drawHiddenPins(10, 28, 3)];
}

export const IEC_ART: ArtFamily = {
  'iec-c5': defineCoupler(
    'C5',
    13,
    () => repeatAtRows(drawOutline(traceBarrel(9, 28, 3.4, 2)), [13.2, 20, 26.8]),
    () => [
      drawOutline(
        'M13 17.2A7.5 7.5 0 1 1 27 17.2A7.5 7.5 0 1 1 22.5 28.5h-5A7.5 7.5 0 1 1 13 17.2z',
      ),
      drawContacts(
        [
          [20, 14.5],
          [11.2, 24.5],
          [28.8, 24.5],
        ],
        2,
        true,
      ),
    ],
  ),
  'iec-c7': defineCoupler(
    'C7',
    10.5,
    () => repeatAtRows(drawOutline(traceBarrel(9, 28, 4, 2)), [16, 24]),
    () => [
      addReflection(drawOutline('M4 20a8.5 8.5 0 0 1 16-4 8.5 8.5 0 0 1 16 4')),
      drawContacts(layOutRows([2], 15, 0), 2, true),
    ],
  ),
  'iec-c13': defineCoupler(
    'C13',
    15,
    () => [drawOutline(traceBarrel(6, 28, 11, 1)), addReflection(drawDetail('M6 14h22'))],
    () => [drawOutline(C13_OUTLINE), drawBlades(UPRIGHT_BLADES, true)],
  ),
  'iec-c14': defineCoupler(
    'C14',
    15,
    () => drawShroud(13),
    () => [
      drawOutline('M1.5 34V15.2L10.8 6h18.4l9.3 9.2V34z'),
      drawDetail(C13_OUTLINE),
      drawBlades(UPRIGHT_BLADES, false),
    ],
  ),
  'iec-c15': defineCoupler(
    'C15',
    15,
    () => [
      drawOutline('M28 9H6v8.5h13a2.5 2.5 0 0 1 0 5H6V31h22'),
      addReflection(drawDetail('M6 13h22')),
    ],
    () => [
      drawOutline('M4.5 31V16.5L12 9h16l7.5 7.5V31H23v-2a3 3 0 0 0-6 0v2z'),
      drawBlades(UPRIGHT_BLADES, true),
    ],
  ),
  'iec-c19': defineCoupler(
    'C19',
    17,
    () => drawOutline(traceBarrel(5, 28, 13, 2)),
    () => [drawOutline(traceFrame(32, 24, 3.5)), drawBlades(LEVEL_BLADES, true)],
  ),
  'iec-c20': defineCoupler(
    'C20',
    17,
    () => drawShroud(15),
    () => [
      drawOutline(traceFrame(37, 29, 5)),
      drawDetail(traceFrame(31.5, 23.5, 3)),
      drawBlades(LEVEL_BLADES, false),
    ],
  ),
};
