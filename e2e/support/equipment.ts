import type { Page } from '@playwright/test';
import { findScreen, openSection, pressButton, pressOption, pressTab } from './app';
import { exportPdf } from './pdf';

/** Presses a segment of the segmented control that `label` names. */
export function chooseSegment(page: Page, label: string, segmentName: string) {
  return pressOption(
    findScreen(page).getByRole('radiogroup', { name: label, exact: true }),
    segmentName,
  );
}

/** Exports only the open section, then returns to it. */
export async function printSection(page: Page, tileTitle: string, reportTitle: string) {
  await pressButton(page, 'Back');
  const pdf = await exportPdf(page, { sections: [reportTitle] });
  await pressTab(page, 'Hub');
  await openSection(page, tileTitle);
  return pdf;
}
