// Drawings as SVG markup for HTML. A document defines each symbol once and uses it in every row.
import { round } from 'es-toolkit';
import type { Drawing, InkPath } from './drawing';

function renderInkPath({ data, strokeWidth, dashArray, isFilled }: InkPath): string {
  const fill = isFilled ? ' fill="currentColor"' : '';
  const dashes = dashArray ? ` stroke-dasharray="${dashArray}"` : '';
  return `<path d="${data}" stroke-width="${strokeWidth}"${fill}${dashes}/>`;
}

export function renderSvgSymbol({ key, width, height, inkPaths }: Drawing): string {
  return `<symbol id="${key}" viewBox="0 0 ${width} ${height}"><g fill="none" stroke="currentColor" stroke-linecap="round" stroke-linejoin="round">${inkPaths.map(renderInkPath).join('')}</g></symbol>`;
}

export function renderSvgUse({ key, width, height }: Drawing, widthPx: number): string {
  const heightPx = round((widthPx * height) / width, 2);
  return `<svg width="${widthPx}" height="${heightPx}" aria-hidden="true"><use href="#${key}"/></svg>`;
}
