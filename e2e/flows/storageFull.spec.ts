// The saves that have no form. formDrills.spec.ts has the forms, and photos.spec.ts the camera.
import type { Page } from '@playwright/test';
import {
  CHURCH,
  fillFields,
  findCard,
  findField,
  findOption,
  openApp,
  pressButton,
  pressRowMenuItem,
  reloadApp,
  setDevOptions,
} from '../support/app';
import { findBenchStep, openSampleCables, searchCables } from '../support/cableList';
import { findItem, openSampleDevice } from '../support/fat';
import { createJpeg, findPhotoTiles, listStoredFileNames, supplyImages } from '../support/photos';
import { openEmptySection, reloadSection } from '../support/sections';
import { findQuestion, openArea, openEmptySurvey, typeAnswer, typeNote } from '../support/survey';
import { expect, test } from '../support/test';

const ROUTE_QUESTION = 'Which way will most cables run';

/** Runs `save` with storage full, expects the message, then frees the storage. */
async function failSave(page: Page, save: () => Promise<unknown>) {
  await setDevOptions(page, { isStorageFull: true });
  await save();
  await expect(page.getByText('Storage is full')).toBeVisible();
  await setDevOptions(page, { isStorageFull: false });
}

test('with storage full the app starts, and a project can be deleted', async ({ page }) => {
  await openApp(page, 'seed=sample&storage=full');
  await pressRowMenuItem(page, CHURCH, 'Delete');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Project deleted')).toBeVisible();
  await expect(findCard(page, CHURCH)).toBeHidden();
});

test('a survey tap that fails is not shown as answered, and works again', async ({ page }) => {
  await openEmptySurvey(page);
  await openArea(page, 'Room 1', 'Access');
  const option = findOption(findQuestion(page, ROUTE_QUESTION), 'Unknown');
  await failSave(page, () => option.click());
  await expect(option).not.toBeChecked();

  await option.click();
  await reloadApp(page);

  await expect(option).toBeChecked();
});

test('a typed survey answer that fails is kept for Retry', async ({ page }) => {
  await openEmptySurvey(page);
  await openArea(page, 'Room 1');
  await failSave(page, () => typeAnswer(page, 'Room length', '12.5'));

  await pressButton(page, 'Retry');
  await reloadApp(page);

  await expect(findQuestion(page, 'Room length').getByRole('textbox')).toHaveValue('12.5');
});

test('a survey note that fails is kept for Retry', async ({ page }) => {
  await openEmptySurvey(page);
  await openArea(page, 'Room 1', 'Access');
  await failSave(page, () => typeNote(page, ROUTE_QUESTION, 'Tray above the door'));

  await pressButton(page, 'Retry');
  await reloadApp(page);

  await expect(findQuestion(page, ROUTE_QUESTION)).toContainText('Tray above the door');
});

test('a note that fails is kept for Retry', async ({ page }) => {
  await openEmptySection(page, 'Notes');
  await pressButton(page, 'Add note');
  await failSave(page, () => fillFields(page, { Note: 'Use the side door' }));
  await expect(findField(page, 'Note')).toHaveValue('Use the side door');

  await pressButton(page, 'Retry');
  await reloadSection(page, 'Notes');

  await expect(findCard(page, 'Use the side door')).toBeVisible();
});

test('a bench tap that fails is not counted, and works again', async ({ page }) => {
  await openSampleCables(page, 'Bench');
  await searchCables(page, 'DSP');
  const cutStep = findBenchStep(page, 'DSP-01…12', 'Cut');
  await failSave(page, () => cutStep.click());
  await expect(cutStep).toContainText('5 of 12');

  await cutStep.click();

  await expect(cutStep).toContainText('12 of 12');
});

test('a FAT tap that fails is not shown as a result, and works again', async ({ page }) => {
  await openSampleDevice(page, 'Power conditioner');
  const item = findItem(page, 'Polarity is right');
  await failSave(page, () => findOption(item, 'Fail').click());
  await expect(findOption(item, 'Fail')).not.toBeChecked();

  await findOption(item, 'Fail').click();

  await expect(item).toContainText('Failed');
});

test('a library photo that fails leaves no file, and is kept for Retry', async ({ page }) => {
  await openEmptySection(page, 'Photos');
  async function openLibraryThenFillStorage() {
    await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose from library')]);
    await setDevOptions(page, { isStorageFull: true });
  }
  await supplyImages(page, openLibraryThenFillStorage, [createJpeg({ width: 320, height: 240 })]);
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  expect(await listStoredFileNames(page)).toEqual([]);

  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, 'Retry');

  await expect(findPhotoTiles(page)).toHaveCount(1);
});
