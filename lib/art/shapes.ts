// The primitives that every drawing is composed from.
import { range } from 'es-toolkit';
import { parsePath } from './path';
import type { Point, Segment } from './path';

export const SIDE_WIDTH = 96;
export const FACE_WIDTH = 40;
export const ART_HEIGHT = 40;
/** The y of the cable's axis in a side view, and both coordinates of the centre of a face. */
export const AXIS = 20;

/** `jacket` and `collar` are regions that take the cable's colours. The rest are drawn in ink. */
export type Layer = 'outline' | 'detail' | 'hairline' | 'dashed' | 'solid' | 'jacket' | 'collar';

export interface Shape {
  layer: Layer;
  segments: readonly Segment[];
  /** Set on lettering and emblems, which move with a mirrored drawing but are not mirrored. */
  anchor?: Point;
}

/** Shapes, nested to any depth. */
export type Figure = Shape | readonly Figure[];

export function flattenFigure(figure: Figure): Shape[] {
  return 'layer' in figure ? [figure] : figure.flatMap(flattenFigure);
}

function createShapeFactory(layer: Layer): (...paths: string[]) => Shape {
  return (...paths) => ({ layer, segments: parsePath(paths.join('')) });
}

export const drawOutline = createShapeFactory('outline');
export const drawDetail = createShapeFactory('detail');
export const drawHairline = createShapeFactory('hairline');
export const drawDashed = createShapeFactory('dashed');
export const drawSolid = createShapeFactory('solid');
export const markJacket = createShapeFactory('jacket');
export const markCollar = createShapeFactory('collar');

export function traceRect(x: number, y: number, width: number, height: number, radius = 0): string {
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}z`;
  const traceCorner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return [
    `M${x + radius} ${y}H${x + width - radius}${traceCorner(1, 1)}`,
    `V${y + height - radius}${traceCorner(-1, 1)}`,
    `H${x + radius}${traceCorner(-1, -1)}`,
    `V${y + radius}${traceCorner(1, -1)}z`,
  ].join('');
}

export function traceCircle(x: number, y: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  // Quarter arcs keep their centre when coordinates are rounded. Half arcs do not.
  return `M${x} ${y - radius}${arc} ${x + radius} ${y}${arc} ${x} ${y + radius}${arc} ${x - radius} ${y}${arc} ${x} ${y - radius}z`;
}

/** A circle around the centre of a face. */
export function traceRing(radius: number): string {
  return traceCircle(AXIS, AXIS, radius);
}

/** A rectangle around the centre of a face. */
export function traceFrame(width: number, height: number, radius = 0): string {
  return traceRect(AXIS - width / 2, AXIS - height / 2, width, height, radius);
}

/** A cylinder on the cable's axis, seen from the side. */
export function traceBarrel(left: number, right: number, radius: number, cornerRadius = 0): string {
  return traceRect(left, AXIS - radius, right - left, radius * 2, cornerRadius);
}

/** Lines across a barrel of `radius`, one at each x. */
export function traceRibs(xs: readonly number[], radius: number): string {
  return xs.map((x) => `M${x} ${AXIS - radius}v${radius * 2}`).join('');
}

/** Returns `count` coordinates, `pitch` apart and symmetric about `centre`. */
export function spaceEvenly(count: number, pitch: number, centre = AXIS): number[] {
  return range(count).map((index) => centre + (index - (count - 1) / 2) * pitch);
}
