// The flat, moulded ends of bought display and USB leads, seen from above.
import type { ArtDefinition } from '../definition';
import { drawDetail, drawOutline, FACE_WIDTH, traceBarrel, traceFrame, traceRibs } from '../shapes';
import type { Figure } from '../shapes';
import { measureRadius, mirrorFigure, scaleFigure, thinStrokes } from '../transform';
import { drawCollaredBoot } from './cable';
import { drawEmblem } from './lettering';
import { definePanel } from './panel';

export interface MouldedPlug {
  bodyRadius: number;
  /** The outline of the metal shell, centred in a face. */
  mouthPath: string;
  /** The metal shell in side view, which ends at x 26. */
  drawShell(): Figure;
  /** What is seen inside the mouth. */
  drawInsert(isFemale: boolean): Figure;
}

function drawMouth(plug: MouldedPlug, isFemale: boolean): Figure {
  const shell = drawOutline(plug.mouthPath);
  return [isFemale ? mirrorFigure(shell, FACE_WIDTH) : shell, plug.drawInsert(isFemale)];
}

export function defineMouldedPlug(plug: MouldedPlug): ArtDefinition {
  const { bodyRadius } = plug;
  return {
    drawSide: (isFemale) => [
      isFemale
        ? [
            drawOutline(traceBarrel(12, 62, bodyRadius + 1, 3), traceBarrel(9, 12, bodyRadius - 3)),
            drawDetail(traceRibs([19], bodyRadius + 1)),
          ]
        : [plug.drawShell(), drawOutline(traceBarrel(26, 62, bodyRadius, 4))],
      thinStrokes(drawEmblem(drawMouth(plug, isFemale), isFemale ? 40 : 44, 0.72)),
      drawCollaredBoot(62, Math.min(8, bodyRadius - 3)),
    ],
    drawFace: (isFemale) => {
      const mouth = drawMouth(plug, isFemale);
      return isFemale
        ? [scaleFigure(mouth, 0.88), drawOutline(traceFrame(38, measureRadius(mouth) * 2 + 9, 4))]
        : mouth;
    },
  };
}

export function defineMouldedPanel(plug: MouldedPlug): ArtDefinition {
  return definePanel({ drawMouth: () => scaleFigure(drawMouth(plug, true), 0.78) });
}
