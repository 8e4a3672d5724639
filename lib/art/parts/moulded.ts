// The flat, moulded ends of bought display and USB leads, seen from above.
import type { ArtDefinition } from '../definition';
import { drawDetail, drawOutline, traceBarrel, traceFrame, traceRibs, traceRing } from '../shapes';
import type { Figure } from '../shapes';
import { measureRadius, moveFigure, scaleFigure, thinStrokes } from '../transform';
import { drawCollaredBoot } from './cable';
import { drawFlangeSide, drawPanelFace } from './panel';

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
  return [drawOutline(plug.mouthPath), plug.drawInsert(isFemale)];
}

/** These plugs look alike from above, so each body bears the shape of its mouth. */
function drawEmblem(plug: MouldedPlug, isFemale: boolean, x: number): Figure {
  return thinStrokes(moveFigure(scaleFigure(drawMouth(plug, isFemale), 0.66), x - 20, 0));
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
      drawEmblem(plug, isFemale, isFemale ? 40 : 44),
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
  return {
    drawSide: () => [
      drawFlangeSide(),
      drawOutline(traceBarrel(24, 62, 11, 1)),
      drawEmblem(plug, true, 43),
      drawCollaredBoot(62, 8),
    ],
    drawFace: () => [drawPanelFace(), drawOutline(traceRing(13.5)), drawEmblem(plug, true, 20)],
  };
}
