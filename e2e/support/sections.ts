import type { Page } from '@playwright/test';
import { openEmptyProject, openSampleProject, openSection } from './app';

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
