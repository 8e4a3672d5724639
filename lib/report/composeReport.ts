import { flattenBlocks, keepWithNext } from './blocks';
import { getReportTitle } from './exportSettings';
import { FIRST_PAGE_CSS, renderReportHeader } from './firstPage';
import { html } from './html';
import type { Html } from './html';
import { REPORT_CSS } from './reportCss';
import type { ReportContext, ReportOptions } from './section';
import { describeSectionCount, REPORT_SECTIONS } from './sectionRegistry';
import type { SectionKey } from './sectionRegistry';
import { SECTION_RENDERERS } from './sections';

const MAX_SECTIONS_WITHOUT_COVER = 3;

export function hasCover({ sectionKeys }: ReportOptions): boolean {
  return sectionKeys.length > MAX_SECTIONS_WITHOUT_COVER;
}

export function collectCss({ sectionKeys }: ReportOptions): string {
  const sectionCss = sectionKeys.map((key) => SECTION_RENDERERS[key].css ?? '');
  return [REPORT_CSS, FIRST_PAGE_CSS, ...sectionCss].join('');
}

export function composeSection(key: SectionKey, context: ReportContext): Html[] {
  const title = html`<div class="title">
    <h2>${REPORT_SECTIONS[key].title}</h2>
    <span class="muted">${describeSectionCount(key, context.data)}</span>
  </div>`;
  return flattenBlocks([keepWithNext(title), SECTION_RENDERERS[key].render(context)]);
}

/** A report without a cover: the first section starts under the report header. */
export function composeShortReport(context: ReportContext, logoUri: string | null): Html[] {
  const { sectionKeys } = context.options;
  const sections = sectionKeys.map((key, index) => {
    if (index > 0) {
      const [firstBlock, ...otherBlocks] = composeSection(key, context);
      return [firstBlock && html`<div class="new-page">${firstBlock}</div>`, otherBlocks];
    }
    const isNamedByHeader = REPORT_SECTIONS[key].title === getReportTitle(sectionKeys);
    return isNamedByHeader ? SECTION_RENDERERS[key].render(context) : composeSection(key, context);
  });
  return flattenBlocks([renderReportHeader(context, logoUri), sections]);
}
