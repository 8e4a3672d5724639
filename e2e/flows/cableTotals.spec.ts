import { fillFields, findField, pressTab, reloadApp } from '../support/app';
import { findPartsLine, openSampleCables } from '../support/cableList';
import { expect, test } from '../support/test';

/** By section, then by line: the texts that the line must show. */
const CHURCH_TOTALS = {
  'Cable to cut': {
    'Line · Belden 9451': ['2,298 ft', '2,250 ft', '48 ft'],
    'Category · Cat6': ['1,630 ft', '1,090 ft', '540 ft'],
    'Speaker · 12/2': ['640 ft'],
    'Video coax · Belden 1694A': ['540 ft'],
    'Microphone · Canare L-4E6S': ['400 ft'],
    'Speaker · 16/2 plenum': ['300 ft'],
    'RF coax · RG-8X': ['80 ft'],
  },
  Connectors: {
    'XLR 3 male': ['40'],
    'XLR 3 female': ['22'],
    'XLR 3 male panel': ['6'],
    'XLR 3 female panel': ['24'],
    'RJ45 keystone': ['13'],
    'RJ45 plug': ['3'],
    'etherCON panel': ['10'],
    'Euroblock 3.81, 3-pole': ['24'],
    'Euroblock 7.62, 2-pole': ['8'],
    'speakON NL4': ['8'],
    'BNC 75 Ω male': ['6', 'For Belden 1694A'],
    'BNC 50 Ω male': ['4', 'For RG-8X'],
  },
  Ferrules: { '22 AWG / 0.34 mm²': ['72'], '16 AWG / 1.5 mm²': ['2'], '12 AWG / 4 mm²': ['16'] },
  Heatshrink: {
    '3/16 in black': ['84 × 3/4 in', '63 in'],
    '1/2 in green': ['8 × 2 in', '16 in'],
    '3/8 in red': ['16 × 1 in', '16 in'],
    '3/8 in clear': ['16 × 1½ in', '24 in'],
  },
  'Bought ready-made': { 'Category · Cat6 patch': ['54 ft'] },
};

test.beforeEach(({ page }) => openSampleCables(page, 'Totals'));

test('Totals shows every figure of the church job', async ({ page }) => {
  for (const name of ['Rows: 25', 'Cables: 114', 'Total length: 5,942 ft'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  for (const [sectionTitle, lines] of Object.entries(CHURCH_TOTALS)) {
    for (const [name, texts] of Object.entries(lines)) {
      const lineText = await findPartsLine(page, sectionTitle, name).innerText();
      expect(lineText.split('\n')).toEqual(expect.arrayContaining(texts));
    }
  }
});

test('the spare percentage and the reel length survive a restart', async ({ page }) => {
  await fillFields(page, { Spare: '10', 'Reel length': '1000' });
  await reloadApp(page);
  await pressTab(page, 'Totals');
  await expect(findField(page, 'Spare')).toHaveValue('10');
  await expect(findPartsLine(page, 'Connectors', 'XLR 3 male')).toContainText('44 with spare');
  await expect(findPartsLine(page, 'Cable to cut', 'Line · Belden 9451')).toContainText(
    '30 pieces · 3 reels',
  );
});

test('an ambiguous reel length is refused, and counts no reels', async ({ page }) => {
  const cableLines = page.getByRole('list', { name: 'Cable to cut' });
  await fillFields(page, { 'Reel length': '500' });
  await expect(cableLines).toContainText('reel');
  await fillFields(page, { 'Reel length': '1,000' });
  await expect(page.getByText('1,000 can be read two ways')).toBeVisible();
  await expect(cableLines).not.toContainText('reel');
});
