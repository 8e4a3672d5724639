import { memoize } from 'es-toolkit';
import { renderSvgSymbol, renderSvgUse } from '@/lib/art';
import type { Drawing } from '@/lib/art';
import { trustMarkup } from '../html';
import type { Html } from '../html';

/**
 * Shows `svgContent` as an image `width` CSS pixels wide. The engine lays an image out once, but
 * lays out every copy of an inline SVG, which slows a long list.
 */
export function renderSvgImage(
  { key, width, height }: Pick<Drawing, 'key' | 'width' | 'height'>,
  svgContent: Html,
): Html {
  const className = `image-${key.replace(/[^\w-]/g, '_')}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${svgContent.markup}</svg>`;
  const rule = `.${className}{content:url("data:image/svg+xml,${encodeURIComponent(svg)}")}`;
  return trustMarkup(`<i class="image ${className}"></i>`, [`<style>${rule}</style>`]);
}

export const renderDrawing = memoize((drawing: Drawing): Html =>
  renderSvgImage(drawing, trustMarkup(`${renderSvgSymbol(drawing)}<use href="#${drawing.key}"/>`)),
);

/** Line-art as a child of a larger SVG. Its paths are in the document once. */
export const renderNestedDrawing = memoize((drawing: Drawing): Html =>
  trustMarkup(renderSvgUse(drawing, drawing.width), [renderSvgSymbol(drawing)]),
);
