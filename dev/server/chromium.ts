import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import type { Browser } from 'playwright-core';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  `${process.env.LOCALAPPDATA}\\Chromium\\Application\\chrome.exe`,
  `${process.env.PROGRAMFILES}\\Google\\Chrome\\Application\\chrome.exe`,
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    INSTALL_PATHS.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  // Playwright's own SIGTERM handler would keep a server alive after it is told to stop.
  return chromium.launch({
    executablePath: findChromium(),
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}
