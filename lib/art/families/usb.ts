import type { ArtFamily } from '../definition';
import { drawBlades } from '../parts/contacts';
import { defineMouldedPanel, defineMouldedPlug } from '../parts/moulded';
import type { MouldedPlug } from '../parts/moulded';
import {
  drawDetail,
  drawOutline,
  drawSolid,
  spaceEvenly,
  traceBarrel,
  traceFrame,
  traceRect,
} from '../shapes';
import type { Figure } from '../shapes';
import { addReflection } from '../transform';

function drawBevelledShell(left: number, radius: number): Figure {
  return [
    drawOutline(traceBarrel(left, 26, radius)),
    addReflection(drawDetail(`M${left} ${20 - radius / 2}H26`)),
  ];
}

const USB_A: MouldedPlug = {
  bodyRadius: 12,
  mouthPath: traceFrame(32, 14, 1),
  drawShell: () => [
    drawOutline(traceBarrel(3, 26, 8.5)),
    addReflection(drawSolid(traceRect(10, 14.5, 3.6, 3.4))),
  ],
  drawInsert: (isFemale) =>
    isFemale ? drawDetail(traceRect(7.5, 16, 25, 4)) : drawSolid(traceRect(4, 20.5, 32, 6)),
};

/** The same shell, with a second row of five contacts. */
const USB_A3: MouldedPlug = {
  ...USB_A,
  drawInsert: (isFemale) => [
    USB_A.drawInsert(isFemale),
    drawSolid(...spaceEvenly(5, 4.8).map((x) => traceRect(x - 1, isFemale ? 20.5 : 18, 2, 2))),
  ],
};

const USB_B: MouldedPlug = {
  bodyRadius: 12,
  mouthPath: 'M9 30V15l5-5h12l5 5v15z',
  drawShell: () => drawBevelledShell(6, 7.5),
  drawInsert: (isFemale) => drawBlades([traceRect(14, 17, 12, 7.5)], isFemale),
};

export const USB_ART: ArtFamily = {
  'usb-a': defineMouldedPlug(USB_A),
  'usb-a-panel': defineMouldedPanel(USB_A),
  'usb-a-3': defineMouldedPlug(USB_A3),
  'usb-a-3-panel': defineMouldedPanel(USB_A3),
  'usb-b': defineMouldedPlug(USB_B),
  'usb-b-panel': defineMouldedPanel(USB_B),
  'usb-b-3': defineMouldedPlug({
    bodyRadius: 14,
    mouthPath: 'M9 34V18l3.5-3V8l2-2h11l2 2v7l3.5 3v16z',
    drawShell: () => drawOutline('M26 16H5v14h21M7 16v-6h19'),
    drawInsert: (isFemale) =>
      drawBlades([traceRect(14, 21.5, 12, 7.5), traceRect(16, 10, 8, 3)], isFemale),
  }),
  'usb-c': defineMouldedPlug({
    bodyRadius: 10,
    mouthPath: traceFrame(30, 11, 5.5),
    drawShell: () => drawOutline('M26 13.5H13.5a3 3 0 0 0-3 3v7a3 3 0 0 0 3 3H26'),
    drawInsert: (isFemale) => drawBlades([traceFrame(20, 3.2, 1.5)], isFemale),
  }),
  'usb-mini-b': defineMouldedPlug({
    bodyRadius: 10,
    mouthPath: 'M8 14h24v5l-2.5 2v5h-19v-5L8 19z',
    drawShell: () => drawBevelledShell(12, 6),
    drawInsert: (isFemale) => drawBlades([traceRect(13, 17, 14, 3)], isFemale),
  }),
  'usb-micro-b': defineMouldedPlug({
    bodyRadius: 9,
    mouthPath: 'M8 24v-4l4-4h16l4 4v4z',
    drawShell: () => [
      drawOutline(traceBarrel(13, 26, 5.5)),
      addReflection(drawSolid(traceRect(15.5, 16.8, 5, 1.1))),
    ],
    drawInsert: (isFemale) => drawBlades([traceRect(13, 19.8, 14, 1.6)], isFemale),
  }),
};
