// Markings are strokes, so they need no font and add nothing to a PDF's text or an accessible name.
import { sum } from 'es-toolkit';
import { AXIS, drawDetail, spaceEvenly } from '../shapes';
import type { Figure } from '../shapes';
import { anchorFigure, moveFigure, scaleFigure } from '../transform';

const GLYPH_WIDTH = 4;
const GLYPH_HEIGHT = 6;
const GLYPH_ADVANCE = 5.6;
const NARROW_ADVANCES: Record<string, number> = { '.': 2.8, 1: 4.6 };

const GLYPHS: Record<string, string> = {
  0: 'M.2 1.8a1.8 1.8 0 0 1 3.6 0v2.4a1.8 1.8 0 0 1-3.6 0z',
  1: 'M.8 1.2 2.5 0v6',
  2: 'M.2 1.3C.8-.7 4-.3 3.8 1.8 3.7 3 1.5 4.3 .2 6H4',
  3: 'M.3 .8C1.5-.7 4-.1 3.6 1.7Q3.3 2.8 1.7 2.8C4.6 2.8 4.4 6 2 6Q.7 6 .1 5',
  4: 'M3 6V0L0 4.3h4.2',
  5: 'M3.6 0H.7L.4 2.7C2 1.6 3.9 2.4 3.9 4.1C3.9 6.2 1.2 6.6 .2 5.2',
  6: 'M3.2 0Q.2 .4 .2 4.2a1.8 1.8 0 0 0 3.6 0 1.8 1.8 0 0 0-3.6 0',
  7: 'M.2 0h3.6L1.4 6',
  8: 'M2 2.8C-.1 2.8-.1 0 2 0C4.1 0 4.1 2.8 2 2.8C-.5 2.8-.5 6 2 6C4.5 6 4.5 2.8 2 2.8',
  9: 'M.8 6Q3.8 5.6 3.8 1.8a1.8 1.8 0 0 0-3.6 0 1.8 1.8 0 0 0 3.6 0',
  A: 'M0 6 2 0l2 6M.7 4.2h2.6',
  B: 'M.3 2.8H2a1.4 1.4 0 0 0 0-2.8H.3v6h1.9a1.6 1.6 0 0 0 0-3.2',
  C: 'M3.9 1C2.8-.8 0-.2 0 3C0 6.2 2.8 6.8 3.9 5',
  D: 'M.2 0v6h1C4.9 6 4.9 0 1.2 0z',
  E: 'M3.8 0H.3v6h3.5M.3 2.9h3',
  F: 'M3.8 0H.4v6M.4 2.9h3',
  G: 'M3.8 .9C2.6-.8 0-.1 0 3C0 6.8 4 6.9 4 3.3H2.3',
  H: 'M.1 0v6M3.9 0v6M.1 3h3.8',
  I: 'M2 0v6M.8 0h2.4M.8 6h2.4',
  J: 'M3.6 0v4.2a1.7 1.7 0 0 1-3.4 0',
  L: 'M.5 0v6H4',
  M: 'M0 6V0l2 4 2-4v6',
  N: 'M.1 6V0l3.8 6V0',
  O: 'M2 0C-.8 0-.8 6 2 6C4.8 6 4.8 0 2 0',
  P: 'M.3 6V0h1.9a1.7 1.7 0 0 1 0 3.4H.3',
  Q: 'M2 0C-.8 0-.8 6 2 6C4.8 6 4.8 0 2 0M2.4 4.4 4 6.4',
  R: 'M.3 6V0h1.9a1.7 1.7 0 0 1 0 3.4H.3M2.2 3.4 3.9 6',
  S: 'M3.7 .9C2.8-.5 .3-.2 .3 1.5C.3 3.4 3.8 2.4 3.8 4.4C3.8 6.3 1 6.5 .1 5',
  T: 'M0 0h4M2 0v6',
  U: 'M.1 0v4.1a1.9 1.9 0 0 0 3.8 0V0',
  V: 'M0 0l2 6 2-6',
  Y: 'M0 0l2 3.3L4 0M2 3.3V6',
  '.': 'M1.8 5.7h.4V6h-.4z',
  '-': 'M.8 3.3h2.4',
  '×': 'M.4 2l3.2 3.6M3.6 2 .4 5.6',
  '?': 'M.3 1.3C.8-.7 4-.3 3.7 1.6 3.5 2.8 2 2.7 2 4.1M2 5.8V6',
};

/** Draws `text` centred on (`x`, `y`). */
export function drawText(text: string | number, x: number, y = AXIS, height = 8): Figure {
  const characters = [...String(text)];
  const advances = characters.map((character) => NARROW_ADVANCES[character] ?? GLYPH_ADVANCE);
  const glyphs = characters.map((character, index) => {
    const glyph = GLYPHS[character];
    if (!glyph) throw new Error(`No glyph for character "${character}" in text "${text}"`);
    const offset = (sum(advances.slice(0, index)) - sum(advances.slice(index + 1))) / 2;
    return moveFigure(drawDetail(glyph), AXIS + offset - GLYPH_WIDTH / 2, AXIS - GLYPH_HEIGHT / 2);
  });
  return moveFigure(anchorFigure(scaleFigure(glyphs, height / GLYPH_HEIGHT)), x - AXIS, y - AXIS);
}

/** Draws lines of text as a block that is centred on the axis at `x`. */
export function drawTextLines(
  lines: readonly (string | number)[],
  x: number,
  height = 6.5,
): Figure {
  return spaceEvenly(lines.length, height * 1.45).map((y, index) =>
    drawText(lines[index] ?? '', x, y, height),
  );
}

/** Prints a face on a body at `x`, for connectors whose side views would otherwise look alike. */
export function drawEmblem(face: Figure, x: number, scale: number): Figure {
  return moveFigure(anchorFigure(scaleFigure(face, scale)), x - AXIS, 0);
}

/** Shrinks a round face to make room for `text` below it. */
export function addCaption(face: Figure, text: string | number): Figure {
  return [moveFigure(scaleFigure(face, 0.8), 0, -4.5), drawText(text, AXIS, 35.5, 6.5)];
}
