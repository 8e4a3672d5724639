// Transforms change coordinates, not SVG attributes, so a layer stays one path of one stroke width.
import type { Point } from './path';
import { AXIS, flattenFigure } from './shapes';
import type { Figure, Layer, Shape } from './shapes';

function mapPoints(
  figure: Figure,
  mapPoint: (point: Point) => Point,
  { scaleX = 1, scaleY = 1, isReflection = false } = {},
): Shape[] {
  return flattenFigure(figure).map(({ layer, segments, anchor }) => ({
    layer,
    anchor: anchor && mapPoint(anchor),
    segments: segments.map(({ command, points, arc }) => ({
      command,
      points: points.map(mapPoint),
      arc: arc && {
        ...arc,
        radii: [arc.radii[0] * scaleX, arc.radii[1] * scaleY],
        isClockwise: arc.isClockwise !== isReflection,
      },
    })),
  }));
}

export function moveFigure(figure: Figure, dx: number, dy: number): Figure {
  return mapPoints(figure, ([x, y]) => [x + dx, y + dy]);
}

/** Scales about the point of the axis at `originX`, by default the centre of a face. */
export function scaleFigure(figure: Figure, scale: number, originX = AXIS): Figure {
  return mapPoints(
    figure,
    ([x, y]) => [originX + (x - originX) * scale, AXIS + (y - AXIS) * scale],
    { scaleX: scale, scaleY: scale },
  );
}

/** Narrows a face, as if it were turned away. The result cannot be rotated. */
export function foreshortenFace(face: Figure, scaleX: number): Figure {
  return mapPoints(face, ([x, y]) => [AXIS + (x - AXIS) * scaleX, y], { scaleX });
}

/** Makes a figure that is centred like a face keep its left and right in `mirrorFigure`. */
export function anchorFigure(figure: Figure): Figure {
  return flattenFigure(figure).map((shape) => ({ ...shape, anchor: [AXIS, AXIS] }));
}

/** Rotates clockwise about the centre of a face. */
export function rotatePoint([x, y]: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  return [
    AXIS + (x - AXIS) * cosine - (y - AXIS) * sine,
    AXIS + (x - AXIS) * sine + (y - AXIS) * cosine,
  ];
}

export function rotateFigure(figure: Figure, degrees: number): Figure {
  return mapPoints(figure, (point) => rotatePoint(point, degrees));
}

/** Swaps left and right in a drawing of `width`. */
export function mirrorFigure(figure: Figure, width: number): Figure {
  return flattenFigure(figure).map((shape) =>
    shape.anchor
      ? moveFigure(shape, width - 2 * shape.anchor[0], 0)
      : mapPoints(shape, ([x, y]) => [width - x, y], { isReflection: true }),
  );
}

/** Returns `figure` together with its reflection in the cable's axis. */
export function addReflection(figure: Figure): Figure {
  return [figure, mapPoints(figure, ([x, y]) => [x, 2 * AXIS - y], { isReflection: true })];
}

/** Repeats a figure that is drawn on the axis at each y. */
export function repeatAtRows(figure: Figure, rowPositions: readonly number[]): Figure {
  return rowPositions.map((y) => moveFigure(figure, 0, y - AXIS));
}

const THINNER_LAYERS: Partial<Record<Layer, Layer>> = {
  outline: 'detail',
  detail: 'hairline',
  dashed: 'hairline',
};

/** Reduces each stroke by one weight, for a figure that has been scaled down. */
export function thinStrokes(figure: Figure): Figure {
  return flattenFigure(figure).map((shape) => ({
    ...shape,
    layer: THINNER_LAYERS[shape.layer] ?? shape.layer,
  }));
}

/** Returns the greatest distance of any of the figure's points from the axis. */
export function measureRadius(figure: Figure): number {
  const points = flattenFigure(figure).flatMap(({ segments }) =>
    segments.flatMap((segment) => segment.points),
  );
  return Math.max(...points.map(([, y]) => Math.abs(y - AXIS)));
}
