import {
  fillFields,
  findCard,
  findField,
  findHeading,
  findOverlay,
  openEmptyProject,
  pressButton,
  pressOption,
  pressTab,
} from '../support/app';
import {
  addCable,
  fillCable,
  findPickerField,
  findSwitch,
  saveAsLead,
  saveCable,
} from '../support/cableEditor';
import { expect, test } from '../support/test';

const RED_HEATSHRINK = { size: '3/8', length: '1', colour: 'Red' };

/** Counts, inside the page, each tap and each typed value that `interact` causes. */
async function countInteractions(page, interact: () => Promise<void>) {
  await page.evaluate(() => {
    window.interactionCount = 0;
    for (const type of ['pointerdown', 'input']) {
      document.addEventListener(type, () => (window.interactionCount += 1), { capture: true });
    }
  });
  await interact();
  return page.evaluate(() => window.interactionCount);
}

async function expectMicLeads(page, label: string) {
  const row = findCard(page, label);
  await expect(row).toContainText('4 × 10 ft');
  await expect(row).toContainText(/XLR 3 male.*XLR 3 female/);
}

test.beforeEach(async ({ page }) => {
  await openEmptyProject(page);
  await pressTab(page, 'Cables');
});

test('4 × 10 ft XLR male to female takes 13 interactions from an empty list', async ({ page }) => {
  const interactionCount = await countInteractions(page, async () => {
    await pressButton(page, 'Add cable');
    await findPickerField(page, 'Cable type').click();
    await pressButton(page, 'Microphone');
    await pressOption(page, /^Star quad/);
    await findPickerField(page, 'End A').click();
    await pressButton(page, 'XLR');
    await pressButton(page, 'XLR 3');
    await pressOption(page, 'Male');
    await pressButton(page, 'Done');
    await pressButton(page, 'Mate A to B');
    await fillFields(page, { Quantity: '4', 'Length each': '10' });
    await saveCable(page);
  });

  expect(interactionCount).toBe(13);
  await expectMicLeads(page, 'MIC-01…04');
});

test('it takes 5 interactions from a common lead', async ({ page }) => {
  const interactionCount = await countInteractions(page, () =>
    addCable(page, { lead: 'Mic lead', quantity: 4, length: '10' }),
  );

  expect(interactionCount).toBe(5);
  await expectMicLeads(page, 'MIC-01…04');
});

test('it takes 2 interactions after Save and next', async ({ page }) => {
  await pressButton(page, 'Add cable');
  await fillCable(page, { lead: 'Mic lead', quantity: 4, length: '25' });
  await pressButton(page, 'Save and next');
  await expect(findField(page, 'Length each')).toHaveValue('');

  const interactionCount = await countInteractions(page, async () => {
    await fillFields(page, { 'Length each': '10' });
    await saveCable(page);
  });

  expect(interactionCount).toBe(2);
  await expectMicLeads(page, 'MIC-05…08');
});

test('Swap ends moves each end with its heatshrink', async ({ page }) => {
  await pressButton(page, 'Add cable');
  await fillCable(page, { lead: 'Mic lead', endA: { heatshrink: RED_HEATSHRINK } });

  await pressButton(page, 'Swap ends');

  await expect(findPickerField(page, 'End A')).toContainText(/XLR 3 female.*No heatshrink/);
  await expect(findPickerField(page, 'End B')).toContainText(/XLR 3 male.*3\/8 in red, cut\s1\sin/);
});

test('an end used in the project is one tap away, with its heatshrink', async ({ page }) => {
  await addCable(page, { lead: 'Mic lead', endA: { heatshrink: RED_HEATSHRINK }, length: '10' });
  await pressButton(page, 'Add cable');

  await findPickerField(page, 'End B').click();
  await pressButton(findOverlay(page), /^XLR 3 male/);

  await expect(findPickerField(page, 'End B')).toContainText(/XLR 3 male.*3\/8 in red, cut\s1\sin/);
});

test('"Room 101" × 4 is numbered only when the user asks', async ({ page }) => {
  await pressButton(page, 'Add cable');
  await fillCable(page, { lead: 'Mic lead', label: 'Room 101', quantity: 4, length: '10' });
  await expect(findSwitch(page, 'Number each piece')).not.toBeChecked();

  await findSwitch(page, 'Number each piece').click();
  await saveCable(page);

  await expect(findCard(page, 'Room 101…104')).toBeVisible();
});

test('Duplicate opens a copy under the next label', async ({ page }) => {
  await addCable(page, { lead: 'Mic lead', quantity: 4, length: '10' });
  await findCard(page, 'MIC-01').click();

  await pressButton(page, 'Duplicate');
  await saveCable(page);

  await expectMicLeads(page, 'MIC-01…04');
  await expectMicLeads(page, 'MIC-05…08');
});

test('a cable deleted from Cable Detail comes back with Undo', async ({ page }) => {
  await addCable(page, { lead: 'Mic lead', quantity: 4, length: '10' });
  await findCard(page, 'MIC-01').click();
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await expect(findHeading(page, 'No cables yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expectMicLeads(page, 'MIC-01…04');
});

test.describe('a saved lead', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Add cable');
    await fillCable(page, { lead: 'Mic lead', collar: 'Yellow' });
    await saveAsLead(page, 'Stage lead');
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard');
    await pressButton(page, 'Add cable');
  });

  test('fills in a new cable', async ({ page }) => {
    await pressButton(page, 'Stage lead');

    await expect(findPickerField(page, 'Collar')).toContainText('Yellow');
    await expect(findPickerField(page, 'End B')).toContainText('XLR 3 female');
  });

  test('can be renamed', async ({ page }) => {
    await pressButton(page, 'All leads');
    await pressButton(findOverlay(page), 'More');
    await pressButton(page, 'Rename');

    await fillFields(page, { Name: 'Band lead' });
    await pressButton(page, 'Save lead');

    await expect(findCard(findOverlay(page), 'Band lead')).toBeVisible();
  });

  test('can be deleted', async ({ page }) => {
    await pressButton(page, 'All leads');
    await pressButton(findOverlay(page), 'More');

    await pressButton(page, 'Delete');

    await expect(findCard(page, 'Stage lead')).toHaveCount(0);
  });
});
