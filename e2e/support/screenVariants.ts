import type { Page } from '@playwright/test';

export interface ScreenEntry {
  /** Kebab case. It names the test and the PNG files. */
  name: string;
  /** Starts from a blank page, and ends once the screen is drawn. */
  open(page: Page): Promise<unknown>;
}

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 768, height: 1024 },
];

/** Resolves once the DOM has not changed for 150 ms. Lists measure and redraw over several frames. */
function waitForStableDom(page: Page) {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        let timer;
        const observer = new MutationObserver(restartTimer);
        function restartTimer() {
          clearTimeout(timer);
          timer = setTimeout(() => resolve(observer.disconnect()), 150);
        }
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        requestAnimationFrame(() => requestAnimationFrame(restartTimer));
      }),
  );
}

/** Shows the open screen at each width, in light and dark, and calls `inspectVariant` for each. */
export async function forEachVariant(
  page: Page,
  inspectVariant: (variantName: string) => Promise<unknown>,
) {
  await waitForStableDom(page);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDom(page);
      await inspectVariant(`${viewport.width}-${colorScheme}`);
    }
  }
}
