import pLimit from 'p-limit';
import type { Page } from 'playwright-core';
import type { PageLayout } from '@/lib/pdf/printer';
import { POINTS_PER_INCH } from '../../lib/pdf/pageLayout';
import { launchChromium } from './chromium';

const enqueue = pLimit(1);
let cachedPage: Page | undefined;

async function openPage(): Promise<Page> {
  const browser = await launchChromium();
  return browser.newPage({ javaScriptEnabled: false, offline: true });
}

/** Prints as expo-print does on Android: scripts off, and margins from the HTML's `@page` rule. */
export function printWithChromium(html: string, { width, height }: PageLayout): Promise<Buffer> {
  return enqueue(async () => {
    if (!cachedPage || cachedPage.isClosed()) cachedPage = await openPage();
    await cachedPage.setContent(html);
    return cachedPage.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
    });
  });
}
