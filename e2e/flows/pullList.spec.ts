import {
  findScreen,
  openEmptyProject,
  openSampleProject,
  pressTab,
  reloadApp,
} from '../support/app';
import { addCable, XLR_FEMALE, XLR_MALE } from '../support/cableEditor';
import type { CableInput } from '../support/cableEditor';
import { exportPdf } from '../support/pdf';
import { expectTrueRuler, RULER_TITLE } from '../support/ruler';
import { expect, test } from '../support/test';

const PAPER_SIZES = { Letter: [612, 792], A4: [595, 842] } as const;
const INCH_HEATSHRINK = { size: '3/8', length: '1', unit: 'in', colour: 'Red' } as const;

async function addMicLead(page, overrides: CableInput) {
  await openEmptyProject(page);
  await pressTab(page, 'Cables');
  await addCable(page, { lead: 'Mic lead', length: '10', ...overrides });
}

test('acceptance check 8: inch heatshrink prints a true ruler, even beside an 80-letter label', async ({
  page,
}) => {
  const label = 'W'.repeat(80);
  await addMicLead(page, { label, endA: { heatshrink: INCH_HEATSHRINK } });

  for (const [paper, [width, height]] of Object.entries(PAPER_SIZES)) {
    const pdf = await exportPdf(page, { paper });
    expect(Math.abs(pdf.pages[0].width - width)).toBeLessThan(1);
    expect(Math.abs(pdf.pages[0].height - height)).toBeLessThan(1);
    expect(pdf.unbrokenText).toContain(label);
    await expectTrueRuler(pdf);
  }
});

test('acceptance check 9: heatshrink only in mm prints no ruler', async ({ page }) => {
  await addMicLead(page, {
    endA: { heatshrink: { ...INCH_HEATSHRINK, length: '25', unit: 'mm' } },
  });
  const { text } = await exportPdf(page);
  expect(text).toContain('3/8 in red, cut 25 mm');
  expect(text).not.toContain(RULER_TITLE);
});

test('a label with markup characters prints unchanged', async ({ page }) => {
  const label = 'd&b <L> 1/4"';
  await addMicLead(page, { label });
  expect((await exportPdf(page)).text).toContain(label);
});

test('the church prints every known figure', async ({ page }) => {
  await openSampleProject(page);
  const { text } = await exportPdf(page, { sections: ['Cable pull list', 'Parts list'] });
  const expectedLines = [
    '114 cables 5,942 ft',
    'Belden 9451 2,298 ft Black 12 pieces 48 ft Grey 30 pieces 2,250 ft',
    'Cat6 1,630 ft Blue 10 pieces 1,090 ft Green 3 pieces 540 ft',
    '12/2 640 ft',
    'Belden 1694A 540 ft',
    'Canare L-4E6S 400 ft',
    '16/2 plenum 300 ft',
    'RG-8X 80 ft',
    'Cat6 patch 54 ft',
    'Cable to cut 5,888 ft',
    'Bought ready-made 18 leads',
    'XLR 3 male 40',
    'XLR 3 female 22',
    'XLR 3 male panel 6',
    'XLR 3 female panel 24',
    'RJ45 keystone 13',
    'RJ45 plug 3',
    'etherCON panel 10',
    'Euroblock 3.81, 3-pole 24',
    'Euroblock 7.62, 2-pole 8',
    'speakON NL4 8',
    'BNC 75 Ω male For Belden 1694A 6',
    'BNC 50 Ω male For RG-8X 4',
    '22 AWG / 0.34 mm² 72',
    '16 AWG / 1.5 mm² 2',
    '12 AWG / 4 mm² 16',
    '3/16 in black 84 × 3/4 in 63 in',
    '1/2 in green 8 × 2 in 16 in',
    '3/8 in red 16 × 1 in 16 in',
    '3/8 in clear 16 × 1½ in 24 in',
    'XLR 3 audio PIN SIGNAL 1 Shield',
  ];
  expect(expectedLines.filter((line) => !text.includes(` ${line} `))).toEqual([]);
});

const RCA = { path: ['RCA', 'RCA'], gender: 'Male', text: 'RCA male' };
const RCA_PAIR = { ...RCA, connectorCount: 2, text: '2 × RCA male' };
const MINI_JACK = { path: ['Jack', '3.5 mm TRS'], gender: 'Male', text: '3.5 mm TRS male' };
const JACK = { path: ['Jack', '1/4 in TRS'], gender: 'Male', text: '1/4 in TRS male' };
const DIN = { path: ['Multipin', '5-pin DIN'], gender: 'Male', text: '5-pin DIN male' };
const HDMI = { path: ['Display', 'HDMI'], gender: 'Male', text: 'HDMI male' };
const STEREO_CABLE = ['Line', 'Stereo, unbalanced'];
const HDMI_CABLE = ['Display', 'HDMI passive'];

/** A home audio inventory: quantity, length in feet, cable, end A, end B. */
const REAL_LEADS = [
  [1, '3', STEREO_CABLE, RCA_PAIR, MINI_JACK],
  [1, '4', STEREO_CABLE, RCA_PAIR, MINI_JACK],
  [2, '6', STEREO_CABLE, RCA_PAIR, MINI_JACK],
  [1, '3', STEREO_CABLE, RCA_PAIR, RCA_PAIR],
  [1, '6', STEREO_CABLE, RCA, RCA],
  [1, '6', ['Video coax', 'RG-59'], RCA, RCA],
  [1, '10', STEREO_CABLE, MINI_JACK, JACK],
  [
    1,
    '6',
    ['Microphone', 'Canare L-4E6S'],
    { ...XLR_FEMALE, text: 'XLR 3 female' },
    { ...XLR_MALE, text: 'XLR 3 male' },
  ],
  [1, '6', ['Control and DC', 'MIDI'], DIN, DIN],
  [1, '3', HDMI_CABLE, HDMI, HDMI],
  [1, '3.5', HDMI_CABLE, HDMI, HDMI],
].map(([quantity, length, cable, endA, endB], index) => ({
  label: `Lead ${index + 1}`,
  quantity,
  length,
  cable,
  endA,
  endB,
}));

test('a real list of leads goes from the screens to the printed pull list', async ({ page }) => {
  test.slow();
  await openEmptyProject(page);
  await pressTab(page, 'Cables');
  for (const lead of REAL_LEADS) await addCable(page, lead);
  await reloadApp(page);
  await expect(findScreen(page).getByPlaceholder('12 cables · 62.5 ft')).toBeVisible();

  const { text } = await exportPdf(page, { sections: ['Cable pull list'] });
  expect(text).toContain('12 cables 62.5 ft');
  const rowTexts = text.split(/(?=Lead \d+ )/);
  for (const { label, quantity, length, endA, endB } of REAL_LEADS) {
    const rowText = rowTexts.find((row) => row.startsWith(`${label} `));
    expect(rowText).toContain(`${label} ${quantity} × ${length} ft`);
    expect(rowText).toContain(`${endA.text} No heatshrink ${endB.text} No heatshrink`);
  }
});
