import {
  fillFields,
  findButton,
  findOption,
  findOverlay,
  pressButton,
  pressOption,
} from '../support/app';
import { chooseColour, fillCable, findPickerField, openNewCable } from '../support/cableEditor';
import { expect, test } from '../support/test';

const findEndImage = (page, name) => page.getByRole('img', { name });
const openEndPicker = (page) => findPickerField(page, 'End A').click();
const searchPicker = (page, query) => findOverlay(page).getByRole('searchbox').fill(query);

test.beforeEach(({ page }) => openNewCable(page));

test('XLR 3 male is chosen in three taps', async ({ page }) => {
  await openEndPicker(page);
  await pressButton(page, 'XLR');
  await pressButton(page, 'XLR 3');
  await pressOption(page, 'Male');
  await pressButton(page, 'Done');
  await expect(findEndImage(page, 'End A: XLR 3 male')).toBeVisible();
});

test('a trade name finds a connector, and its only gender needs no tap', async ({ page }) => {
  await openEndPicker(page);
  await searchPicker(page, 'kettle');
  await pressButton(page, 'IEC C13');
  await expect(findOption(page, 'IEC C13')).toBeChecked();
  await pressButton(page, 'Done');
  await expect(findEndImage(page, 'End A: IEC C13')).toBeVisible();
});

test('the breadcrumb leads back from a Euroblock to its pitches', async ({ page }) => {
  await openEndPicker(page);
  for (const name of ['Euroblock', '3.81 mm', 'Euroblock 3.81, 3-pole'])
    await pressButton(page, name);
  await pressButton(page.getByRole('navigation', { name: 'Breadcrumb' }), 'Euroblock');
  await expect(findButton(page, '5.08 mm')).toBeVisible();
});

test('a search for "bootlace" leads to ferrules', async ({ page }) => {
  await openEndPicker(page);
  await searchPicker(page, 'bootlace');
  await pressButton(page, 'Ferrules');
  await expect(findOption(page, 'Ferrule')).toBeChecked();
});

test('"Show all" reveals the rest of a long list of matches', async ({ page }) => {
  await openEndPicker(page);
  await searchPicker(page, 'phoenix');
  await pressButton(page, /^Show all/);
  await expect(findButton(page, 'Euroblock 7.62, 8-pole')).toBeVisible();
});

test('each heatshrink is drawn in its colour on its own end', async ({ page }) => {
  const withHeatshrink = (colour) => ({ heatshrink: { size: '3/8', length: '1', colour } });
  await fillCable(page, {
    lead: 'Mic lead',
    endA: withHeatshrink('Red'),
    endB: withHeatshrink('Blue'),
  });
  await expect(findEndImage(page, 'End A').locator('[fill="#DC2626"]')).toBeVisible();
  await expect(findEndImage(page, 'End B').locator('[fill="#2563EB"]')).toBeVisible();
});

test('a collar takes the user’s own words, and can be cleared', async ({ page }) => {
  await findPickerField(page, 'Collar').click();
  await fillFields(page, { 'Or in your own words': ' Red and white ' });
  await pressButton(page, 'Use “Red and white”');
  await expect(findPickerField(page, 'Collar')).toContainText('Red and white');
  await chooseColour(page, 'Collar', 'None');
  await expect(findPickerField(page, 'Collar')).toContainText('None');
});

test('closing the collar picker asks before it drops typed words', async ({ page }) => {
  await findPickerField(page, 'Collar').click();
  await fillFields(page, { 'Or in your own words': 'Numbered ring' });
  await pressButton(findOverlay(page), 'Close');
  await pressButton(page, 'Keep editing');
  await expect(findButton(page, 'Use “Numbered ring”')).toBeVisible();
});
