import {
  fillFields,
  findButton,
  findField,
  findOption,
  findOverlay,
  openEmptyProject,
  pressButton,
  pressOption,
  pressRowMenuItem,
  pressTab,
  reloadApp,
  setDevOptions,
} from '../support/app';
import { addCable } from '../support/cableEditor';
import {
  addExportContact,
  CABLE_SHOP,
  fillBranding,
  findContactField,
  LOGO_SIZE,
  openSampleExport,
  PROJECT_LEAD,
} from '../support/export';
import { LONG_NOTE, LONG_WORD, MARKUP_TEXT } from '../support/hostileText';
import { exportPdf, removeSpaces, sharePdf } from '../support/pdf';
import { expectTrueRuler } from '../support/ruler';
import { expect, test } from '../support/test';

async function openCableShopExport(page, query?: string) {
  await openSampleExport(page, query);
  await pressOption(page, 'Cable shop');
}

test('acceptance check 12: a saved To preset shows in the PDF header', async ({ page }) => {
  await openCableShopExport(page);
  await addExportContact(page, 'To', CABLE_SHOP);
  await addExportContact(page, 'From', PROJECT_LEAD);
  const [{ text }] = (await sharePdf(page)).pages;
  expect(text).toContain('To Cable shop · Example AV 555-0100 · shop@example.com');
  expect(text).toContain('From Project lead · Example AV 555-0101 · projects@example.com');
});

test('the report follows an edited contact and drops a deleted one', async ({ page }) => {
  await openCableShopExport(page);
  await addExportContact(page, 'To', CABLE_SHOP);
  await addExportContact(page, 'From', PROJECT_LEAD);
  await findContactField(page, 'To').click();
  await pressButton(findOverlay(page), 'Edit contacts');
  await pressRowMenuItem(page, PROJECT_LEAD.Name, 'Edit');
  await fillFields(page, { Phone: '555-0199' });
  await pressButton(page, 'Save');
  await pressRowMenuItem(page, CABLE_SHOP.Name, 'Delete');
  await pressButton(page, 'Back');

  await expect(findContactField(page, 'To')).toContainText('None');
  const { text } = await sharePdf(page);
  expect(text).toContain('555-0199');
  expect(text).not.toContain(CABLE_SHOP.Email);
});

test('branding prints until it is switched off', async ({ page }) => {
  await openCableShopExport(page);
  await pressButton(page, 'Edit branding');
  await fillBranding(page, 'Sound and vision');
  await pressButton(page, 'Back');
  const brandedPdf = await sharePdf(page);
  expect(brandedPdf.pages[0].text).toContain('Sound and vision');
  expect(await brandedPdf.readImages()).toMatchObject([{ pageIndex: 0, ...LOGO_SIZE }]);

  await page.getByRole('switch', { name: 'Branding header' }).click();
  const plainPdf = await sharePdf(page);
  expect(plainPdf.text).not.toContain('Sound and vision');
  expect(await plainPdf.readImages()).toEqual([]);
});

test('the choices survive a restart', async ({ page }) => {
  await openCableShopExport(page);
  await pressOption(page, 'A4');
  await addExportContact(page, 'From', PROJECT_LEAD);
  await fillFields(page, { Notes: 'Stage cables first.' });
  await reloadApp(page);
  await expect(findOption(page, 'Cable shop')).toBeChecked();
  await expect(findOption(page, 'A4')).toBeChecked();
  await expect(findContactField(page, 'From')).toContainText(PROJECT_LEAD.Name);
  await expect(findField(page, 'Notes')).toHaveValue('Stage cables first.');
});

test('a full hand-off has true contents, and the date and number on every page', async ({
  page,
}) => {
  await openSampleExport(page);
  const { pages, fileName } = await sharePdf(page);
  expect(fileName).toMatch(/^Riverside Church - Project report - \d{4}-\d\d-\d\d\.pdf$/);
  for (const title of ['Cable pull list', 'Parts list', 'Rack plan', 'Photos']) {
    const [, pageNumber] = pages[0].text.match(new RegExp(`${title} \\d+ \\w+ (\\d+)`));
    expect(pages[pageNumber - 1].text).toMatch(new RegExp(`^${title}`));
  }
  for (const [index, { text }] of pages.entries())
    expect(text).toMatch(
      new RegExp(`Riverside Church · J-2041 · Issued .+ Page ${index + 1} of ${pages.length}$`),
    );
});

test('hostile text prints whole, and the ruler stays true', async ({ page }) => {
  const buildText = (fieldName: string) => `${fieldName} ${MARKUP_TEXT} ${LONG_WORD}`;
  await openEmptyProject(page, { name: buildText('project') });
  await pressTab(page, 'Cables');
  const heatshrink = { size: '3/8', length: '1', colour: 'Red' };
  await addCable(page, {
    lead: 'Mic lead',
    label: buildText('label'),
    length: '10',
    endA: { heatshrink },
  });
  await pressTab(page, 'Export');
  await addExportContact(page, 'To', { Name: buildText('contact'), Company: buildText('company') });
  await pressButton(page, 'Edit branding');
  await fillBranding(page, buildText('branding'));
  await pressButton(page, 'Back');
  await fillFields(page, { Notes: `${buildText('notes')}\n\n${LONG_NOTE}` });

  const pdf = await exportPdf(page, { paper: 'A4' });
  for (const fieldName of ['project', 'label', 'contact', 'company', 'branding', 'notes'])
    expect(pdf.unbrokenText).toContain(removeSpaces(buildText(fieldName)));
  expect(pdf.unbrokenText).toContain(removeSpaces(LONG_NOTE));
  await expectTrueRuler(pdf);
});

test('a failed render offers Retry, which delivers the PDF', async ({ page }) => {
  await openCableShopExport(page, 'seed=sample&pdf=fail');
  await pressButton(page, 'Save to device');
  await expect(page.getByRole('alert')).toContainText('The PDF could not be made.');

  await setDevOptions(page, { isPdfFailing: false });
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Retry')]);
  await expect(page.getByRole('status')).toContainText(`Saved ${download.suggestedFilename()}`);
});

test('a cancelled export delivers nothing and is no failure', async ({ page }) => {
  const fileNames: string[] = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await openSampleExport(page);
  const heldRoute = new Promise((resolve) => page.route('**/dev/pdf', resolve, { times: 1 }));
  await pressButton(page, 'Share');
  const route = await heldRoute;
  await pressButton(page, 'Cancel');
  await expect(findButton(page, 'Cancel')).toBeHidden();
  await route.continue();

  await pressOption(page, 'Cable shop');
  const { fileName } = await sharePdf(page);
  expect(fileNames).toEqual([fileName]);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Share sends the file that Preview showed, without printing again', async ({ page }) => {
  let printCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/dev/pdf')) printCount += 1;
  });
  await openCableShopExport(page);
  await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Preview')]);
  await sharePdf(page);
  expect(printCount).toBe(1);
});
