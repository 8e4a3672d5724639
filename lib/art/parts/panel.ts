// The D-size flange that every panel connector is mounted on.
import type { ArtDefinition } from '../definition';
import {
  drawDetail,
  drawOutline,
  drawSolid,
  spaceEvenly,
  traceBarrel,
  traceCircle,
  traceFrame,
} from '../shapes';
import type { Figure } from '../shapes';
import { anchorFigure, foreshortenFace, moveFigure, repeatAtRows } from '../transform';
import { drawCollaredBoot, drawWires } from './cable';
import { drawText } from './lettering';

interface PanelConnector {
  /** Omitted for a feed-through, which takes a plug at the back instead of wires. */
  wireCount?: number;
  /** Printed on the flange of the face, and beside the cable in side view. */
  marking?: string;
  /** What is seen in the flange, within a radius of 13. */
  drawMouth(isFemale: boolean): Figure;
}

function drawRear(wireCount: number | undefined): Figure {
  if (wireCount === undefined) return [drawOutline('M47 13h15v14H47'), drawCollaredBoot(62, 7)];
  const rowPositions = spaceEvenly(wireCount, Math.min(7, 20 / wireCount));
  return [
    repeatAtRows(drawSolid(traceBarrel(47, 52, Math.min(1.4, 5 / wireCount))), rowPositions),
    drawWires(52, rowPositions),
  ];
}

/** All flanges look alike edge-on, so the side view is turned far enough to show the mouth. */
export function definePanel({ wireCount, marking, drawMouth }: PanelConnector): ArtDefinition {
  const drawFlange = (isFemale: boolean): Figure => [
    drawOutline(traceFrame(33, 38, 3)),
    drawDetail(traceCircle(8, 5.5, 1.7), traceCircle(32, 34.5, 1.7)),
    drawMouth(isFemale),
  ];
  return {
    drawSide: (isFemale) => [
      moveFigure(anchorFigure(foreshortenFace(drawFlange(isFemale), 0.85)), -3, 0),
      drawOutline(
        'M28.5 1H32a2.5 2.5 0 0 1 2.5 2.5v33A2.5 2.5 0 0 1 32 39h-3.5M34.5 8H43c6 0 6 24 0 24h-8.5',
      ),
      drawRear(wireCount),
      marking ? drawText(marking, 75, 6, 7) : [],
    ],
    drawFace: (isFemale) => [drawFlange(isFemale), marking ? drawText(marking, 17, 34.7, 4.4) : []],
  };
}

/** The well of a latching socket, with its release tab at the top. */
export function drawLatchingWell(): Figure {
  return [drawOutline('M15 8A13 13 0 1 0 25 8'), drawSolid('M15.5 3.8h9v4.4l-2 1.8h-5l-2-1.8z')];
}
