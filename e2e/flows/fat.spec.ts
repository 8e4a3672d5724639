import {
  fillFields,
  findButton,
  findCard,
  findHeading,
  findOption,
  findOverlay,
  findScreen,
  MEETING_ROOMS,
  openSection,
  pressButton,
  pressOption,
  pressRowMenuItem,
  reloadApp,
} from '../support/app';
import { findItem, openDeviceEditor, openProposals, openSampleDevice } from '../support/fat';
import { sharePdf } from '../support/pdf';
import { openEmptySection, openSampleSection } from '../support/sections';
import { expect, test } from '../support/test';

async function addItem(page, heading: string, text: string, programBlock = '') {
  await pressButton(page, 'Add check');
  await pressButton(page, /^Heading/);
  await pressOption(findOverlay(page), heading);
  await expect(findButton(page, /^Heading/)).toContainText(heading);
  await fillFields(page, { 'Program block': programBlock, 'What to check': text });
  await pressButton(page, 'Save');
  await expect(findItem(page, text)).toBeVisible();
}

/** Rows are recycled, so their DOM order is not their order on screen. */
function listHeadingsFromTop(page) {
  return findScreen(page)
    .getByRole('heading')
    .evaluateAll((headings) =>
      headings
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((heading) => heading.textContent),
    );
}

async function printSheet(page, variant: string) {
  await pressButton(page, 'Print');
  await pressButton(findOverlay(page), variant);
  return sharePdf(page);
}

test('acceptance check 7: grounding shows before firmware, and program blocks sit inside their device', async ({
  page,
}) => {
  await openEmptySection(page, 'FAT');
  await openDeviceEditor(page);
  await pressButton(page, /^Starter checks/);
  await pressOption(findOverlay(page), 'None');
  await expect(findButton(page, /^Starter checks/)).toContainText('None');
  await fillFields(page, { Name: 'DSP-1' });
  await pressButton(page, 'Save');
  await pressButton(page, 'DSP-1 · No checks yet');
  await addItem(page, 'Firmware', 'Plug-in is current', 'Lobby ducker');
  await addItem(page, 'Grounding', 'Chassis is bonded');

  await expect
    .poll(() => listHeadingsFromTop(page))
    .toEqual(['FAT', 'Grounding', 'Firmware', 'Lobby ducker']);
  await pressButton(page, 'DSP-1 · 0 of 2 done');
  await expect(page.getByText('Lobby ducker')).toBeHidden();
});

test('a result and its note survive a reload, and a second tap clears the result', async ({
  page,
}) => {
  await openSampleDevice(page, 'Power conditioner');
  const item = findItem(page, 'Polarity is right');
  await pressOption(item, 'Fail');
  await pressButton(item, 'Add note');
  await page.keyboard.type('Outlet 6 reversed');
  await reloadApp(page);
  await pressButton(page, 'Power conditioner · 2 of 2 done · 1 failed');
  await expect(item).toContainText(/Failed · .* \d\d:\d\d.*Outlet 6 reversed/);

  await pressOption(item, 'Fail');
  await expect(item).toContainText(/Untested.*Outlet 6 reversed/);
});

test('Pass the rest keeps a failure, and Undo reverts it', async ({ page }) => {
  await openSampleDevice(page, 'DSP');
  await pressOption(page, 'Untested');
  await pressOption(findItem(page, 'The right file'), 'Fail');
  await pressButton(page, 'Pass the rest of Programmed files');
  await expect(findOption(findItem(page, 'Every preset recalls'), 'Pass')).toBeChecked();

  await pressButton(page, 'Undo');
  await expect(findItem(page, 'Every preset recalls')).toContainText('Untested');
  await expect(findOption(findItem(page, 'The right file'), 'Fail')).toBeChecked();
});

test('the Failed filter never offers to pass the items that it hides', async ({ page }) => {
  await openSampleSection(page, 'FAT');
  await pressOption(page, 'Failed');
  const item = findItem(page, 'The fire-alarm contact');
  await pressOption(item, 'Fail');
  await expect(item).toContainText('Untested');
  await expect(findButton(page, /^Pass the rest/)).toHaveCount(0);
});

test('an edited item keeps its result, and a deleted device is restored by Undo', async ({
  page,
}) => {
  await openSampleDevice(page, 'Power conditioner');
  await pressButton(findItem(page, 'Rack is bonded'), 'More');
  await pressButton(findOverlay(page), 'Edit');
  await fillFields(page, { 'What to check': 'Bond is under 0.1 Ω' });
  await pressButton(page, 'Save');
  await pressRowMenuItem(page, 'Power conditioner', 'Delete');
  await expect(findCard(page, 'Power conditioner')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(findItem(page, 'Bond is under 0.1 Ω')).toContainText(/Passed.*0\.04 Ω/);
});

test('devices are added from the rack once, and the Hub shows their progress', async ({ page }) => {
  await openSampleSection(page, 'FAT', MEETING_ROOMS);
  await openProposals(page);
  await pressButton(page, /^Add \d+ checks$/);
  await expect(findButton(page, /^Boardroom DSP · 0 of/)).toBeVisible();
  await expect(findCard(page, 'Network switch')).toHaveCount(1);

  await openProposals(page);
  await expect(findHeading(page, 'Nothing new to add')).toBeVisible();
  await pressButton(page, 'Back to the FAT');
  await expect(findHeading(page, 'FAT')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findButton(page, /^FAT 0\/\d\d$/)).toBeVisible();
});

test('Print gives the filled sheet and a blank checklist', async ({ page }) => {
  test.slow();
  await openSampleSection(page, 'FAT');
  const filledSheet = await printSheet(page, 'Filled sheet');
  expect(filledSheet.unbrokenText).toMatch(/Failures.*Lobbystayslive.*Grounding.*Tester.*Witness/);
  const checklist = await printSheet(page, 'Blank checklist');
  expect(checklist.unbrokenText).toMatch(/Grounding.*Tester.*Witness/);
  expect(checklist.unbrokenText).not.toContain('Lobbystayslive');
});

test('a check that passed before its channel was changed is marked for a retest', async ({
  page,
}) => {
  await openEmptySection(page, 'Amps');
  await pressButton(page, 'Add amplifier');
  await fillFields(page, { Name: 'Ceiling amp' });
  await pressOption(page, '1');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openSection(page, 'FAT');
  await openProposals(page);
  await pressButton(page, 'Add 10 checks');
  await findCard(page, 'Ceiling amp').click();
  await pressButton(page, 'Pass the rest of Amp outputs');
  await pressButton(page, 'Back');

  await openSection(page, 'Amps');
  await pressButton(page, /^Output 1/);
  await fillFields(page, { Gain: '-6' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await openSection(page, 'FAT');
  await expect(findCard(page, 'Ceiling amp')).toContainText('1 to retest');
});
