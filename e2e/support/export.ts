import { createCanvas } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import {
  fillFields,
  findButton,
  findOverlay,
  openApp,
  openSampleProject,
  pressButton,
  pressTab,
} from './app';
import { supplyImages } from './photos';
import { expect } from './test';

export const CABLE_SHOP = {
  Name: 'Cable shop',
  Company: 'Example AV',
  Phone: '555-0100',
  Email: 'shop@example.com',
};
export const PROJECT_LEAD = {
  Name: 'Project lead',
  Company: 'Example AV',
  Phone: '555-0101',
  Email: 'projects@example.com',
};

export const LOGO_SIZE = { width: 240, height: 120 };

export const findContactField = (page: Page, role: 'To' | 'From') =>
  findButton(page, new RegExp(`^${role} `));

export async function openSampleExport(page: Page, query?: string) {
  await openSampleProject(page, undefined, query);
  await pressTab(page, 'Export');
}

export async function openReportSettings(page: Page, title: 'Contact presets' | 'Branding') {
  await openApp(page, 'seed=none');
  await pressButton(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Creates a contact from inside Export, which also chooses it. */
export async function addExportContact(
  page: Page,
  role: 'To' | 'From',
  fields: Record<string, string>,
) {
  await findContactField(page, role).click();
  await pressButton(findOverlay(page), 'New contact');
  await fillFields(page, fields);
  await pressButton(page, 'Save');
  await expect(findContactField(page, role)).toContainText(fields.Name);
}

function createLogo() {
  const canvas = createCanvas(LOGO_SIZE.width, LOGO_SIZE.height);
  const context = canvas.getContext('2d');
  context.fillStyle = '#172036';
  [40, 80, 120, 64, 96, 32].forEach((height, index) =>
    context.fillRect(index * 42, (LOGO_SIZE.height - height) / 2, 28, height),
  );
  return canvas.toBuffer('image/png');
}

/** Fills the open Branding screen. */
export async function fillBranding(page: Page, text: string) {
  await supplyImages(page, () => pressButton(page, 'Choose image'), [createLogo()]);
  await expect(findButton(page, 'Remove image')).toBeVisible();
  await fillFields(page, { 'Header text': text });
}
