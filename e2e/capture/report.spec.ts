import { mkdir, writeFile } from 'node:fs/promises';
import { kebabCase } from 'es-toolkit';
import { fillFields, pressButton, pressOption } from '../support/app';
import {
  addExportContact,
  CABLE_SHOP,
  fillBranding,
  openSampleExport,
  PROJECT_LEAD,
} from '../support/export';
import { exportPdf } from '../support/pdf';
import { test } from '../support/test';

for (const presetName of ['Full hand-off', 'Cable shop']) {
  const name = `report-${kebabCase(presetName)}`;

  test(name, async ({ page }) => {
    await openSampleExport(page);
    await pressOption(page, presetName);
    await addExportContact(page, 'To', CABLE_SHOP);
    await addExportContact(page, 'From', PROJECT_LEAD);
    await pressButton(page, 'Edit branding');
    await fillBranding(page, 'Example AV\nSound, vision and control');
    await pressButton(page, 'Back');
    await fillFields(page, {
      Notes: 'The stage cables are needed first. Box them by destination.',
    });

    await mkdir('screens', { recursive: true });
    for (const paper of ['Letter', 'A4'] as const) {
      const pdf = await exportPdf(page, { paper });
      for (const index of pdf.pages.keys()) {
        const pageName = `${paper.toLowerCase()}-${String(index + 1).padStart(2, '0')}`;
        await writeFile(`screens/${name}.${pageName}.png`, await pdf.renderPng(index));
      }
    }
  });
}
