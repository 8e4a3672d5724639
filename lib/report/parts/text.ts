import { keepWithNext } from '../blocks';
import type { Blocks } from '../blocks';
import { html } from '../html';
import type { Content, Html } from '../html';

/** A heading within a section, with an optional `detail` at the right. */
export function renderHeading(title: Content, detail?: Content): Blocks {
  return keepWithNext(
    html`<div class="heading">
      <h3>${title}</h3>
      <span class="quiet">${detail}</span>
    </div>`,
  );
}

/** Users' free text of any length, with its line breaks. It may continue on the next page. */
export function renderProse(text: string | null | undefined): Html[] {
  const paragraphs = (text ?? '')
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean);
  return paragraphs.map((paragraph) => html`<p class="prose">${paragraph}</p>`);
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

/** A row of large figures, each above its label. */
export function renderFigures(figures: readonly { value: Content; label: string }[]): Html {
  const cards = figures.map(
    ({ value, label }) => html`<div><b>${value}</b><small>${label}</small></div>`,
  );
  return html`<div class="figures">${cards}</div>`;
}

/** One small grey line for each value that is not empty. */
export function renderDetails(...lines: Content[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<small>${line}</small>`);
}
