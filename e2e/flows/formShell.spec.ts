import {
  fillFields,
  findButton,
  findCard,
  findField,
  findHeading,
  openApp,
  pressButton,
  reloadApp,
  setDevOptions,
} from '../support/app';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, 'seed=none');
  await pressButton(page, 'Create');
});

test('an invalid form shows the error and stays open', async ({ page }) => {
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Give the project a name.');
});

test('two fast taps on Save make one record', async ({ page }) => {
  await fillFields(page, { Name: 'Town Hall' });

  await findButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(findButton(page, 'Edit project')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findCard(page, 'Town Hall')).toHaveCount(1);
});

test('a draft is offered again after a restart', async ({ page }) => {
  await fillFields(page, { Name: 'Town Hall' });

  await reloadApp(page);
  await pressButton(page, 'Restore draft');

  await expect(findField(page, 'Name')).toHaveValue('Town Hall');
});

test('leaving a restored draft asks first', async ({ page }) => {
  await fillFields(page, { Name: 'Town Hall' });
  await reloadApp(page);
  await pressButton(page, 'Restore draft');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(findField(page, 'Name')).toHaveValue('Town Hall');
});

test('discarded changes are not offered again', async ({ page }) => {
  await fillFields(page, { Name: 'Town Hall' });

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Create');

  await expect(findHeading(page, 'New project')).toBeVisible();
  await expect(findButton(page, 'Restore draft')).toBeHidden();
});

test('with storage full the form stays open, and saves once there is room', async ({ page }) => {
  await setDevOptions(page, { isStorageFull: true });
  await fillFields(page, { Name: 'Town Hall' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Storage is full');

  await setDevOptions(page, { isStorageFull: false });
  await pressButton(page, 'Save');

  await expect(findHeading(page, 'Town Hall')).toBeVisible();
});
