import { memoize } from 'es-toolkit';
import { renderSvgSymbol, renderSvgUse } from '@/lib/art';
import type { Drawing } from '@/lib/art';
import { trustMarkup } from '../html';
import type { Html } from '../html';

const getSymbol = memoize(renderSvgSymbol);

/** Line-art `width` CSS pixels wide. Its paths are in the document once, however often it is used. */
export function renderDrawing(drawing: Drawing, width: number): Html {
  return trustMarkup(renderSvgUse(drawing, width), [getSymbol(drawing)]);
}
