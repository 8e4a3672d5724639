import {
  fillFields,
  findCard,
  findField,
  findHeading,
  findOverlay,
  pressButton,
  pressOption,
  pressRowMenuItem,
  reloadApp,
} from '../support/app';
import { printSection } from '../support/equipment';
import { openEmptySection, openSampleSection } from '../support/sections';
import { expect, test } from '../support/test';

test('an endpoint is added, edited, reloaded, printed, deleted and restored', async ({ page }) => {
  await openEmptySection(page, 'Endpoints');
  await pressButton(page, 'Add endpoint');
  await fillFields(page, { Name: 'Lectern' });
  await pressButton(page, 'Add connector');
  await findOverlay(page).getByLabel('XLR', { exact: true }).click();
  await findOverlay(page).getByLabel('XLR 3 panel', { exact: true }).click();
  await pressOption(findOverlay(page), 'Female');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await findCard(page, '1 × XLR 3 female panel').click();
  await pressButton(page, 'Increase XLR 3 female panel count');
  await fillFields(page, { Location: 'Floor box', 'Other connectors': 'Mains socket' });
  await pressButton(page, 'Save');
  await expect(findHeading(page, 'No room')).toBeVisible();

  await reloadApp(page);
  await expect(findCard(page, 'Lectern')).toContainText('2 × XLR 3 female panel');

  const pdf = await printSection(page, 'Endpoints', 'Endpoints');
  expect(pdf.text).toContain('Lectern Plate Floor box 2 × XLR 3 female panel Mains socket');

  await pressRowMenuItem(page, 'Lectern', 'Delete');
  await expect(findHeading(page, 'No endpoints yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findCard(page, 'Lectern')).toContainText('2 × XLR 3 female panel');
});

test('a duplicate is edited without changing the original', async ({ page }) => {
  await openSampleSection(page, 'Endpoints');
  await page.getByRole('searchbox').fill('Stage left');
  await pressRowMenuItem(page, 'Stage left', 'Duplicate');
  await findCard(page, 'Stage left (copy)').click();
  await pressButton(page, /^Room/);
  await pressOption(findOverlay(page), 'Lobby');
  await pressButton(page, 'Remove XLR 3 female panel');
  await pressButton(page, 'Save');

  await expect(findHeading(page, 'Lobby')).toBeVisible();
  await expect(findCard(page, 'Stage left (copy)')).toHaveText(/piano2 × XLR 3 male panel/);
  await expect(findCard(page, '8 × XLR 3 female panel')).toHaveCount(1);
});

test('a draft keeps the connectors across a restart', async ({ page }) => {
  await openSampleSection(page, 'Endpoints');
  await findCard(page, 'Stage left').click();
  await pressButton(page, 'Remove XLR 3 female panel');
  await expect(findField(page, /count$/)).toHaveCount(2);

  await reloadApp(page);
  await pressButton(page, 'Restore draft');
  await expect(findField(page, /count$/)).toHaveCount(2);
  await expect(findField(page, 'XLR 3 male panel count')).toHaveValue('2');
});
