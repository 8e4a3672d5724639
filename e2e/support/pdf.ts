import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { findScreen, pressButton, pressOption, pressTab } from './app';
import { expect } from './test';

/** Positions are in points from the page's top left corner. `y` is the baseline. */
interface PdfTextItem {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

interface PdfPage {
  width: number;
  height: number;
  items: PdfTextItem[];
  /** In drawing order, with each run of white space as one space. */
  text: string;
}

export type Pdf = Awaited<ReturnType<typeof readPdf>>;

const STANDARD_FONT_DIRECTORY = path.join(
  require.resolve('pdfjs-dist/package.json'),
  '../standard_fonts/',
);

export const removeSpaces = (text: string) => text.replace(/\s+/g, '');

/** An engine splits a line wherever the font subset changes. This joins the pieces again. */
function joinAdjoiningItems(fragments: PdfTextItem[]): PdfTextItem[] {
  const items: PdfTextItem[] = [];
  for (const fragment of fragments) {
    const previous = items.at(-1);
    const isAdjoining =
      previous && Math.hypot(fragment.x - previous.x - previous.width, fragment.y - previous.y) < 1;
    if (isAdjoining) {
      previous.text += fragment.text;
      previous.width = fragment.x + fragment.width - previous.x;
    } else {
      items.push({ ...fragment });
    }
  }
  return items;
}

async function readPage(pageProxy): Promise<PdfPage> {
  const { width, height } = pageProxy.getViewport({ scale: 1 });
  const content = await pageProxy.getTextContent();
  const items = joinAdjoiningItems(
    content.items
      .filter((item) => item.str.trim())
      .map(({ str, transform, ...size }) => ({
        text: str,
        x: transform[4],
        y: height - transform[5],
        width: size.width,
        height: size.height,
      })),
  );
  const text = items.map((item) => item.text).join(' ');
  return { width, height, items, text: text.replace(/\s+/g, ' ').normalize() };
}

export async function readPdf(bytes: Uint8Array) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({
    data: new Uint8Array(bytes),
    standardFontDataUrl: STANDARD_FONT_DIRECTORY,
  }).promise;
  const pageProxies = await Promise.all(
    Array.from({ length: document.numPages }, (_, index) => document.getPage(index + 1)),
  );
  const pages = await Promise.all(pageProxies.map(readPage));
  const text = pages.map((page) => page.text).join(' ');

  /** Decodes every drawn image, in order. `data` holds RGB or RGBA bytes. */
  async function readImages() {
    const images: { pageIndex: number; width: number; height: number; data: Uint8Array }[] = [];
    for (const [pageIndex, pageProxy] of pageProxies.entries()) {
      const { fnArray, argsArray } = await pageProxy.getOperatorList();
      for (const [id] of argsArray.filter((_, index) => fnArray[index] === OPS.paintImageXObject)) {
        const objects = id.startsWith('g_') ? pageProxy.commonObjs : pageProxy.objs;
        const { width, height, data } = await new Promise((resolve) => objects.get(id, resolve));
        images.push({ pageIndex, width, height, data });
      }
    }
    return images;
  }

  async function renderPng(pageIndex: number): Promise<Buffer> {
    const viewport = pageProxies[pageIndex].getViewport({ scale: 2 });
    const { canvas, context } = document.canvasFactory.create(viewport.width, viewport.height);
    await pageProxies[pageIndex].render({ canvasContext: context, viewport }).promise;
    return canvas.encodeSync('png');
  }

  /** Returns the x of the centre of each black mark that the horizontal line at `y` crosses. */
  async function scanLine(pageIndex: number, y: number): Promise<number[]> {
    const scale = 20;
    const viewport = pageProxies[pageIndex].getViewport({ scale, offsetY: -y * scale });
    const { canvas, context } = document.canvasFactory.create(viewport.width, 1);
    await pageProxies[pageIndex].render({ canvasContext: context, viewport }).promise;
    const { data } = context.getImageData(0, 0, canvas.width, 1);
    const line = Array.from({ length: canvas.width }, (_, x) => (data[x * 4] < 100 ? '#' : ' '));
    return [...line.join('').matchAll(/#+/g)].map(
      (mark) => (mark.index + mark[0].length / 2) / scale,
    );
  }

  // The footer is stamped last, as two items.
  const bodyItems = pages.flatMap((page) => page.items.slice(0, -2));
  return {
    byteLength: bytes.length,
    pages,
    text,
    /** Without spaces or footers, to find text that wraps within a word or across pages. */
    unbrokenText: removeSpaces(bodyItems.map((item) => item.text).join('')).normalize(),
    readImages,
    renderPng,
    scanLine,
  };
}

/** Presses Share, on Export or on the sheet that follows a Print action, and reads the PDF. */
export async function sharePdf(page: Page) {
  const downloadEvent = page.waitForEvent('download', { timeout: 150_000 });
  await pressButton(page, 'Share');
  const download = await downloadEvent;
  const pdf = await readPdf(await readFile(await download.path()));
  return { ...pdf, fileName: download.suggestedFilename() };
}

/** Ticks exactly the sections with these titles, such as "Rack plan". */
export async function chooseSections(page: Page, titles: string[]) {
  const checkboxes = findScreen(page).getByRole('checkbox');
  await expect(checkboxes.filter({ hasText: titles[0] })).toBeVisible();
  for (const checkbox of await checkboxes.all()) {
    const text = await checkbox.innerText();
    const checked = titles.some((title) => text.startsWith(title));
    if ((await checkbox.isChecked()) !== checked) await checkbox.click();
    await expect(checkbox).toBeChecked({ checked });
  }
}

/** Exports from any tab of a project. By default it keeps the sections and paper already chosen. */
export async function exportPdf(
  page: Page,
  { sections, paper }: { sections?: string[]; paper?: 'Letter' | 'A4' } = {},
) {
  await pressTab(page, 'Export');
  if (sections) await chooseSections(page, sections);
  if (paper) await pressOption(page, paper);
  return sharePdf(page);
}
