import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium';

// Not the dev server's port, so that the tests can run beside it.
const port = process.env.TEST_PORT ?? '8091';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: { command: 'npm run preview', env: { PORT: port }, url: `http://127.0.0.1:${port}` },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'audit', testDir: 'e2e/audit' },
    { name: 'screens', testDir: 'e2e/capture' },
    { name: 'webkit-print', testDir: 'e2e/webkit' },
  ],
});
