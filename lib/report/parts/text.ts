import { flattenBlocks, keepWithNext } from '../blocks';
import type { Blocks } from '../blocks';
import { html } from '../html';
import type { Content, Html } from '../html';

interface Subsection {
  title: Content;
  /** Printed at the right of the title. */
  detail?: Content;
}

/** A heading, on the same page as the first block of `body`. An empty `body` prints nothing. */
export function renderSubsection({ title, detail }: Subsection, body: Blocks): Html[] {
  const heading = html`<div class="heading">
    <h3>${title}</h3>
    <span class="muted">${detail}</span>
  </div>`;
  return flattenBlocks([keepWithNext(heading), body]);
}

/** Users' free text of any length, with its line breaks. It may continue on the next page. */
export function renderParagraphs(text: string | null | undefined): Html[] {
  const paragraphs = (text ?? '')
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean);
  return paragraphs.map((paragraph) => html`<p class="paragraph">${paragraph}</p>`);
}

interface Notice {
  /** Bold words that lead into the message. */
  lead?: string;
  message: Content;
  isUrgent?: boolean;
}

export function renderNotice({ lead, message, isUrgent }: Notice): Html {
  return html`<div class="notice ${isUrgent && 'urgent'}">
    <p><b>${lead}</b> ${message}</p>
  </div>`;
}

/** A row of large numbers, each above its label. */
export function renderStatistics(statistics: readonly { value: Content; label: string }[]): Html {
  const cards = statistics.map(
    ({ value, label }) => html`<div><b>${value}</b><small>${label}</small></div>`,
  );
  return html`<div class="statistics">${cards}</div>`;
}

/** One small grey line for each value that is not empty. */
export function renderDetails(...lines: Content[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<small>${line}</small>`);
}
