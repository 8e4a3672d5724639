import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

export const CHURCH = 'Riverside Church';
export const MEETING_ROOMS = 'Level 2 meeting rooms';
export const SCHOOL_HALL = 'School hall PA';

type Scope = Page | Locator;
type Name = string | RegExp;

// Inactive tabs stay in the DOM as inert elements, which Playwright's role queries do not skip.
const findActive = (scope: Scope, role, options = {}) =>
  scope.getByRole(role, options).locator('xpath=self::*[not(ancestor::*[@inert])]');

// A string matches the whole name.
const findByRole = (scope: Scope, role, name: Name) =>
  findActive(scope, role, { name, exact: true });

export const findButton = (scope: Scope, name: Name) => findByRole(scope, 'button', name);
export const findHeading = (scope: Scope, name: Name) => findByRole(scope, 'heading', name);
export const findField = (scope: Scope, name: Name) => findByRole(scope, 'textbox', name);
export const findOption = (scope: Scope, name: Name) => findByRole(scope, 'radio', name);

/** The focused screen. */
export const findScreen = (page: Page) => findActive(page, 'main');

/** The topmost sheet, panel or dialog. */
export const findOverlay = (page: Page) => page.getByRole('dialog').last();

/** A row, tile or picker field that contains `text`. */
export const findCard = (scope: Scope, text: Name) =>
  findActive(scope, 'button').filter({ hasText: text });

export const pressButton = (scope: Scope, name: Name) => findButton(scope, name).last().click();
export const pressOption = (scope: Scope, name: Name) => findOption(scope, name).last().click();
export const pressTab = (scope: Scope, name: Name) => findByRole(scope, 'tab', name).click();

export async function fillFields(scope: Scope, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await findField(scope, label).fill(text);
}

export async function openRowMenu(page: Page, rowText: Name) {
  await pressButton(findCard(page, rowText).first().locator('..'), 'More');
}

export async function pressRowMenuItem(page: Page, rowText: Name, itemName: Name) {
  await openRowMenu(page, rowText);
  await pressButton(findOverlay(page), itemName);
}

/** Opens Projects. `query` holds the dev entry's options, such as `seed=none&camera=denied`. */
export async function openApp(page: Page, query = 'seed=sample') {
  await page.goto(`/?${query}`);
  await expect(findHeading(page, 'Projects')).toBeVisible({ timeout: 90_000 });
}

export async function openProject(page: Page, name: string) {
  await findCard(page, name).first().click();
  await expect(findButton(page, 'Edit project')).toBeVisible();
}

/** Opens the Hub of a sample job. */
export async function openSampleProject(page: Page, name = CHURCH, query = 'seed=sample') {
  await openApp(page, query);
  await openProject(page, name);
}

/** Creates a project in an empty app, and ends on its Hub. */
export async function openEmptyProject(
  page: Page,
  { name = 'Test job', unit = 'ft', query = 'seed=none' } = {},
) {
  await openApp(page, query);
  await pressButton(page, 'New project');
  await fillFields(page, { Name: name });
  if (unit === 'm') await pressOption(page, 'Metres (m)');
  await pressButton(page, 'Save');
  await expect(findButton(page, 'Edit project')).toBeVisible();
}

/** Opens a section from its tile on the Hub. */
export async function openSection(page: Page, title: string) {
  await pressButton(findScreen(page), new RegExp(`^${title}\\b`));
}

/** Switches a dev fault on or off while the app runs. */
export async function setDevOptions(page: Page, options: Record<string, boolean>) {
  await page.evaluate((values) => Object.assign(window.devOptions, values), options);
}

/** Reloads once the writes that have no visible result, such as drafts, have been committed. */
export async function reloadApp(page: Page) {
  await page.waitForFunction(() => window.isDatabaseIdle());
  await page.reload();
}
