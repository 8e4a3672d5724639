import { html } from '../html';
import type { Html } from '../html';

interface TickBox {
  /** Printed under the box, so that a row reads without its table's head. */
  label?: string;
  isTicked?: boolean;
}

const TICK = html`<svg viewBox="0 0 12 12"><path d="M2 6l3 3 5-6" /></svg>`;

export function renderTickBoxes(boxes: readonly TickBox[]): Html {
  const items = boxes.map(
    ({ label, isTicked }) => html`<span><i>${isTicked && TICK}</i>${label}</span>`,
  );
  return html`<div class="ticks">${items}</div>`;
}
