import { findHeading, openSampleProject, pressButton, pressTab } from '../support/app';
import { expect, test } from '../support/test';

test('a list of 500 cables keeps under 60 rows mounted while another screen covers it', async ({
  page,
}) => {
  await openSampleProject(page, 'Large job', 'seed=large');
  await pressTab(page, 'Cables');
  const mountedRows = page.locator('button [aria-label^="End A: "]');
  await expect(mountedRows.nth(3)).toBeVisible();

  await pressButton(page, 'Add cable');
  await pressButton(page, /^End A/);
  await expect(findHeading(page, 'End A')).toBeVisible();

  expect(await mountedRows.count()).toBeLessThan(60);
});
