import { groupBy, mapValues } from 'es-toolkit';
import { formatPath } from './path';
import { ART_HEIGHT, FACE_WIDTH, flattenFigure, SIDE_WIDTH } from './shapes';
import type { Figure, Layer } from './shapes';
import { mirrorFigure } from './transform';

export type ArtView = 'side' | 'face';

/** The attributes of one SVG path that is drawn in the ink colour. */
export interface InkPath {
  layer: Layer;
  data: string;
  strokeWidth: number;
  dashArray?: string;
  isFilled?: boolean;
}

export interface Drawing {
  /** Equal for equal drawings, and valid as an HTML id. */
  key: string;
  view: ArtView;
  width: number;
  height: number;
  inkPaths: readonly InkPath[];
  jacketPath?: string;
  collarPath?: string;
  figure: Figure;
}

export const OUTLINE_WIDTH = 1.5;

const INK_STYLES: readonly Omit<InkPath, 'data'>[] = [
  { layer: 'outline', strokeWidth: OUTLINE_WIDTH },
  { layer: 'detail', strokeWidth: 1.1 },
  { layer: 'hairline', strokeWidth: 0.7 },
  { layer: 'dashed', strokeWidth: 1.3, dashArray: '2 2.6' },
  { layer: 'solid', strokeWidth: 0.4, isFilled: true },
];

const drawingsByKey = new Map<string, Drawing>();

function compileDrawing(key: string, view: ArtView, figure: Figure): Drawing {
  const paths: Partial<Record<Layer, string>> = mapValues(
    groupBy(flattenFigure(figure), (shape) => shape.layer),
    (shapes) => formatPath(shapes.flatMap((shape) => shape.segments)),
  );
  return {
    key,
    view,
    width: view === 'side' ? SIDE_WIDTH : FACE_WIDTH,
    height: ART_HEIGHT,
    inkPaths: INK_STYLES.flatMap((style) => {
      const data = paths[style.layer];
      return data ? [{ ...style, data }] : [];
    }),
    jacketPath: paths.jacket,
    collarPath: paths.collar,
    figure,
  };
}

/** Merges a figure into one path per layer. `drawFigure` runs once per `name` and `view`. */
export function getDrawing(name: string, view: ArtView, drawFigure: () => Figure): Drawing {
  const key = `${name}-${view}`;
  let drawing = drawingsByKey.get(key);
  if (!drawing) {
    drawing = compileDrawing(key, view, drawFigure());
    drawingsByKey.set(key, drawing);
  }
  return drawing;
}

/** Returns the drawing with its mating face at the right, as End B is shown. */
export function mirrorDrawing({ key, view, figure, width }: Drawing): Drawing {
  return getDrawing(`mirrored-${key}`, view, () => mirrorFigure(figure, width));
}
