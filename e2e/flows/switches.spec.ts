import {
  fillFields,
  findButton,
  findCard,
  findHeading,
  findOverlay,
  pressButton,
  pressOption,
  pressRowMenuItem,
  reloadApp,
} from '../support/app';
import { chooseSegment, printSection } from '../support/equipment';
import { openEmptySection, openSampleSection } from '../support/sections';
import { expect, test } from '../support/test';

test('a switch is added, edited, reloaded, printed, deleted and restored', async ({ page }) => {
  await openEmptySection(page, 'Switches');
  await pressButton(page, 'Add switch');
  await fillFields(page, {
    Name: 'Core',
    'Management address': '10.0.0.2',
    'First port': '1/A1',
    'Programming notes': 'IGMP on',
  });
  await pressButton(page, 'Save');
  await findCard(page, '24 ports').click();

  await pressButton(page, 'Edit a range');
  await pressButton(page, /^From port/);
  await pressOption(findOverlay(page), '1/A2');
  await pressButton(page, /^To port/);
  await pressOption(findOverlay(page), '1/A10');
  await chooseSegment(page, 'VLAN', 'Set');
  await fillFields(page, { VLAN: '20' });
  await chooseSegment(page, 'PoE', 'On');
  await pressButton(page, 'Change 9 ports');

  await pressButton(page, 'Port 1/A1');
  await fillFields(page, { VLAN: '4094', Description: 'Uplink' });
  await pressButton(page, 'Save');
  await expect(findButton(page, 'Port 1/A1 · VLAN 4094 · Uplink')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findHeading(page, 'Switches')).toBeVisible();

  await reloadApp(page);
  await expect(findCard(page, 'Core')).toContainText('24 ports · 9 with PoE');

  const pdf = await printSection(page, 'Switches', 'Network switches');
  expect(pdf.text).toContain('Core Management address 10.0.0.2');
  expect(pdf.text).toMatch(
    /IGMP on .* 1\/A1 4094 Uplink 1\/A2 20 PoE .* 1\/A10 20 PoE 1\/A11 1\/A12/,
  );

  await pressRowMenuItem(page, 'Core', 'Delete');
  await expect(findHeading(page, 'No switches yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findCard(page, 'Core')).toContainText('24 ports · 9 with PoE');
});

test('ports are added together, duplicated, deleted and restored', async ({ page }) => {
  const findTotals = (text: string) => page.getByText(text).filter({ visible: true });
  await openSampleSection(page, 'Switches');
  await findCard(page, 'Network switch').click();
  await pressButton(page, 'Add ports');
  await expect(page.getByText('Adds ports 25 to 32.')).toBeVisible();
  await pressButton(page, 'Add');
  await expect(findTotals('32 ports · 6 with PoE')).toBeVisible();

  await pressRowMenuItem(page, 'Stage left', 'Duplicate');
  await expect(findTotals('33 ports · 7 with PoE')).toBeVisible();

  await pressRowMenuItem(page, 'Amp, lobby', 'Delete');
  await expect(findTotals('32 ports · 7 with PoE')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findButton(page, 'Port 3 · VLAN 10 · Amp, lobby')).toBeVisible();
});
