import {
  fillFields,
  findButton,
  findCard,
  findField,
  findHeading,
  findOverlay,
  findScreen,
  pressButton,
  pressOption,
  pressTab,
  reloadApp,
  setDevOptions,
} from '../support/app';
import {
  fillCable,
  fillHeatshrink,
  findPickerField,
  openNewCable,
  saveCable,
  XLR_FEMALE,
  XLR_MALE,
} from '../support/cableEditor';
import { expect, test } from '../support/test';

async function changeProjectUnit(page, unitLabel: string) {
  await pressTab(page, 'Hub');
  await pressButton(page, 'Edit project');
  await pressOption(page, unitLabel);
  await pressButton(page, 'Save');
  await pressTab(page, 'Cables');
}

test('acceptance check 2: 4 × 10 ft XLR male to female is listed as 40 ft with two icons', async ({
  page,
}) => {
  await openNewCable(page);

  await fillCable(page, {
    cable: ['Microphone', 'Canare L-4E6S'],
    endA: XLR_MALE,
    endB: XLR_FEMALE,
    quantity: 4,
    length: '10',
  });
  await saveCable(page);

  const row = findCard(page, 'MIC-01…04');
  await expect(row).toContainText('40 ft');
  await expect(row.getByLabel('End A: XLR 3 male')).toBeVisible();
  await expect(row.getByLabel('End B: XLR 3 female')).toBeVisible();
});

test('acceptance check 3: a ferrule with no AWG shows an error and saves nothing', async ({
  page,
}) => {
  await openNewCable(page);
  await fillCable(page, { lead: 'Mic lead', length: '10' });

  await findPickerField(page, 'End A').click();
  await pressOption(page, 'Ferrule');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Set the ferrule’s AWG.');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(findHeading(page, 'No cables yet')).toBeVisible();
});

test('one tap sets ferrules to the gauge and count of the cable', async ({ page }) => {
  await openNewCable(page);
  await fillCable(page, { cable: ['Line', 'Belden 9451'] });

  await findPickerField(page, 'End A').click();
  await pressOption(page, 'Ferrule');
  await pressButton(page, /^Match the cable/);
  await pressButton(page, 'Done');

  await expect(findPickerField(page, 'End A')).toContainText('3 ferrules, 22 AWG');
});

test('a screw terminal takes ferrules, set on the wheels', async ({ page }) => {
  await openNewCable(page);

  await fillCable(page, {
    endA: {
      path: ['Euroblock', '7.62 mm', 'Euroblock 7.62, 2-pole'],
      ferrules: { awg: 12, conductors: 2 },
    },
  });

  await expect(findPickerField(page, 'End A')).toContainText(
    /Euroblock 7\.62, 2-pole\s*with 2 ferrules, 12 AWG/,
  );
});

test('browsing the families and closing the End Picker keeps the connector', async ({ page }) => {
  await openNewCable(page);
  await fillCable(page, { lead: 'Mic lead' });

  await findPickerField(page, 'End A').click();
  await pressButton(page, 'Families');
  await pressButton(findOverlay(page), 'Close');

  await expect(findPickerField(page, 'End A')).toContainText('XLR 3 male');
});

test('10 ft is 3.048 m in metres, and 10 ft again after a save there', async ({ page }) => {
  await openNewCable(page);
  await fillCable(page, { lead: 'Mic lead', length: '10' });
  await saveCable(page);

  await changeProjectUnit(page, 'Metres (m)');
  await findCard(page, 'MIC-01').click();
  await expect(findField(page, 'Length each')).toHaveValue('3.048');
  await saveCable(page);
  await changeProjectUnit(page, 'Feet (ft)');

  await expect(findCard(page, 'MIC-01')).toContainText('1 × 10 ft');
});

test('2,5 survives being reopened and saved', async ({ page }) => {
  await openNewCable(page, { unit: 'm' });
  await fillCable(page, { lead: 'Mic lead', length: '2,5' });
  await saveCable(page);

  await findCard(page, 'MIC-01').click();
  await saveCable(page);

  await expect(findCard(page, 'MIC-01')).toContainText('1 × 2.5 m');
});

test('with storage full the cable stays open, and saves once there is room', async ({ page }) => {
  await openNewCable(page);
  await fillCable(page, { lead: 'Mic lead', length: '10' });
  await setDevOptions(page, { isStorageFull: true });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Storage is full');

  await setDevOptions(page, { isStorageFull: false });
  await saveCable(page);

  await expect(findCard(page, '1 × 10 ft')).toHaveCount(1);
});

test('a restart inside the End Picker offers the draft with what was chosen there', async ({
  page,
}) => {
  await openNewCable(page);
  await fillCable(page, { lead: 'Mic lead', length: '10' });
  await findPickerField(page, 'End B').click();
  await fillHeatshrink(page, { size: '3/8', length: '1 1/2', colour: 'Blue' });

  await reloadApp(page);
  await pressButton(page, 'Restore draft');

  await expect(findPickerField(page, 'End B')).toContainText('3/8 in blue, cut 1½ in');
  await expect(findField(page, 'Length each')).toHaveValue('10');
});

test('XLR male to male warns, saves, and stays accepted', async ({ page }) => {
  await openNewCable(page);
  await fillCable(page, { lead: 'Mic lead', length: '10' });
  await pressButton(page, 'Copy A to B');

  await pressButton(page, /^Accept/);
  await saveCable(page);
  await findCard(page, 'MIC-01').click();

  await expect(findScreen(page)).toContainText('Accepted');
});

test('From and To pick rooms that were added as a series', async ({ page }) => {
  await openNewCable(page);
  await findPickerField(page, 'From, to and note').click();

  await findPickerField(page, 'From').click();
  await fillFields(page, { 'Find or add a room or place': 'Room 202 to Room 204' });
  await pressButton(page, 'Add 3 rooms');
  await pressOption(page, 'Room 202');
  await findPickerField(page, 'To').click();
  await pressOption(page, 'Room 204');

  await expect(findButton(page, /^From, to and note/)).toContainText('Room 202 to Room 204');
});
