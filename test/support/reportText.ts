import { unescape } from 'es-toolkit';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { createCatalog } from '@/lib/catalog/catalog';
import { composeSection } from '@/lib/report/composeReport';
import { html } from '@/lib/report/html';

const catalog = createCatalog(BUILT_IN_CATALOG);

export function createReportContext(data, options) {
  return {
    data,
    catalog,
    options: { paper: 'letter', issuedAt: new Date(2027, 0, 7, 14, 5), ...options },
  };
}

/** Returns the visible text of `markup`, with one space in place of each tag. */
export function extractText(markup: string) {
  const text = markup.replace(/<style>[^]*?<\/style>|<[^>]*>/g, ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

export function renderSectionText(key, data, options = {}) {
  const context = createReportContext(data, { sectionKeys: [key], ...options });
  return extractText(html`${composeSection(key, context)}`.markup);
}
