/**
 * The style that every section shares. It uses no colour, so that it reads in black and white.
 * `main` clips, because any overflow makes both engines shrink the page, and the ruler with it.
 */
export const REPORT_CSS = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 12px/16px Inter, -apple-system, Roboto, "Segoe UI", Arial, sans-serif; color: #111; font-variant-ligatures: none; text-rendering: geometricPrecision; }
main { overflow-x: clip; overflow-wrap: anywhere; white-space: pre-line; }
.new-page { break-before: page; }
svg, img { display: block; max-width: 100%; }
b { font-weight: 700; }
small { display: block; font-size: 11px; line-height: 15px; color: #555; }
.definitions { position: absolute; width: 0; height: 0; }
.keep { break-inside: avoid; }
.quiet { color: #555; }
.mono { font-family: "JetBrains Mono", Menlo, "Roboto Mono", Consolas, "DejaVu Sans Mono", monospace; font-weight: 700; }

h1 { font-size: 24px; line-height: 30px; }
h2 { font-size: 20px; line-height: 26px; }
h3 { font-size: 14px; line-height: 18px; }
.title, .heading, .band { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.title > span, .heading > span, .band > span + span { flex: none; max-width: 50%; text-align: right; }
.title { margin-bottom: 10px; padding-bottom: 8px; border-bottom: 2px solid; }
.heading { padding: 16px 0 4px; }
.prose { padding: 3px 0; orphans: 2; widows: 2; }

.row { display: grid; column-gap: 12px; padding: 6px; border-bottom: 1px solid #bbb; break-inside: avoid; }
.row.head { align-items: end; padding-bottom: 4px; border-color: #111; font-size: 10px; line-height: 14px; font-weight: 700; text-transform: uppercase; }
.row.continued { padding-bottom: 2px; border: 0; }
.row-note { padding: 0 6px 6px; border-bottom: 1px solid #bbb; font-size: 11px; line-height: 15px; color: #333; }
.band { padding: 5px 6px; border-bottom: 1px solid #bbb; background: #eee; font-weight: 700; break-inside: avoid; }
.band.total { padding: 7px 6px; background: none; }

.figures { display: flex; gap: 8px; padding: 4px 0 8px; break-inside: avoid; }
.figures > div, .card { flex: 1; min-width: 0; margin-right: 1px; padding: 8px 12px; border: 1px solid #999; border-radius: 6px; }
.figures b { display: block; font-size: 20px; line-height: 26px; }
.notice { padding: 4px 0; break-inside: avoid; }
.notice > p { padding: 7px 12px; border: 1px solid #999; border-left: 4px solid #111; border-radius: 3px; }
.notice.urgent > p { border: 2px solid #111; border-left-width: 10px; background: #eee; }
.ticks { display: flex; gap: 6px; }
.ticks > span { min-width: 14px; font-size: 8px; line-height: 12px; color: #555; text-align: center; white-space: nowrap; }
.ticks i { display: block; width: 14px; height: 14px; margin: auto; border: 1px solid #111; }
.ticks svg { fill: none; stroke: #111; stroke-width: 2; }

.ruler { width: 100%; font-size: 9px; fill: #111; }

.photo-row { display: grid; gap: 12px; padding: 6px 0; break-inside: avoid; }
.photo { position: relative; aspect-ratio: 3 / 2; background: #f3f3f3; }
.photo > * { position: absolute; width: 100%; height: 100%; object-fit: contain; }
.photo > span { display: flex; align-items: center; justify-content: center; border: 1px dashed #999; color: #555; }
figcaption { padding-top: 4px; font-size: 11px; line-height: 15px; }
`;
