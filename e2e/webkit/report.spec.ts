// The iOS variant of the report, printed by WebKit.
import { randomUUID } from 'node:crypto';
import { buildSampleJob } from '../../dev/samples/jobs';
import { SAMPLE_HEADER } from '../../dev/samples/reportHeader';
import { printOnNode } from '../../dev/tools/printOnNode';
import { formatLabel } from '../../lib/cables/labels';
import { listFilledSectionKeys } from '../../lib/report/sectionRegistry';
import { LONG_NOTE } from '../support/hostileText';
import { readPdf, removeSpaces } from '../support/pdf';
import { expectTrueRuler } from '../support/ruler';
import { expect, test } from '../support/test';

const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
const FOOTER_ITEM_COUNT = 2;

const church = buildSampleJob('church', randomUUID);

async function printWithWebKit(data, paper, sectionKeys) {
  return readPdf(await printOnNode(data, 'webkit', { ...SAMPLE_HEADER, paper, sectionKeys }));
}

for (const [paper, size] of Object.entries(PAPER_SIZES)) {
  test(`the full report on ${paper} has the right size, no blank page and a true ruler`, async () => {
    const pdf = await printWithWebKit(church, paper, listFilledSectionKeys(church));
    for (const page of pdf.pages) {
      expect(page).toMatchObject(size);
      expect(page.items.length).toBeGreaterThan(FOOTER_ITEM_COUNT);
    }
    await expectTrueRuler(pdf);
  });

  test(`each cable on ${paper} shares a page with the last line of both its ends`, async () => {
    const { pages } = await printWithWebKit(church, paper, ['cables']);
    const labels = church.cableRuns.map(formatLabel);
    const labelCounts = pages.map(
      ({ text }) => labels.filter((label) => text.includes(label)).length,
    );
    const endCounts = pages.map(({ text }) => text.match(/No heatshrink|, cut \S+ in/g).length);
    expect(endCounts).toEqual(labelCounts.map((count) => count * 2));
  });
}

test('a 3,000-letter note prints whole', async () => {
  const [firstRun, ...otherRuns] = church.cableRuns;
  const cableRuns = [{ ...firstRun, note: LONG_NOTE }, ...otherRuns];
  const pdf = await printWithWebKit({ ...church, cableRuns }, 'letter', ['cables']);
  expect(pdf.unbrokenText).toContain(removeSpaces(LONG_NOTE));
});
