import type { Page } from '@playwright/test';
import { findCard, findOverlay, pressButton } from './app';
import { openSampleSection } from './sections';

/** The card of the item whose text contains `text`. */
export const findItem = (page: Page, text: string) => page.getByRole('group', { name: text });

export async function openSampleDevice(page: Page, name: string) {
  await openSampleSection(page, 'FAT');
  await findCard(page, name).click();
}

export async function openProposals(page: Page) {
  await pressButton(page, 'Add devices');
  await pressButton(findOverlay(page), 'From the rack, amps and switches');
}

export async function openDeviceEditor(page: Page) {
  await pressButton(page, 'Add devices');
  await pressButton(findOverlay(page), 'Your own device');
}
