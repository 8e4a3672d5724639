import type { Row } from '@/lib/db/tables';
import { formatDate } from '@/lib/text/dates';
import { joinDetails } from '@/lib/text/phrases';
import type { Blocks } from './blocks';
import { getReportTitle } from './exportSettings';
import { html } from './html';
import type { Content } from './html';
import { renderSubsection, renderParagraphs } from './parts/text';
import type { ReportContext, ReportOptions } from './section';
import { describeSectionCount, REPORT_SECTIONS } from './sectionRegistry';

export const FIRST_PAGE_CSS = `
.report-header { display: flex; justify-content: space-between; align-items: center; gap: 24px; margin-bottom: 10px; padding-bottom: 10px; border-bottom: 1.75pt solid; }
.branding { display: flex; flex: none; align-items: center; gap: 10px; max-width: 45%; font-size: 11px; line-height: 14px; text-align: right; }
.branding img { flex: none; max-width: 150px; max-height: 48px; }
.contacts { display: flex; gap: 10px; padding: 4px 0 10px; break-inside: avoid; }
.cover .branding { flex-direction: row-reverse; justify-content: space-between; max-width: none; font-size: 12px; line-height: 16px; }
.cover .branding img { max-width: 240px; max-height: 72px; }
.cover .report-header { display: block; margin: 0; padding: 64px 0 16px; }
.cover h1 { font-size: 36px; line-height: 44px; }
.cover h2 { font-size: 16px; font-weight: 400; color: #555; }
.metadata { display: flex; gap: 32px; padding: 12px 0 24px; font-size: 13px; break-inside: avoid; }
.metadata > div { min-width: 80px; }
.contents { display: grid; grid-template-columns: 28px 1fr auto 64px; padding: 7px 0; border-bottom: 1px solid #bbb; break-inside: avoid; }
.contents > :last-child { text-align: right; }
`;

function renderBranding({ branding }: ReportOptions, logoUri: string | null): Content {
  if (!branding?.text && !logoUri) return null;
  const logo = logoUri && html`<img src="${logoUri}" />`;
  return html`<div class="branding">
    <p>${branding?.text}</p>
    ${logo}
  </div>`;
}

function renderContactCard(role: string, contact: Row<'contactPresets'> | undefined): Content {
  if (!contact) return null;
  return html`<div class="card">
    <small>${role}</small>
    <p><b>${contact.name}</b>${contact.company && ` · ${contact.company}`}</p>
    <p>${joinDetails(contact.phone, contact.email)}</p>
  </div>`;
}

function renderContacts({ to, from }: ReportOptions): Blocks {
  const cards = [renderContactCard('To', to), renderContactCard('From', from)];
  return cards.some(Boolean) && html`<div class="contacts">${cards}</div>`;
}

function renderNotes({ notes }: ReportOptions): Blocks {
  return renderSubsection({ title: 'Notes' }, renderParagraphs(notes));
}

/** The top of a short report, whose first section follows on the same page. */
export function renderReportHeader(
  { data, options }: ReportContext,
  logoUri: string | null,
): Blocks {
  const { name, jobNo, client, site } = data.project;
  const { sectionKeys } = options;
  const subtitle = joinDetails(getReportTitle(sectionKeys), jobNo && `Job ${jobNo}`, client, site);
  const contents = joinDetails(...sectionKeys.map((key) => REPORT_SECTIONS[key].title));
  return [
    html`<div class="report-header">
      <div>
        <h1>${name}</h1>
        <p>${subtitle}</p>
      </div>
      ${renderBranding(options, logoUri)}
    </div>`,
    renderContacts(options),
    sectionKeys.length > 1 && html`<p><b>Contents:</b> ${contents}</p>`,
    renderNotes(options),
  ];
}

/** The first page of a long report. `pageNumbers` holds the page on which each section starts. */
export function renderCover(
  { data, options }: ReportContext,
  logoUri: string | null,
  pageNumbers: readonly number[],
): Blocks {
  const { name, jobNo, client, site } = data.project;
  const metadata = Object.entries({
    Client: client,
    Site: site,
    Job: jobNo,
    Issued: formatDate(options.issuedAt),
  }).map(([label, value]) => value && html`<div><small>${label}</small><b>${value}</b></div>`);
  return [
    html`<div class="cover">
      ${renderBranding(options, logoUri)}
      <div class="report-header">
        <h2>${getReportTitle(options.sectionKeys)}</h2>
        <h1>${name}</h1>
      </div>
      <div class="metadata">${metadata}</div>
    </div>`,
    renderContacts(options),
    renderNotes(options),
    renderSubsection(
      { title: 'Contents', detail: 'Page' },
      options.sectionKeys.map(
        (key, index) =>
          html`<div class="contents">
            <span class="muted">${index + 1}</span>
            <b>${REPORT_SECTIONS[key].title}</b>
            <span class="muted">${describeSectionCount(key, data)}</span>
            <b>${pageNumbers[index]}</b>
          </div>`,
      ),
    ),
  ];
}
