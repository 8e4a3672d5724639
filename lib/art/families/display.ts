import type { ArtDefinition, ArtFamily } from '../definition';
import { drawBlades, layOutRows } from '../parts/contacts';
import { drawHoodSide } from '../parts/hood';
import { drawText } from '../parts/lettering';
import { defineMouldedPanel, defineMouldedPlug } from '../parts/moulded';
import type { MouldedPlug } from '../parts/moulded';
import { drawDetail, drawOutline, drawSolid, traceBarrel, traceFrame, traceRect } from '../shapes';
import { addReflection } from '../transform';

function createHdmiPlug(mouthPath: string, slotWidth: number, shellRadius: number): MouldedPlug {
  const left = 21 - shellRadius * 1.5;
  return {
    bodyRadius: shellRadius + 5,
    mouthPath,
    drawShell: () => [
      drawOutline(traceBarrel(left, 26, shellRadius)),
      addReflection(
        drawDetail(traceRect(left + 4.5, 20 - shellRadius * 0.6, 4.5, shellRadius * 0.3)),
      ),
    ],
    drawInsert: (isFemale) =>
      drawBlades([traceRect(20 - slotWidth / 2, 18, slotWidth, slotWidth / 8)], isFemale),
  };
}

/** Captions a plug that differs from full-size HDMI mainly in scale. */
function addSizeCaption(definition: ArtDefinition, caption: string): ArtDefinition {
  return {
    drawSide: (isFemale) => [definition.drawSide(isFemale), drawText(caption, 78, 5.5, 6)],
    drawFace: (isFemale) => [definition.drawFace(isFemale), drawText(caption, 20, 34.5, 6.5)],
  };
}

function defineDvi(isDualLink: boolean): ArtDefinition {
  return {
    drawSide: () => drawHoodSide(['DVI', isDualLink ? 'DL' : 'SL'], 18, false),
    drawFace: () => {
      const pins = layOutRows([8, 8, 8], 3, 3.8).filter(
        ([x]) => isDualLink || Math.abs(x - 20) > 3,
      );
      return [
        drawOutline('M3 12h34q2 0 1.9 2L38 25q-.3 3-3 3H5q-2.7 0-3-3L1.1 14Q1 12 3 12z'),
        drawSolid(
          ...pins.map(([x, y]) => traceRect(x - 4.7, y - 0.8, 1.5, 1.6)),
          traceRect(30, 19.4, 5.5, 1.2),
        ),
      ];
    },
  };
}

const HDMI = createHdmiPlug('M3 13h34v8.5l-2.5 .5-3.5 5H9l-3.5-5-2.5-.5z', 24, 10);

export const DISPLAY_ART: ArtFamily = {
  hdmi: defineMouldedPlug(HDMI),
  'hdmi-panel': defineMouldedPanel(HDMI),
  'hdmi-mini': addSizeCaption(
    defineMouldedPlug(createHdmiPlug('M6 15h28v5.5l-3.5 4h-21l-3.5-4z', 19, 7.5)),
    'MINI',
  ),
  'hdmi-micro': addSizeCaption(
    defineMouldedPlug(createHdmiPlug('M11 15h18v5l-3 3.5H14L11 20z', 11, 5)),
    'MICRO',
  ),
  displayport: defineMouldedPlug({
    bodyRadius: 13,
    mouthPath: 'M3.5 13h33v14H9l-5.5-5.5z',
    drawShell: () => [
      drawOutline('M26 10H5v16l4 4h17M34 7l2-3.5h13L53 7'),
      addReflection(drawSolid(traceRect(10, 14, 7, 1.6))),
    ],
    drawInsert: (isFemale) => drawBlades(['M9 17.5h23v5h-2.5v-2.3h-18v2.3H9z'], isFemale),
  }),
  'displayport-mini': defineMouldedPlug({
    bodyRadius: 10,
    mouthPath: 'M9 12h22v11l-4.5 5h-13L9 23z',
    drawShell: () => [
      drawOutline(traceBarrel(11, 26, 6.5)),
      addReflection(drawDetail('M11 16.5h15')),
    ],
    drawInsert: (isFemale) => drawBlades([traceFrame(14, 4)], isFemale),
  }),
  'dvi-d-single': defineDvi(false),
  'dvi-d-dual': defineDvi(true),
};
