import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { findCard, findOverlay, openApp, pressButton } from './app';

/** Holds one project, "Riverside Church", and every kind of library row. */
export const readFixtureBackup = () => readFile('test/fixtures/formats/1/backup.zip');

/** Starts on Projects. */
export async function navigateToBackup(page: Page) {
  await pressButton(page, 'Settings');
  await findCard(page, 'Backup and restore').click();
}

export async function openBackupScreen(page: Page, query?: string) {
  await openApp(page, query);
  await navigateToBackup(page);
}

/** Presses the button or the project that contains `text`, and returns the saved file. */
export async function saveBackup(page: Page, text = 'Back up everything') {
  await findCard(page, text).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(findOverlay(page), 'Save to device'),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function chooseBackupFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findCard(page, 'Restore from a file').click(),
  ]);
  const name = 'Crimpsheet backup - 2027-01-08.zip';
  await chooser.setFiles({ name, mimeType: 'application/zip', buffer });
}
