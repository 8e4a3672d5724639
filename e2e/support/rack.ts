import type { Page } from '@playwright/test';
import {
  fillFields,
  findCard,
  findHeading,
  findOverlay,
  findScreen,
  pressButton,
  pressOption,
} from './app';
import { expect } from './test';

export async function addGear(
  page: Page,
  name: string,
  { plug = 'C13', hasScrews = true, ...textByLabel } = {},
) {
  await pressButton(page, 'Add gear');
  await fillFields(page, { Name: name, Depth: '10', ...textByLabel });
  await findCard(page, 'Power plug').click();
  await pressOption(findOverlay(page), new RegExp(`^${plug}`));
  await expect(findCard(page, 'Power plug')).toContainText(plug);
  if (!hasScrews) await page.getByRole('switch', { name: 'Rack screws' }).click();
  await pressButton(page, 'Save');
  await expect(findHeading(page, 'Rack plan')).toBeVisible();
}

/** Asserts a figure of the summary card, such as "Screws: 16". */
export async function expectFigure(page: Page, name: string) {
  await expect(findScreen(page).getByRole('group', { name, exact: true })).toBeVisible();
}

/** Lists the gear from top to bottom. The list recycles its rows, so DOM order is not display order. */
export function listGearNames(page: Page) {
  return page
    .getByRole('button', { name: /\d RU/ })
    .evaluateAll((panels) =>
      panels
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((panel) => panel.ariaLabel?.split(' · ')[0]),
    );
}
