import { strToU8, zipSync } from 'fflate';
import {
  CHURCH,
  fillFields,
  findCard,
  findHeading,
  findOverlay,
  MEETING_ROOMS,
  openApp,
  openProject,
  openSection,
  pressButton,
  pressOption,
  pressRowMenuItem,
  pressTab,
  setDevOptions,
} from '../support/app';
import {
  chooseBackupFile,
  navigateToBackup,
  openBackupScreen,
  readFixtureBackup,
  saveBackup,
} from '../support/backup';
import { fillCable, openNewCable, saveCable } from '../support/cableEditor';
import { findCableRows } from '../support/cableList';
import { findPhotoTiles, readStoredFiles } from '../support/photos';
import { expect, test } from '../support/test';

test('a deleted project comes back from its backup, with its photos', async ({ page }) => {
  await openBackupScreen(page);
  const storedFiles = await readStoredFiles(page);
  const { fileName, bytes } = await saveBackup(page, CHURCH);
  expect(fileName).toMatch(/^Riverside Church - Crimpsheet backup - [\d-]{10}\.zip$/);
  await openApp(page);
  await pressRowMenuItem(page, CHURCH, 'Delete');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Project deleted')).toBeVisible();

  await navigateToBackup(page);
  await chooseBackupFile(page, bytes);
  await pressButton(page, 'Restore');

  await expect(findCard(page, CHURCH)).toContainText('26 of 114 cables tested');
  const restoredFiles = await readStoredFiles(page);
  expect(Buffer.concat(restoredFiles).equals(Buffer.concat(storedFiles))).toBe(true);
  await openProject(page, CHURCH);
  await openSection(page, 'Photos');
  await expect(findPhotoTiles(page)).toHaveCount(4);
});

test('a backup of everything is reviewed first, and comes in as copies', async ({ page }) => {
  await openBackupScreen(page);
  await chooseBackupFile(page, (await saveBackup(page)).bytes);

  await expect(page.getByRole('group', { name: 'Projects: 3' })).toBeVisible();
  await expect(findOverlay(page)).toContainText(`Comes in as “${MEETING_ROOMS} (copy)”.`);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Restored 3 projects')).toBeVisible();
  await expect(findCard(page, '(copy)')).toHaveCount(3);
});

test('Settings shows a backup only once its file has been saved', async ({ page }) => {
  await openBackupScreen(page, 'seed=none');
  await pressButton(page, 'Back up everything');
  await expect(findOverlay(page)).toContainText('Save to device');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('main').getByText('No backup made yet')).toBeVisible();

  await saveBackup(page);
  await pressButton(page, 'Back');

  await expect(findCard(page, 'Backup and restore')).toContainText(/Last backup \d/);
});

test('each kind of refused file gets its own message', async ({ page }) => {
  const zipEntry = (name, text) => Buffer.from(zipSync({ [name]: strToU8(text) }));
  const bytesByTitle = {
    'This backup is cut off': (await readFixtureBackup()).subarray(0, -1),
    'This is some other zip file': zipEntry('drawing.dwg', ''),
    'This backup is from a newer version': zipEntry(
      'crimpsheet-backup.json',
      '{"formatVersion":999}',
    ),
  };
  await openBackupScreen(page, 'seed=none');

  for (const [title, bytes] of Object.entries(bytesByTitle)) {
    await chooseBackupFile(page, bytes);
    await expect(findHeading(page, title)).toBeVisible();
    await pressButton(page, 'Close');
  }
});

test('with storage full a restore says so, and Retry works once there is room', async ({
  page,
}) => {
  await openBackupScreen(page, 'seed=none&storage=full');
  await chooseBackupFile(page, await readFixtureBackup());
  await pressButton(page, 'Restore');
  await expect(page.getByRole('alert')).toContainText('Storage is full');

  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, 'Retry');

  await expect(findCard(page, CHURCH)).toContainText('cables tested');
});

test('a 400 m cable in a project turned to feet is edited, duplicated, backed up and restored', async ({
  page,
}) => {
  await openNewCable(page, { unit: 'm' });
  await fillCable(page, { lead: 'Mic lead', label: 'LONG-01', length: '400' });
  await saveCable(page);
  await pressTab(page, 'Hub');
  await pressButton(page, 'Edit project');
  await pressOption(page, /^Feet/);
  await pressButton(page, 'Save');
  await pressTab(page, 'Cables');

  await findCard(page, 'LONG-01').click();
  await fillFields(page, { Label: 'FAR-01' });
  await saveCable(page);
  await findCard(page, 'FAR-01').click();
  await pressButton(page, 'Duplicate');
  await expect(findHeading(page, 'New cable')).toBeVisible();
  await saveCable(page);
  await openBackupScreen(page, 'seed=none');
  await chooseBackupFile(page, (await saveBackup(page)).bytes);
  await pressButton(page, 'Restore');

  await expect(findHeading(page, 'Projects')).toBeVisible();
  await expect(page.getByText('Restored “Test job (copy)”')).toBeVisible();
  await openProject(page, 'Test job (copy)');
  await pressTab(page, 'Cables');
  await expect(findCableRows(page)).toContainText([/1,312/, /1,312/]);
});
