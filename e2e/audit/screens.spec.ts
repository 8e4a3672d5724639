import { AxeBuilder } from '@axe-core/playwright';
import { SCREENS } from '../screens';
import { forEachVariant } from '../support/screenVariants';
import { expect, test } from '../support/test';

async function listAxeViolations(page) {
  // Legacy mode runs the same rules without opening a second page. It only skips foreign iframes.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

function listSmallTargets(page) {
  const controls = page.locator(
    'button, input, textarea, a, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
  );
  return controls
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.offsetWidth < 48 || element.offsetHeight < 48)
        .map(
          (element) =>
            `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} × ${element.offsetHeight}`,
        ),
    );
}

/** Lists text that extends past the window, other than inside a row that scrolls sideways. */
function listOverflowingText(page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      const isInsideScroller = (element) =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || isInsideScroller(element.parentElement));
      return elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter(
          (element) =>
            element.getBoundingClientRect().right > window.innerWidth + 1 &&
            !isInsideScroller(element),
        )
        .map((element) => element.textContent);
    });
}

function measurePageOverflow(page) {
  return page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
}

for (const { name, open } of SCREENS) {
  test(name, async ({ page }) => {
    await open(page);
    await forEachVariant(page, async (variantName) => {
      expect(await listAxeViolations(page), `axe violations at ${variantName}`).toEqual([]);
      expect(await listSmallTargets(page), `targets under 48 px at ${variantName}`).toEqual([]);
      expect(await listOverflowingText(page), `overflowing text at ${variantName}`).toEqual([]);
      expect(await measurePageOverflow(page), `horizontal scroll at ${variantName}`).toBe(0);
    });
  });
}
