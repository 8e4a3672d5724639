import { html } from '../html';
import type { Content, Html } from '../html';
import { FONT_FAMILY } from '../reportCss';
import { renderSvgImage } from './drawing';

const TICK = html`<svg viewBox="0 0 12 12"><path d="M2 6l3 3 5-6" /></svg>`;

// In CSS pixels.
const BOX_SIZE = 14;
const BOX_PITCH = 20;

export function renderTickBox(isTicked: boolean, label?: Content): Html {
  return html`<span class="tick-box"><i>${isTicked && TICK}</i>${label}</span>`;
}

/** One image of empty boxes, each above its label, for repeating in every row of a long table. */
export function renderEmptyTickBoxes(labels: readonly string[]): Html {
  const boxes = labels.map((label, index) => {
    const centreX = (index + 0.5) * BOX_PITCH;
    const outline = `M${centreX - BOX_SIZE / 2} 4h${BOX_SIZE}v${BOX_SIZE}h-${BOX_SIZE}z`;
    return html`<path d="${outline}" fill="none" stroke="#111" />
      <text x="${centreX}" y="29">${label}</text>`;
  });
  return renderSvgImage(
    { key: labels.join('-'), width: labels.length * BOX_PITCH, height: 32 },
    html`<g font-family="${FONT_FAMILY}" font-size="9" text-anchor="middle">${boxes}</g>`,
  );
}
