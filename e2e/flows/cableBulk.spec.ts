import {
  fillFields,
  findField,
  findHeading,
  findOverlay,
  MEETING_ROOMS,
  pressButton,
  pressOption,
  setDevOptions,
} from '../support/app';
import {
  expectFirstLabels,
  filterCables,
  findCableRow,
  openSampleCables,
  pressCablesMenuItem,
  searchCables,
  selectCables,
  startBulkChange,
} from '../support/cableList';
import { expect, test } from '../support/test';

test("one room's 18 cables reach 11 existing rooms within 10 interactions", async ({ page }) => {
  await openSampleCables(page, 'List', MEETING_ROOMS);
  await test.step('add 8 rooms to the 3 that the job has', async () => {
    await pressCablesMenuItem(page, 'Select all');
    await pressButton(page, 'Copy to rooms');
    await pressButton(page, 'Add rooms');
    await findOverlay(page).getByRole('textbox').fill('Room 205 to Room 212');
    await pressButton(page, 'Add 8 rooms');
    for (const name of ['Close', 'Close', 'Stop selecting']) await pressButton(page, name);
  });
  const interactions = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    for (const type of ['pointerdown', 'input'])
      document.addEventListener(type, () => (counter.count += 1), true);
    return counter;
  });

  await filterCables(page, 'Boardroom');
  await pressCablesMenuItem(page, 'Select all');
  await pressButton(page, 'Copy to rooms');
  await pressButton(findOverlay(page), 'Select all');
  await pressButton(page, 'Show new labels');
  await expect(findOverlay(page)).toContainText(
    /NET-01\s*NET-04\s*1 × 38 m · Comms room to Huddle 1/,
  );
  await pressButton(page, 'Add 198 cables');

  await expect(page.getByPlaceholder('Search 216 cables')).toBeVisible();
  expect(await interactions.jsonValue()).toEqual({ count: 9 });
  await filterCables(page, 'Room 212');
  await expect(page.getByText('Showing 18 cables')).toBeVisible();
  await expectFirstLabels(page, ['NET-34', 'NET-35', 'NET-36']);
});

test.describe('with two rows selected', () => {
  const LABELS = ['MIC-01…08', 'MIC-17…24'];

  test.beforeEach(async ({ page }) => {
    await openSampleCables(page);
    await selectCables(page, LABELS);
  });

  async function expectOnlySelectionToShow(page, text) {
    for (const label of LABELS) await expect(findCableRow(page, label)).toContainText(text);
    await expect(findCableRow(page, 'MIC-09…16')).not.toContainText(text);
  }

  async function submitLength(page, text) {
    await startBulkChange(page, 'Length');
    await fillFields(page, { 'Length each': text });
    await pressButton(page, 'Change 16 cables');
  }

  test('a new length applies to both', async ({ page }) => {
    await submitLength(page, `12'6"`);
    await expectOnlySelectionToShow(page, '8 × 12.5 ft');
  });

  test('a length over the limit is refused', async ({ page }) => {
    await submitLength(page, '1001');
    await expect(findOverlay(page)).toContainText('The length can be at most 1,000 ft.');
  });

  test('with storage full, the typed length stays open', async ({ page }) => {
    await setDevOptions(page, { isStorageFull: true });
    await submitLength(page, '50');
    await expect(page.getByRole('alert')).toContainText('Storage is full');
    await expect(findField(page, 'Length each')).toHaveValue('50');
  });

  test('a new cable applies to both', async ({ page }) => {
    await startBulkChange(page, 'Cable');
    await findOverlay(page).getByRole('searchbox').fill('9451P');
    await findOverlay(page).getByText('Belden 9451P').click();
    await expectOnlySelectionToShow(page, 'Belden 9451P');
  });

  test('a new jacket colour applies to both', async ({ page }) => {
    await startBulkChange(page, 'Jacket colour');
    await pressOption(findOverlay(page), 'Orange');
    await searchCables(page, 'orange');
    await expectFirstLabels(page, LABELS);
  });

  test('a new end applies to both', async ({ page }) => {
    await startBulkChange(page, 'End A');
    await pressOption(page, 'Male');
    await pressButton(page, 'Done');
    await expectOnlySelectionToShow(page, 'XLR 3 male panel');
  });

  test('Delete removes both, and Undo restores them', async ({ page }) => {
    await pressButton(page, 'Delete');
    await expect(findHeading(page, 'Cables')).toBeVisible();
    await expectFirstLabels(page, ['MIC-09…16', 'RET-01…02']);
    await pressButton(page, 'Undo');
    await expectFirstLabels(page, ['MIC-01…08', 'MIC-09…16', 'MIC-17…24']);
  });
});
