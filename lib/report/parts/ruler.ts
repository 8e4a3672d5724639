import { range } from 'es-toolkit';
import { getPageLayout, getPrintableWidth, POINTS_PER_INCH } from '@/lib/pdf/pageLayout';
import type { Paper } from '@/lib/settings/settings';
import { html } from '../html';
import type { Html } from '../html';

const INCH_COUNT = 6;
const TICKS_PER_INCH = 16;

// In points.
const HEIGHT = 76;
const FRAME_TOP = 14;
const SCALE_LEFT = 14;
const SCALE_TOP = 39;

/** Whole inches have the longest ticks, then halves, quarters, eighths and sixteenths. */
function getTickLength(tickIndex: number): number {
  const rank = [2, 4, 8, 16].filter((interval) => tickIndex % interval === 0).length;
  return 4 + rank * 3;
}

const TICK_PATH = range(INCH_COUNT * TICKS_PER_INCH + 1)
  .map((index) => {
    const x = SCALE_LEFT + (index * POINTS_PER_INCH) / TICKS_PER_INCH;
    return `M${x} ${SCALE_TOP}v${getTickLength(index)}`;
  })
  .join('');

/**
 * WebKit prints CSS inches 6.7% too long. This SVG instead fills the printable width, and its
 * viewBox is that width in points, so one unit is one point on both engines. That holds only while
 * no ancestor has a side margin, padding or border.
 */
export function renderRuler(paper: Paper): Html {
  const width = getPrintableWidth(getPageLayout(paper));
  const numerals = range(INCH_COUNT + 1).map(
    (inch) => html`<text x="${SCALE_LEFT + inch * POINTS_PER_INCH}" y="66">${inch}</text>`,
  );
  return html`<div class="keep-together">
    <svg class="ruler" viewBox="0 0 ${width} ${HEIGHT}">
      <g fill="none" stroke-width="0.6">
        <rect
          x="0.5"
          y="${FRAME_TOP}"
          width="${width - 1}"
          height="${HEIGHT - FRAME_TOP - 1}"
          rx="4.5"
          stroke="#999"
        />
        <path d="M${SCALE_LEFT} ${SCALE_TOP}h${INCH_COUNT * POINTS_PER_INCH}" stroke="#111" />
        <path d="${TICK_PATH}" stroke="#111" />
      </g>
      <text x="10" y="30">
        <tspan font-weight="700">Heatshrink ruler, inches.</tspan>
        Print at 100%, with “fit to page” off.
      </text>
      <g text-anchor="middle">${numerals}</g>
    </svg>
  </div>`;
}
