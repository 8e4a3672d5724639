// The geometry of an endpoint's drawing, for the screen and the PDF.
import { range } from 'es-toolkit';
import { getConnectorDrawing } from '@/lib/art';
import type { Drawing } from '@/lib/art';
import { FACE_WIDTH } from '@/lib/art/shapes';
import type { Catalog } from '@/lib/catalog/catalog';
import type { EndpointKind, PickedConnector } from './endpoints';

const FACE_PITCH = 44;
const MARGIN_X = 22;
const MARGIN_Y = 10;

/** A plate with more faces than this is drawn with longer rows. */
const LARGE_FACE_COUNT = 24;

export interface PlateLayout {
  width: number;
  height: number;
  /** SVG path data: the closed outline, and the screws or vents on it. */
  outline: string;
  details: string;
  faces: { drawing: Drawing; x: number; y: number }[];
}

interface Housing {
  cornerRadius: number;
  traceDetails(width: number, height: number): string;
}

const traceScrew = (x: number, y: number): string =>
  `M${x - 3.5} ${y}a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0m1.2 2.3l4.6-4.6`;

const traceVents = (x: number, y: number): string =>
  [-9, -3, 3, 9].map((offset) => `M${x - 4} ${y + offset}h8`).join('');

/** A plate has screws, a device has vents, and an input has arrows that point at its connectors. */
const HOUSINGS: Record<EndpointKind, Housing> = {
  plate: {
    cornerRadius: 4,
    traceDetails: (width, height) =>
      [12, width - 12].map((x) => traceScrew(x, 12) + traceScrew(x, height - 12)).join(''),
  },
  device: {
    cornerRadius: 10,
    traceDetails: (width, height) =>
      traceVents(13, height / 2) + traceVents(width - 13, height / 2),
  },
  input: {
    cornerRadius: 24,
    traceDetails: (width, height) =>
      `M11 ${height / 2 - 5}l5 5l-5 5M${width - 11} ${height / 2 - 5}l-5 5l5 5`,
  },
};

/** Inset by 1, so that the stroke is not clipped. */
function traceOutline(width: number, height: number, radius: number): string {
  const edgeX = width - 2 * (radius + 1);
  const edgeY = height - 2 * (radius + 1);
  const traceCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return [
    `M${radius + 1} 1h${edgeX}${traceCorner(1, 1)}`,
    `v${edgeY}${traceCorner(-1, 1)}`,
    `h${-edgeX}${traceCorner(-1, -1)}`,
    `v${-edgeY}${traceCorner(1, -1)}z`,
  ].join('');
}

/** Lays out one face per connector, in balanced rows. Without any, the plate is a blank. */
export function layOutPlate(
  kind: EndpointKind,
  pickedConnectors: readonly PickedConnector[],
  catalog: Catalog,
): PlateLayout {
  const drawings = pickedConnectors.flatMap(({ connectorId, gender, count }) => {
    const { artKey } = catalog.connectors.getById(connectorId);
    return range(count).map(() => getConnectorDrawing(artKey, gender, 'face'));
  });
  const slotCount = Math.max(1, drawings.length);
  const maxColumnCount = slotCount > LARGE_FACE_COUNT ? 8 : 6;
  const rowCount = Math.ceil(slotCount / maxColumnCount);
  const columnCount = Math.ceil(slotCount / rowCount);
  const width = columnCount * FACE_PITCH + 2 * MARGIN_X;
  const height = rowCount * FACE_PITCH + 2 * MARGIN_Y;
  const faceInset = (FACE_PITCH - FACE_WIDTH) / 2;
  const housing = HOUSINGS[kind];
  return {
    width,
    height,
    outline: traceOutline(width, height, housing.cornerRadius),
    details: housing.traceDetails(width, height),
    faces: drawings.map((drawing, index) => ({
      drawing,
      x: MARGIN_X + (index % columnCount) * FACE_PITCH + faceInset,
      y: MARGIN_Y + Math.floor(index / columnCount) * FACE_PITCH + faceInset,
    })),
  };
}
