import { expect, test as base } from '@playwright/test';

/** Every browser test also fails on a console error or on a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.stack}`));
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL)
        violations.push(`External request: ${request.url()}`);
    });

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

export { expect };
