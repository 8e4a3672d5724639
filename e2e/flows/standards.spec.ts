import {
  CHURCH,
  fillFields,
  findCard,
  findField,
  openEmptyProject,
  openSampleProject,
  openSection,
  pressButton,
  pressOption,
  pressTab,
  SCHOOL_HALL,
} from '../support/app';
import {
  addCable,
  chooseColour,
  fillCable,
  fillHeatshrink,
  findPickerField,
  findSwitch,
  XLR_MALE,
} from '../support/cableEditor';
import { expect, test } from '../support/test';

async function saveMicrophoneStandards(page) {
  await openSection(page, 'Standards');
  await pressOption(page, 'PREFIX-001');
  await pressButton(page, 'Add cable type');
  await pressOption(page, 'Microphone');
  await fillFields(page, { 'Label prefix': 'STG' });
  await chooseColour(page, 'Jacket colour', 'Blue');
  await fillHeatshrink(page, { size: '3/8', length: '1', colour: 'Red' });
  await pressButton(page, 'Save');
  await pressTab(page, 'Cables');
}

test('standards fill in a new cable', async ({ page }) => {
  await openEmptyProject(page);
  await saveMicrophoneStandards(page);

  await pressButton(page, 'Add cable');
  await fillCable(page, { cable: ['Microphone', 'Star quad'], endA: XLR_MALE });

  await expect(findField(page, 'Label')).toHaveValue('STG-001');
  await expect(findPickerField(page, 'Jacket colour')).toContainText('Blue');
  await expect(findPickerField(page, 'End A')).toContainText('3/8 in red, cut 1 in');
});

test('changing the standards leaves an existing cable alone', async ({ page }) => {
  await openEmptyProject(page);
  await pressTab(page, 'Cables');
  await addCable(page, { lead: 'Mic lead', length: '10' });
  await pressTab(page, 'Hub');

  await saveMicrophoneStandards(page);
  await findCard(page, 'MIC-01').click();

  await expect(findPickerField(page, 'Jacket colour')).toContainText('Black');
  await expect(findPickerField(page, 'End A')).toContainText('No heatshrink');
});

test('unfinished heatshrink defaults show each error', async ({ page }) => {
  await openEmptyProject(page);
  await openSection(page, 'Standards');

  await findSwitch(page, 'Heatshrink').click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText([
    'Choose a heatshrink size.',
    'Give the heatshrink a cut length.',
    'Choose a heatshrink colour.',
  ]);
});

test('standards are copied from another project', async ({ page }) => {
  await openSampleProject(page, SCHOOL_HALL);
  await openSection(page, 'Standards');

  await pressButton(page, 'Copy from another project');
  await pressOption(page, new RegExp(`^${CHURCH}`));
  await expect(findField(page, 'Label prefix')).toHaveCount(5);
  await pressButton(page, 'Save');

  await expect(findCard(page, 'Standards')).toContainText('8');
});
