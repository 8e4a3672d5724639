export { mirrorDrawing } from './drawing';
export type { ArtView, Drawing } from './drawing';
export { getConnectorDrawing, getEndDrawing } from './endDrawing';
export type { DrawableEnd } from './endDrawing';
export { renderSvgSymbol, renderSvgUse } from './svgMarkup';
