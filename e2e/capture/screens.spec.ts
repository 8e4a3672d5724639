import { SCREENS } from '../screens';
import { forEachVariant } from '../support/screenVariants';
import { test } from '../support/test';

for (const { name, open } of SCREENS) {
  test(name, async ({ page }) => {
    await open(page);
    await forEachVariant(page, (variantName) =>
      page.screenshot({ path: `screens/${name}.${variantName}.png` }),
    );
  });
}
