import type { Page } from '@playwright/test';
import {
  fillFields,
  findButton,
  findCard,
  findHeading,
  findOverlay,
  findScreen,
  pressButton,
  pressOption,
  pressTab,
  setDevOptions,
} from '../support/app';
import { fillHeatshrink } from '../support/cableEditor';
import {
  expectFirstLabels,
  findCableRow,
  findPartsLine,
  openSampleCables,
  pressCablesMenuItem,
} from '../support/cableList';
import {
  answerQuestions,
  chooseSchedule,
  expectReviewFigures,
  findQuestion,
  findSkippedRow,
  openImport,
  pasteRows,
  reviewMixedUnits,
  saveScheduleText,
  showNextQuestion,
} from '../support/schedule';
import { expect, test } from '../support/test';

const expectListTotal = (page: Page, total: string) =>
  expect(findScreen(page).getByPlaceholder(`Search ${total}`)).toBeVisible();

async function pickEnd(page: Page, title: string, connectorName: string, gender?: string) {
  await pressButton(await showNextQuestion(page, title), 'Choose an end');
  await findOverlay(page).getByRole('searchbox').fill(connectorName);
  await findCard(findOverlay(page), connectorName).first().click();
  if (gender) await pressOption(findOverlay(page), gender);
  await pressButton(page, 'Done');
}

test('church.csv imports with no question, and Undo takes it out', async ({ page }) => {
  await openImport(page);
  await chooseSchedule(page, 'church.csv');
  await expectReviewFigures(page, { Rows: 25, Cables: 114, 'Total length': '5,942 ft' });
  await findButton(page, 'Import 114 cables').dblclick();
  await expectListTotal(page, '114 cables · 5,942 ft');
  await pressTab(page, 'Totals');
  await expect(findPartsLine(page, 'Ferrules', '22 AWG / 0.34 mm²')).toContainText('72');
  await pressButton(page, 'Undo');
  await expect(findHeading(page, 'No cables yet')).toBeVisible();
});

test('european.csv gives 9 cables and 56 m, without its total', async ({ page }) => {
  await openImport(page, 'm');
  await chooseSchedule(page, 'european.csv');
  await answerQuestions(page, {
    '“mic”': /^Star quad/,
    '“1/4" TRS”': '1/4 in TRS male',
  });
  await pressButton(page, 'Review cables');
  await expect(findSkippedRow(page, 8)).toContainText('A total, not a cable.');
  await pressButton(page, 'Import 9 cables');
  await expectListTotal(page, '9 cables · 56 m');
  await expectFirstLabels(page, ['Bühne-1', 'Bühne-2', 'Netz-1']);
});

test('no-lengths.csv gives 5 estimated cables once its questions are answered', async ({
  page,
}) => {
  await openImport(page);
  await chooseSchedule(page, 'no-lengths.csv');
  await pressButton(page, 'Next');
  await fillFields(page, { 'Length each': '25' });
  await pressButton(page, 'Choose a cable');
  await findOverlay(page).getByRole('searchbox').fill('1694A');
  await pressOption(findOverlay(page), /^Belden 1694A/);
  await answerQuestions(page, {
    '“BNC”': 'BNC 75 Ω male',
    '“RCA”': 'RCA male',
    '“6.3 balanced”': '1/4 in TRS male',
  });
  await pickEnd(page, '“Phoenix”', 'Euroblock 3.81, 3-pole', 'Plug');
  await pickEnd(page, '“?”', 'Unterminated');
  await pressButton(page, 'Review cables');
  await expect(findSkippedRow(page, 4)).toContainText(/103.*Empty/);
  await pressButton(page, 'Import 5 cables');
  await expectListTotal(page, '5 cables · 125 ft');
  await expect(findCableRow(page, '101')).toContainText(/Camera 1 to Router.*Estimated/);
});

test('mixed-units.tsv gives 35.5 ft, and =A3 stays text through a saved file', async ({ page }) => {
  await openImport(page);
  await reviewMixedUnits(page);
  await expect(findSkippedRow(page, 6)).toContainText(/A4.*Quantity is “0”/);
  await expect(findSkippedRow(page, 7)).toContainText(/A5.*Length is “about ten”/);
  await pressButton(page, 'Import 5 cables');
  await expectListTotal(page, '5 cables · 35.5 ft');

  const text = await saveScheduleText(page);
  expect(text).toContain("\r\n'=A3,");
  await pressCablesMenuItem(page, 'Import');
  await chooseSchedule(page, 'saved.csv', text);
  await expect(findScreen(page)).toContainText('4 labels are already in the list');
  await pressButton(page, 'Import 5 cables');
  await pressButton(page, 'Add as new cables');
  await expectListTotal(page, '10 cables · 71 ft');
});

test('a list that was saved and edited updates its own cables', async ({ page }) => {
  await openSampleCables(page);
  const text = await saveScheduleText(page);
  await pressCablesMenuItem(page, 'Import');
  await chooseSchedule(page, 'edited.csv', text.replace(',8,60,', ',8,65,'));
  await pressButton(page, 'Import 114 cables');
  await pressButton(page, 'Update them');
  await expectListTotal(page, '114 cables · 5,982 ft');
});

test('pasted rows with no headings take their columns and unit from the user', async ({ page }) => {
  await openImport(page);
  await pasteRows(page, [['A1', 'Belden 9451', '3', '18', 'XLR', 'XLR', 'red']]);
  await pressButton(page, 'Read rows');
  for (const [column, field] of Object.entries({ C: 'Quantity', D: 'Length', G: 'Heatshrink A' })) {
    await findCard(page, `Column ${column}`).click();
    await pressOption(findOverlay(page), field);
  }
  await pressButton(page, 'Next');
  await answerQuestions(page, { '“18”': 'in', '“XLR”': 'XLR 3 female' });
  await findQuestion(page, '“XLR”').getByRole('switch').check();
  await pressOption(page.getByRole('radiogroup', { name: 'End B' }), 'XLR 3 male');
  await pressButton(await showNextQuestion(page, '“red”'), 'Set size, colour and cut');
  await fillHeatshrink(page, { size: '3/16', length: '1', colour: 'Red' });
  await pressButton(page, 'Done');
  await expect(findQuestion(page, '“red”')).toContainText('3/16 in red, cut 1 in');
  await pressButton(page, 'Review cables');
  await expect(findScreen(page)).toContainText(/A1.*3 × 1.5 ft.*XLR 3 female.*XLR 3 male/);
});

test('a refused file says why, and another can be chosen', async ({ page }) => {
  await openImport(page);
  await chooseSchedule(page, 'latin.csv', Buffer.from('Label,Cable\nBühne,Cat6', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('“CSV UTF-8”');
  await chooseSchedule(page, 'church.csv');
  await expectReviewFigures(page, { Cables: 114 });
});

test('with storage full the import keeps its answers, and works once there is room', async ({
  page,
}) => {
  await openImport(page);
  await reviewMixedUnits(page);
  await setDevOptions(page, { isStorageFull: true });
  await pressButton(page, 'Import 5 cables');
  await expect(page.getByText('Storage is full.')).toBeVisible();
  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, 'Import 5 cables');
  await expectListTotal(page, '5 cables · 35.5 ft');
});

test('closing an answered import asks first', async ({ page }) => {
  await openImport(page);
  await reviewMixedUnits(page);
  await pressButton(page, 'Close');
  await pressButton(findOverlay(page), 'Leave');
  await expect(findHeading(page, 'No cables yet')).toBeVisible();
});
