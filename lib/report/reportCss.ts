export const FONT_FAMILY = 'Inter, -apple-system, Roboto, "Segoe UI", Arial, sans-serif';

/**
 * The style that every section shares. It uses no colour, so that it reads in black and white.
 * `main` clips, because any overflow makes both engines shrink the page, and the ruler with it.
 * Thick rules are 1.75pt, because WebKit would round a zoomed 2px border down to 1px.
 */
export const REPORT_CSS = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 12px/16px ${FONT_FAMILY}; color: #111; font-variant-ligatures: none; text-rendering: geometricPrecision; }
main { overflow-x: clip; overflow-wrap: anywhere; white-space: pre-line; }
.new-page { break-before: page; }
svg, img, .image { display: block; max-width: 100%; }
b { font-weight: 700; }
small { display: block; font-size: 11px; line-height: 15px; color: #555; }
.definitions { position: absolute; width: 0; height: 0; }
.keep-together { break-inside: avoid; }
.muted { color: #555; }
.mono { font-family: "JetBrains Mono", Menlo, "Roboto Mono", Consolas, "DejaVu Sans Mono", monospace; font-weight: 700; }

h1 { font-size: 24px; line-height: 30px; }
h2 { font-size: 20px; line-height: 26px; }
h3 { font-size: 14px; line-height: 18px; }
h4 { padding-top: 8px; font-size: 12px; }
.title, .heading, .summary-row { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.title > span, .heading > span, .summary-row > span + span { flex: none; max-width: 50%; text-align: right; }
.title { margin-bottom: 10px; padding-bottom: 8px; border-bottom: 1.75pt solid; }
* + .keep-together > .title { padding-top: 16px; }
.heading { padding: 16px 0 4px; }
.paragraph { padding: 3px 0; orphans: 2; widows: 2; }

.row { padding: 5px 0; border-bottom: 1px solid #bbb; white-space: nowrap; break-inside: avoid; }
.row > * { display: inline-block; padding: 0 6px; vertical-align: top; white-space: pre-line; }
.row.head { padding-bottom: 4px; border-color: #111; font-size: 10px; line-height: 14px; font-weight: 700; text-transform: uppercase; }
.row.head > * { vertical-align: bottom; }
.row.continued { padding-bottom: 2px; border: 0; }
.row-note { padding: 0 6px 5px; border-bottom: 1px solid #bbb; font-size: 11px; line-height: 15px; color: #333; }
.summary-row { padding: 5px 6px; border-bottom: 1px solid #bbb; background: #eee; font-weight: 700; break-inside: avoid; }
.summary-row.total { padding: 7px 6px; background: none; }

.statistics { display: flex; gap: 8px; padding: 4px 0 8px; break-inside: avoid; }
.statistics > div, .card { flex: 1; min-width: 0; margin-right: 1px; padding: 8px 12px; border: 1px solid #999; border-radius: 6px; }
.statistics b { display: block; font-size: 20px; line-height: 26px; }
.notice { padding: 4px 0; break-inside: avoid; }
.notice > p { padding: 7px 12px; border: 1px solid #999; border-left: 4px solid #111; border-radius: 3px; }
.notice.urgent > p { border: 1.75pt solid #111; border-left-width: 10px; background: #eee; }
.tick-box { display: flex; gap: 3px; font-size: 9px; line-height: 14px; white-space: nowrap; }
.tick-box i { flex: none; width: 14px; height: 14px; border: 1px solid #111; }
.tick-box svg { fill: none; stroke: #111; stroke-width: 2; }

.ruler { width: 100%; font-size: 9px; fill: #111; }

.photo-row { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 12px; padding: 8px 0 4px; break-inside: avoid; }
.photo { position: relative; aspect-ratio: 3 / 2; }
.photo > * { position: absolute; width: 100%; height: 100%; object-fit: contain; object-position: left bottom; }
.photo > span { display: flex; align-items: center; justify-content: center; border: 1px dashed #999; color: #555; }
figcaption { padding-top: 4px; font-size: 11px; line-height: 15px; }
`;
