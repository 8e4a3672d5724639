import type { PageLayout, PrintEngine } from '@/lib/pdf/printer';
import { html, trustMarkup } from './html';
import type { Html } from './html';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

/** WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt. This gives both one type size. */
const WEBKIT_CSS = `main { zoom: ${75 / 80}; }`;

/**
 * Chromium takes its margins only from `@page`, and WebKit only from the printer. Chromium would
 * also lay the report out for a screen first, which nobody sees.
 */
export function buildEngineCss(engine: PrintEngine, { margins }: PageLayout): string {
  if (engine === 'webkit') return WEBKIT_CSS;
  const { top, right, bottom, left } = margins;
  return `
@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }
@media screen { body { display: none; } }
`;
}

export function renderDocument(blocks: readonly Html[], css: string): string {
  const body = html`<main>${blocks}</main>`;
  const style = trustMarkup(`<style>${css}</style>`);
  const definitions = trustMarkup([...new Set(body.definitions)].join(''));
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        ${style}
      </head>
      <body>
        <svg class="definitions">${definitions}</svg>${body}
      </body>
    </html>`.markup;
}
