import {
  fillFields,
  findButton,
  findCard,
  findField,
  findHeading,
  findScreen,
  openSection,
  pressButton,
  pressRowMenuItem,
  pressTab,
  setDevOptions,
} from '../support/app';
import { exportPdf } from '../support/pdf';
import { openEmptySection, openSampleSection, reloadSection } from '../support/sections';
import { expect, test } from '../support/test';

/** Exports the section, then returns to Notes. */
async function printNotes(page) {
  await pressButton(page, 'Back');
  const pdf = await exportPdf(page, { sections: ['Notes and returns'] });
  await pressTab(page, 'Hub');
  await openSection(page, 'Notes');
  return pdf.text;
}

test('a note is added, edited, reloaded, printed, deleted and restored', async ({ page }) => {
  await openEmptySection(page, 'Notes');
  await pressTab(page, 'Install');
  await pressButton(page, 'Add note');
  await findField(page, 'Note').pressSequentially('Access');
  await pressButton(page, 'Done');
  await findCard(page, 'Access').click();
  await fillFields(page, { Note: 'Access\nUse the side door' });

  await reloadSection(page, 'Notes');
  expect(await printNotes(page)).toContain('Install notes Access Use the side door');

  await pressTab(page, 'Install');
  await pressRowMenuItem(page, 'Access', 'Delete');
  await expect(findHeading(page, 'No install notes yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findCard(page, 'Use the side door')).toBeVisible();
});

test('a note moves to the other tab', async ({ page }) => {
  await openSampleSection(page, 'Notes');
  await pressRowMenuItem(page, 'Room to grow', 'Move to Install');
  await expect(findCard(page, 'Room to grow')).toBeHidden();
  await pressTab(page, 'Install');
  await expect(findCard(page, 'Room to grow')).toBeVisible();
});

test('Undo restores a note whose text was cleared', async ({ page }) => {
  await openSampleSection(page, 'Notes');
  await findCard(page, 'Room to grow').click();
  await findField(page, 'Note').clear();
  await pressButton(page, 'Undo');
  await pressButton(page, 'Done');
  await expect(findCard(page, 'Room to grow')).toBeVisible();
});

test('a note that cannot be stored stays open until Retry stores it', async ({ page }) => {
  await openEmptySection(page, 'Notes');
  await pressButton(page, 'Add note');
  await setDevOptions(page, { isStorageFull: true });
  await fillFields(page, { Note: 'Delay the fills' });
  await expect(findScreen(page)).toContainText('Storage is full');
  await pressButton(page, 'Done');
  await pressButton(page, 'Keep editing');

  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, 'Retry');
  await expect(findButton(page, 'Retry')).toBeHidden();
  await pressButton(page, 'Done');
  await expect(findCard(page, 'Delay the fills')).toBeVisible();
});

test('a note that cannot be stored can be discarded', async ({ page }) => {
  await openEmptySection(page, 'Notes');
  await pressButton(page, 'Add note');
  await setDevOptions(page, { isStorageFull: true });
  await fillFields(page, { Note: 'Delay the fills' });
  await expect(findButton(page, 'Retry')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Discard');
  await expect(findHeading(page, 'No design notes yet')).toBeVisible();
});

test('a return is added, edited, reloaded, printed, deleted and restored', async ({ page }) => {
  await openEmptySection(page, 'Notes');
  await pressTab(page, 'Returns');
  await pressButton(page, 'Add return');
  await fillFields(page, { Item: 'Extender' });
  await pressButton(page, 'Faulty');
  await pressButton(page, 'Save');
  await findCard(page, '1 × Extender').click();
  await pressButton(page, 'Increase Quantity');
  await pressButton(page, 'Save');
  await expect(findHeading(page, 'Notes')).toBeVisible();

  await reloadSection(page, 'Notes');
  expect(await printNotes(page)).toContain('Extender 2 Faulty Pending');

  await pressTab(page, 'Returns');
  await pressRowMenuItem(page, '2 × Extender', 'Delete');
  await expect(findHeading(page, 'No returns yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findCard(page, '2 × Extender')).toBeVisible();
});

test('one tap advances the status of a return, and Undo reverts it', async ({ page }) => {
  await openSampleSection(page, 'Notes');
  await pressTab(page, 'Returns');
  await pressButton(page, 'Mark shipped');
  await expect(findCard(page, 'Ceiling speaker')).toContainText('Shipped');
  await pressButton(page, 'Undo');
  await expect(findCard(page, 'Ceiling speaker')).toContainText('Pending');
});
