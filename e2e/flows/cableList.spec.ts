import {
  fillFields,
  findButton,
  findField,
  openEmptyProject,
  openSampleProject,
  pressButton,
  pressOption,
  pressRowMenuItem,
  pressTab,
  reloadApp,
} from '../support/app';
import { addCable } from '../support/cableEditor';
import {
  expectFirstLabels,
  filterCables,
  findCableRow,
  findCableRows,
  openSampleCables,
  pressCablesMenuItem,
  readRowLabels,
  searchCables,
  sortCables,
} from '../support/cableList';
import { expect, test } from '../support/test';

test('a row shows the label, cut, total, both ends, cable and progress', async ({ page }) => {
  await openSampleCables(page);
  const row = findCableRow(page, 'MIC-17…24');
  await expect(row).toHaveText(
    /8 × 90 ft.*720 ft.*XLR 3 female panel.*XLR 3 male.*Line · Belden 9451.*Cut 5 of 8/s,
  );
  await expect(row.getByRole('img', { name: /^End [AB]/ })).toHaveCount(2);
});

test('the empty list prompts for the first cable', async ({ page }) => {
  await openEmptyProject(page);
  await pressTab(page, 'Cables');
  await pressButton(page, 'Add the first cable');
  await expect(findField(page, 'Length each')).toBeEmpty();
});

test('a search finds a row by the label of one piece, and totals the matches', async ({ page }) => {
  await openSampleCables(page);
  await expect(page.getByPlaceholder('Search 114 cables · 5,942 ft')).toBeVisible();
  await searchCables(page, 'spk-06');
  await expect.poll(() => readRowLabels(page)).toEqual(['SPK-05…08']);
  await expect(page.getByText('Showing 4 cables · 300 ft')).toBeVisible();
});

test('Show all clears a search that matches nothing', async ({ page }) => {
  await openSampleCables(page);
  await page.getByRole('searchbox').pressSequentially('toslink');
  await pressButton(page, 'Show all');
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expectFirstLabels(page, ['MIC-01…08']);
});

test('filters that match nothing can be cleared', async ({ page }) => {
  await openSampleCables(page);
  await filterCables(page, 'Lobby');
  await expect.poll(() => readRowLabels(page)).toEqual(['LOB-01', 'LOB-02…12']);
  await filterCables(page, 'Tested');
  await pressButton(page, 'Show all');
  await expectFirstLabels(page, ['MIC-01…08']);
});

test('a sort can be kept as the own order', async ({ page }) => {
  await openSampleCables(page);
  await sortCables(page, 'Label');
  await pressCablesMenuItem(page, 'Keep this as my own order');
  await reloadApp(page);
  await expectFirstLabels(page, ['ANT-01…02', 'CAM-01', 'CAM-02']);
});

test('a row moves to before the row that is tapped', async ({ page }) => {
  await openSampleCables(page);
  await pressRowMenuItem(page, 'MIC-17…24', 'Move');
  await findCableRow(page, 'MIC-09…16').click();
  await expectFirstLabels(page, ['MIC-01…08', 'MIC-17…24', 'MIC-09…16']);
});

test('a duplicate follows its source, with the next free label', async ({ page }) => {
  await openSampleCables(page);
  await pressRowMenuItem(page, 'MIC-01…08', 'Duplicate');
  await expectFirstLabels(page, ['MIC-01…08', 'MIC-25…32', 'MIC-09…16']);
});

test('a deleted row comes back in its position with Undo', async ({ page }) => {
  await openSampleCables(page);
  await pressRowMenuItem(page, 'MIC-09…16', 'Delete');
  await expectFirstLabels(page, ['MIC-01…08', 'MIC-17…24']);
  await pressButton(page, 'Undo');
  await expectFirstLabels(page, ['MIC-01…08', 'MIC-09…16', 'MIC-17…24']);
});

test('the list scrolls to a cable that was just added', async ({ page }) => {
  await openSampleCables(page);
  await addCable(page, { lead: 'Mic lead', label: 'NEW-01', length: '10' });
  await expect(findCableRow(page, 'NEW-01')).toBeInViewport({ ratio: 1 });
});

test('500 rows open with fewer than 60 mounted', async ({ page }) => {
  await openSampleProject(page, 'Large job', 'seed=large');
  await pressTab(page, 'Cables');
  await expect(findCableRows(page).nth(3)).toBeVisible();
  expect(await findCableRows(page).count()).toBeLessThan(60);
});

test('a new cable that the search would hide clears the search', async ({ page }) => {
  await openSampleCables(page);
  await searchCables(page, 'CAM');
  await addCable(page, { lead: 'Mic lead', label: 'Lectern', length: '10' });
  await expect(findCableRow(page, 'Lectern')).toBeInViewport();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test.beforeEach(async ({ page }) => {
    await openSampleCables(page);
    await findCableRow(page, 'MIC-01…08').click();
    await fillFields(page.getByRole('region', { name: 'Detail' }), { 'Length each': '65' });
  });

  test('a save shows in the list beside the editor', async ({ page }) => {
    await pressButton(page, 'Save');
    await expect(findCableRow(page, 'MIC-01…08')).toContainText('520 ft');
    await expect(findField(page, 'Length each')).toHaveValue('65');
  });

  test('a length typed in feet survives a change of the project to metres', async ({ page }) => {
    await pressTab(page, 'Hub');
    await pressButton(page, 'Edit project');
    await pressOption(page, 'Metres (m)');
    await pressButton(page, 'Save');
    await pressTab(page, 'Cables');
    await pressButton(page, 'Save');
    await expect(findCableRow(page, 'MIC-01…08')).toContainText('8 × 19.812 m');
  });

  test('opening another row asks about unsaved changes', async ({ page }) => {
    await findCableRow(page, 'MIC-09…16').click();
    await expect(findButton(page, 'Keep editing')).toBeVisible();
    await pressButton(page, 'Discard');
    await expect(findField(page, 'Length each')).toHaveValue('75');
  });
});
