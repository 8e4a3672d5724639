import { groupBy } from 'es-toolkit';
import {
  fillFields,
  findCard,
  findHeading,
  MEETING_ROOMS,
  pressButton,
  pressOption,
  pressRowMenuItem,
  pressTab,
  reloadApp,
} from '../support/app';
import { exportPdf } from '../support/pdf';
import { addGear, expectFigure, listGearNames } from '../support/rack';
import { openEmptySection, openSampleSection, reloadSection } from '../support/sections';
import { expect, test } from '../support/test';

async function expectTopGear(page, expectedNames: string[]) {
  await expect
    .poll(async () => (await listGearNames(page)).slice(0, expectedNames.length))
    .toEqual(expectedNames);
}

test('acceptance check 4: two 2 RU items with screws and a 1 RU item without need 16 screws', async ({
  page,
}) => {
  await openEmptySection(page, 'Rack');
  await addGear(page, 'Amp 1', { 'RU height': '2' });
  await addGear(page, 'Amp 2', { 'RU height': '2' });
  await addGear(page, 'Player', { hasScrews: false });
  await expectFigure(page, 'RU: 5');
  await expectFigure(page, 'Screws: 16');
});

test('acceptance check 5: 10 A and 5 A need 2 circuits, and 5 A alone needs 1', async ({
  page,
}) => {
  await openEmptySection(page, 'Rack');
  await addGear(page, 'Sub amp', { Draw: '10' });
  await addGear(page, 'Fill amp', { Draw: '5' });
  await expectFigure(page, 'Circuits: 2');
  await pressRowMenuItem(page, 'Sub amp', 'Delete');
  await expectFigure(page, 'Circuits: 1');
});

test('acceptance check 6: the power summary lists C13: 2 and NEMA5-15: 1', async ({ page }) => {
  await openEmptySection(page, 'Rack');
  await addGear(page, 'Switch', { Plugs: '2' });
  await addGear(page, 'Conditioner', { plug: 'NEMA5-15' });
  const connectors = page.getByRole('group', { name: 'Power connectors' });
  await expect(connectors.getByText(':')).toHaveText(['C13: 2', 'NEMA5-15: 1']);
});

test('gear is added, edited, reloaded, printed, deleted and restored', async ({ page }) => {
  await openEmptySection(page, 'Rack');
  await addGear(page, 'Amp');
  await findCard(page, 'draw unknown').click();
  await fillFields(page, { Name: 'Amp <mains>', Depth: '16 1/2', Draw: '7,5' });
  await pressButton(page, 'Save');
  await expect(findHeading(page, 'Rack plan')).toBeVisible();

  await reloadSection(page, 'Rack');
  await expect(findCard(page, 'Amp <mains>')).toContainText('16½ in · C13 · 7.5 A');

  const pdf = await exportPdf(page, { sections: ['Rack plan'] });
  expect(pdf.text).toContain('Circuit 1 Amp <mains> 7.5 A');

  await pressTab(page, 'Rack');
  await pressRowMenuItem(page, 'Amp <mains>', 'Delete');
  await expect(findHeading(page, 'No gear yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findCard(page, 'Amp <mains>')).toBeVisible();
});

test('changing the unit of a stored depth converts it', async ({ page }) => {
  await openSampleSection(page, 'Rack');
  await findCard(page, 'Network switch').first().click();
  await pressOption(page, 'mm');
  await pressButton(page, 'Save');
  await expect(findCard(page, 'Network switch')).toContainText('254 mm');
});

test('a 7 A amp and two copies of it show both circuit counts and a split', async ({ page }) => {
  await openEmptySection(page, 'Rack');
  await addGear(page, 'Sub amp', { Draw: '7' });
  await pressRowMenuItem(page, 'Sub amp', 'Duplicate');
  await pressRowMenuItem(page, 'Sub amp (copy)', 'Duplicate');
  await expect(page.getByText('2 by total load, 3 with each device on one circuit')).toBeVisible();
  await expect(page.getByRole('listitem').last()).toHaveText(
    /Circuit 3.*7 A of 12.8 A.*Sub amp \(copy 2\)/,
  );
});

test('the settings show the usable current as it is typed, and change the sums', async ({
  page,
}) => {
  await openEmptySection(page, 'Rack');
  await addGear(page, 'Amp', { Draw: '15' });
  await pressButton(page, 'Rack settings');
  await expect(page.getByText('12.8 A usable on each circuit')).toBeVisible();
  await fillFields(page, { 'Breaker rating': '20', 'Screws per RU': '2' });
  await expect(page.getByText('16 A usable on each circuit')).toBeVisible();
  await pressButton(page, 'Save');
  await expectFigure(page, 'Circuits: 1');
  await expectFigure(page, 'Screws: 2');
});

test('one tap takes the rating of the surveyed outlet', async ({ page }) => {
  await openSampleSection(page, 'Rack', MEETING_ROOMS);
  await pressButton(page, 'Use 13 A');
  await expect(page.getByText('13 A × 0.8 = 10.4 A usable')).toBeVisible();
});

test('the row menu reorders the elevation', async ({ page }) => {
  await openSampleSection(page, 'Rack');
  await pressRowMenuItem(page, 'DSP', 'Move to top');
  await expectTopGear(page, ['DSP', 'Power conditioner', 'Patch panel']);
  await pressRowMenuItem(page, 'DSP', 'Move down');
  await expectTopGear(page, ['Power conditioner', 'DSP', 'Patch panel']);
});

test('holding and dragging an item stores the new order', async ({ page }) => {
  await openSampleSection(page, 'Rack');
  const panel = findCard(page, 'Power conditioner');
  const restingColor = await panel.evaluate((element) => getComputedStyle(element).backgroundColor);
  await panel.hover();
  const target = await findCard(page, 'Network switch').boundingBox();
  await page.mouse.down();
  await expect(panel).not.toHaveCSS('background-color', restingColor);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('status')).toContainText('Moved Power conditioner');

  await reloadApp(page);
  await expectTopGear(page, ['Patch panel', 'Network switch', 'Power conditioner', 'DSP']);
});

test('0 RU gear stands beside the rack, and opens from there', async ({ page }) => {
  await openSampleSection(page, 'Rack', MEETING_ROOMS);
  const strip = findCard(page, 'Vertical power strip');
  await strip.hover();
  const stripBox = await strip.boundingBox();
  const topPanelBox = await findCard(page, 'Network switch').boundingBox();
  expect(stripBox.x).toBeGreaterThan(topPanelBox.x + topPanelBox.width);
  expect(stripBox.y).toBeLessThan(topPanelBox.y);
  await strip.click();
  await expect(findHeading(page, 'Edit gear')).toBeVisible();
});

test('the printed elevation is to scale', async ({ page }) => {
  await openSampleSection(page, 'Rack');
  const pdf = await exportPdf(page, { sections: ['Rack plan'] });
  const { items } = pdf.pages.find((pdfPage) => pdfPage.text.includes('to scale'));
  const lines = Object.values(groupBy(items, (item) => item.y.toFixed(1)));
  const findY = (word: string) =>
    lines.find((line) =>
      line
        .map((item) => item.text)
        .join('')
        .includes(word),
    )[0].y;
  // Names are centred on their panels: the first pair is 1 RU apart, and the second 8.5 RU.
  const unitHeight = findY('Wireless') - findY('DSP');
  expect((findY('lobby') - findY('DSP')) / unitHeight).toBeCloseTo(8.5, 1);
});
