import {
  CHURCH,
  fillFields,
  findButton,
  findCard,
  findHeading,
  findOption,
  findScreen,
  openApp,
  openEmptyProject,
  pressButton,
  pressOption,
  pressRowMenuItem,
  reloadApp,
} from '../support/app';
import { expect, test } from '../support/test';

test('acceptance check 1: a project saves offline and appears on Projects, with no sign-in', async ({
  page,
  context,
}) => {
  await openApp(page, 'seed=none');
  await expect(findHeading(page, 'No projects yet')).toBeVisible();
  // A phone has its fonts and icon on disk, whereas a browser fetches them on demand.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await page.locator('link[rel~=icon]').evaluate((link) => (link.href = 'data:,'));
  await context.setOffline(true);

  await pressButton(page, 'Create');
  await fillFields(page, {
    Name: 'Town Hall',
    Client: 'Borough Council',
    'Site address': '1 High Street',
  });
  await pressButton(page, 'Save');
  await expect(findButton(page, 'Edit project')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findCard(page, 'Town Hall')).toContainText('Borough Council · 1 High Street');
  await expect(page.getByText(/sign.?in|log.?in/i)).toHaveCount(0);
});

test('search ignores case and accents', async ({ page }) => {
  await openEmptyProject(page, { name: 'Église du Port', query: 'seed=sample' });
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('EGLISE');

  await expect(findCard(page, 'Église du Port')).toBeVisible();
  await expect(findCard(page, CHURCH)).toBeHidden();
});

test('a long press offers Duplicate', async ({ page }) => {
  await openEmptyProject(page);
  await pressButton(page, 'Back');

  await findCard(page, 'Test job').click({ delay: 900 });
  await pressButton(page, 'Duplicate');

  await expect(findCard(page, 'Test job (copy)')).toBeVisible();
});

test('cancelling a delete keeps the project', async ({ page }) => {
  await openApp(page);

  await pressRowMenuItem(page, CHURCH, 'Delete');
  await pressButton(page, 'Cancel');
  await reloadApp(page);

  await expect(findCard(page, CHURCH)).toBeVisible();
});

test('the chosen appearance survives a restart', async ({ page }) => {
  await openApp(page, 'seed=none');
  await pressButton(page, 'Settings');

  await pressOption(page, 'Dark');
  await reloadApp(page);

  await expect(findOption(page, 'Dark')).toBeChecked();
  await expect(findScreen(page)).toHaveCSS('background-color', 'rgb(14, 18, 25)');
});

test('a database that cannot be opened gives an error screen, and opens whole on retry', async ({
  page,
  context,
}) => {
  const firstTab = await context.newPage();
  await openEmptyProject(firstTab);

  await page.goto('/');
  await expect(findScreen(page)).toContainText('open in another tab');
  await firstTab.close();

  await expect(async () => {
    await pressButton(page, 'Try again');
    await expect(findCard(page, 'Test job')).toBeVisible({ timeout: 5_000 });
  }).toPass();
});
