import type { Pdf } from './pdf';
import { expect } from './test';

export const RULER_TITLE = 'Heatshrink ruler, inches.';

const TOLERANCE_POINTS = 0.2;

// In points below the title's baseline: one line crosses every tick, the other only whole inches.
const ALL_TICKS_OFFSET = 11;
const INCH_TICKS_OFFSET = 23.5;

/** Measures the ruler's ticks on the rendered page. */
export async function expectTrueRuler(pdf: Pdf) {
  expect(pdf.text.split(RULER_TITLE)).toHaveLength(2);
  const pageIndex = pdf.pages.findIndex(({ text }) => text.includes(RULER_TITLE));
  const { items, text } = pdf.pages[pageIndex];
  expect(text).toContain('Print at 100%, with “fit to page” off. 0 1 2 3 4 5 6');

  const { y } = items.findLast((item) => item.text.includes('100%'));
  expect(await pdf.scanLine(pageIndex, y + ALL_TICKS_OFFSET)).toHaveLength(6 * 16 + 1);
  const inchTicks = await pdf.scanLine(pageIndex, y + INCH_TICKS_OFFSET);
  expect(inchTicks).toHaveLength(7);
  for (const [inch, x] of inchTicks.entries())
    expect(Math.abs(x - inchTicks[0] - inch * 72)).toBeLessThanOrEqual(inch * TOLERANCE_POINTS);
}
