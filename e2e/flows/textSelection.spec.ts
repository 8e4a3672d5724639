import { findField } from '../support/app';
import { openNewCable } from '../support/cableEditor';
import { expect, test } from '../support/test';

async function openFilledLengthField(page) {
  await openNewCable(page);
  const field = findField(page, 'Length each');
  await field.fill('25');
  await field.blur();
  return field;
}

test('typing after a tap replaces a length', async ({ page }) => {
  const field = await openFilledLengthField(page);

  await field.click({ delay: 100 });
  await page.keyboard.type('10.5');

  await expect(field).toHaveValue('10.5');
});

test('a key typed before any timer has fired is kept', async ({ page }) => {
  await page.clock.install();
  const field = await openFilledLengthField(page);
  await page.clock.pauseAt(Date.now() + 60_000);

  await field.focus();
  await page.keyboard.type('1');
  await page.clock.runFor(100);
  await page.keyboard.type('0.5');

  await expect(field).toHaveValue('10.5');
});
