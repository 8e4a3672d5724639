import {
  fillFields,
  findButton,
  findCard,
  findField,
  findOverlay,
  pressButton,
  pressOption,
  pressRowMenuItem,
} from '../support/app';
import {
  fillCable,
  findPickerField,
  openNewCable,
  saveCable,
  XLR_MALE,
} from '../support/cableEditor';
import { chooseOption, openCatalog, openGroup, openNewEntry, saveEntry } from '../support/catalog';
import { expect, test } from '../support/test';

test('an own cable is added, edited, deleted and restored', async ({ page }) => {
  await openCatalog(page);
  await openGroup(page, 'Line');
  await pressButton(page, 'Add your own cable');
  await saveEntry(page, { Name: 'House pair', 'Insulated cores': '2', 'Outer diameter': '3,6' });
  await findCard(page, 'House pair').click();
  await saveEntry(page, { 'Core gauge': '22' });
  await expect(findCard(page, 'House pair')).toContainText('2 cores · 22 AWG · OD 3.6 mm');

  await pressRowMenuItem(page, 'House pair', 'Delete');
  await expect(findCard(page, 'House pair')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(findCard(page, 'House pair')).toBeVisible();
});

test('dismissing a changed catalogue form asks first', async ({ page }) => {
  await openCatalog(page);
  await openNewEntry(page, 'New cable type');
  await fillFields(page, { Name: 'Intercom' });
  await page.keyboard.press('Escape');
  await pressButton(page, 'Keep editing');
  await expect(findField(page, 'Name')).toHaveValue('Intercom');
});

test('entries added inside the pickers keep the draft, and cannot be deleted while in use', async ({
  page,
}) => {
  await openNewCable(page);
  await fillCable(page, { label: 'COM-01', length: '12' });

  await findPickerField(page, 'Cable type').click();
  await findOverlay(page).getByRole('searchbox').fill('Party line');
  await pressButton(page, 'Add your own cable');
  await chooseOption(page, 'Cable type', 'New cable type');
  await saveEntry(page, { 'New cable type name': 'Intercom' });
  await expect(findPickerField(page, 'Cable type')).toContainText('Intercom');
  // Saving the inner form must leave the cable's own leave guard in force.
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await findPickerField(page, 'End A').click();
  await pressButton(page, 'XLR');
  await pressButton(page, 'Add your own connector');
  await saveEntry(page, { Name: 'XLR 10' });
  await pressOption(page, 'Male');
  await pressButton(page, 'Done');
  await pressButton(page, 'Mate A to B');
  await saveCable(page);
  await expect(findCard(page, 'COM-01')).toContainText(/12 ft.*XLR 10 male.*XLR 10 female/);

  await openCatalog(page, 'Connectors');
  await openGroup(page, 'XLR');
  await pressRowMenuItem(page, 'XLR 10', 'Delete');
  await expect(findOverlay(page)).toContainText('Cables in Test job: COM-01');
});

test('XLR male to male warns, saves, and can be accepted for that cable', async ({ page }) => {
  await openNewCable(page);
  await fillCable(page, {
    cable: ['Line', 'Belden 9451'],
    label: 'TURN-01',
    endA: XLR_MALE,
    endB: XLR_MALE,
    length: '1',
  });
  await expect(page.getByText('XLR male at both ends')).toBeVisible();
  await saveCable(page);
  await expect(findCard(page, 'TURN-01')).toContainText('Gender');

  await findCard(page, 'TURN-01').click();
  await pressButton(page, 'Accept for this cable');
  await expect(findButton(page, 'Warn again')).toBeVisible();
  await saveCable(page);
  await expect(findCard(page, 'TURN-01')).not.toContainText('Gender');
});
