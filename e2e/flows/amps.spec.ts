import {
  fillFields,
  findButton,
  findCard,
  findField,
  findHeading,
  findOverlay,
  pressButton,
  pressOption,
  pressRowMenuItem,
  reloadApp,
} from '../support/app';
import { printSection } from '../support/equipment';
import { openEmptySection, openSampleSection } from '../support/sections';
import { expect, test } from '../support/test';

test('an amplifier is added, edited, reloaded, printed, deleted and restored', async ({ page }) => {
  const lobbyStrip = findButton(
    page,
    'Output 1 · Lobby · 70 V · 55.6 Ω · 90 W of taps · −6 dB · Limiter 100 W',
  );
  await openEmptySection(page, 'Amps');
  await pressButton(page, 'Add amplifier');
  await fillFields(page, { Name: 'Zone amp' });
  await pressOption(page, '2');
  await pressButton(page, 'Save');
  await pressButton(page, /^Output 1/);
  await pressOption(page, '70 V');
  await fillFields(page, {
    Drives: 'Lobby',
    'Sum of the taps': '12 x 7.5',
    Gain: '-6',
    Limiter: '100 W',
  });
  await pressButton(page, 'Save and next');
  await expect(findField(page, 'Output')).toHaveValue('2');
  await fillFields(page, { Load: '8' });
  await pressButton(page, 'Save');
  await expect(findButton(page, 'Output 2 · Lo-Z · 8 Ω')).toBeVisible();

  await reloadApp(page);
  await expect(lobbyStrip).toBeVisible();

  const pdf = await printSection(page, 'Amps', 'Amplifiers');
  expect(pdf.text).toContain(
    'Output 1 Lobby Gain −6 dB Mode 70 V Load 55.6 Ω 90 W of taps Limiter 100 W',
  );

  await pressRowMenuItem(page, 'Zone amp', 'Delete');
  await expect(findHeading(page, 'No amplifiers yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(lobbyStrip).toBeVisible();
});

test('channels are added together, duplicated, deleted and restored', async ({ page }) => {
  await openSampleSection(page, 'Amps');
  const amp = page.getByRole('group', { name: 'Amp, mains' });
  await pressButton(amp, 'Add channels');
  await pressButton(findOverlay(page), '4 channels');
  await expect(findButton(amp, /^Output/)).toHaveCount(12);

  await pressRowMenuItem(page, 'Sub left', 'Duplicate');
  await expect(findButton(amp, /^Output 13 · Sub left · Lo-Z · 4 Ω/)).toBeVisible();

  await pressRowMenuItem(page, 'Main right', 'Delete');
  await expect(findCard(amp, 'Main right')).toHaveCount(0);
  await pressButton(page, 'Undo');
  await expect(findButton(amp, /^Output/).nth(1)).toContainText('Main right');
});
