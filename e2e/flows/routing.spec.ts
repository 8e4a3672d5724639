import {
  fillFields,
  findButton,
  findCard,
  findField,
  findHeading,
  findOverlay,
  openSection,
  pressButton,
  pressOption,
  pressRowMenuItem,
  pressTab,
} from '../support/app';
import { exportPdf } from '../support/pdf';
import { openEmptySection, openSampleSection, reloadSection } from '../support/sections';
import { expect, test } from '../support/test';

async function fillRoute(page, source: string, destination: string, signal: string) {
  await fillFields(page, { Source: source, Destination: destination });
  await pressButton(page, /^Signal/);
  await pressOption(findOverlay(page), signal);
  await expect(findButton(page, /^Signal/)).toContainText(signal);
}

test('a route is added, edited, reloaded, printed, deleted and restored', async ({ page }) => {
  await openEmptySection(page, 'Routing');
  await pressButton(page, 'Add route');
  await fillRoute(page, 'Desk', 'Amp', 'Dante');
  await pressButton(page, 'Save');
  await pressButton(page, 'Desk to Amp');
  await fillFields(page, { Destination: 'Sub amp', Note: 'Channels 1 & 2' });
  await pressButton(page, 'Save');
  await expect(findHeading(page, 'Routing')).toBeVisible();

  await reloadSection(page, 'Routing');
  await expect(findCard(page, 'Sub amp')).toContainText('Channels 1 & 2');

  await pressButton(page, 'Back');
  const pdf = await exportPdf(page, { sections: ['Signal routing'] });
  expect(pdf.text).toContain('Desk Dante Sub amp Channels 1 & 2');

  await pressTab(page, 'Hub');
  await openSection(page, 'Routing');
  await pressRowMenuItem(page, 'Sub amp', 'Delete');
  await expect(findHeading(page, 'No routes yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findCard(page, 'Sub amp')).toBeVisible();
});

test('Save and next keeps the source and signal, and the routes share one source', async ({
  page,
}) => {
  await openEmptySection(page, 'Routing');
  await pressButton(page, 'Add route');
  await fillRoute(page, 'Matrix', 'Left display', 'HDMI');
  await pressButton(page, 'Save and next');
  await expect(findField(page, 'Destination')).toHaveValue('');
  await fillFields(page, { Destination: 'Right display' });
  await pressButton(page, 'Save');
  await expect(findButton(page, /^Matrix to (Left|Right) display$/)).toHaveCount(2);
  await expect(findHeading(page, 'Matrix')).toHaveCount(1);
});

test('the names of gear are offered as a destination', async ({ page }) => {
  await openSampleSection(page, 'Routing');
  await pressButton(page, 'Add route from DSP');
  await fillFields(page, { Destination: 'wirel' });
  await pressButton(page, 'Wireless receiver');
  await expect(findField(page, 'Source')).toHaveValue('DSP');
  await expect(findField(page, 'Destination')).toHaveValue('Wireless receiver');
});

test('a cable is found by search, linked, and opened from its label', async ({ page }) => {
  await openSampleSection(page, 'Routing');
  await findCard(page, 'Stream mix').click();
  await pressButton(page, /^Cable/);
  await findOverlay(page).getByRole('searchbox').fill('ret-05');
  await expect(findOverlay(page).getByRole('radio')).toHaveCount(1);
  await pressOption(findOverlay(page), /^RET-05…06/);
  await expect(findButton(page, /^Cable/)).toContainText('RET-05…06');
  await pressButton(page, 'Save');
  await pressButton(page, 'AES, open cable RET-05…06');
  await expect(findField(page, 'Label')).toHaveValue('RET-05');
});
