import type { Page } from '@playwright/test';
import {
  findButton,
  openApp,
  openEmptyProject,
  openProject,
  openSampleProject,
  openSection,
} from './app';
import { expect } from './test';

/** Opens a section of a new, empty project. */
export async function openEmptySection(page: Page, title: string) {
  await openEmptyProject(page);
  await openSection(page, title);
}

/** Opens a section of a sample job. */
export async function openSampleSection(page: Page, title: string, projectName?: string) {
  await openSampleProject(page, projectName);
  await openSection(page, title);
}

/** Restarts the app at Projects, as a phone does, and reopens a section of `openEmptySection`'s project. */
export async function reloadSection(page: Page, title: string) {
  await page.waitForFunction(() => window.isDatabaseIdle());
  await openApp(page, 'seed=none');
  await openProject(page, 'Test job');
  await openSection(page, title);
  await expect(findButton(page, 'Edit project')).toBeHidden();
}
