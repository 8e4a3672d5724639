import type { Page } from '@playwright/test';
import {
  fillFields,
  findCard,
  findHeading,
  findOverlay,
  openApp,
  pressButton,
  pressOption,
  pressTab,
} from './app';
import { findPickerField } from './cableEditor';
import { expect } from './test';

export async function openCatalog(page: Page, tabName = 'Cables') {
  await openApp(page, 'seed=none');
  await pressButton(page, 'Settings');
  await findCard(page, 'Catalogue').click();
  await pressTab(page, tabName);
}

/** `menuLabel` is an item of the "Add your own" menu, such as 'New cable'. */
export async function openNewEntry(page: Page, menuLabel: string) {
  await pressButton(page, 'Add your own');
  await pressButton(findOverlay(page), menuLabel);
}

export async function chooseOption(page: Page, fieldLabel: string, optionName: string) {
  await findPickerField(page, fieldLabel).click();
  await pressOption(findOverlay(page), optionName);
}

export async function saveEntry(page: Page, textByLabel: Record<string, string>) {
  await fillFields(findOverlay(page), textByLabel);
  await pressButton(findOverlay(page), 'Save');
  await expect(page.getByRole('textbox', { name: 'Other names' })).toBeHidden();
}

/** Opens a cable type or a connector family from the Catalogue's first screen. */
export async function openGroup(page: Page, name: string) {
  await findCard(page, new RegExp(`^${name}`)).click();
  await expect(findHeading(page, name)).toBeVisible();
}
