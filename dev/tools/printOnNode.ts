import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createCanvas } from '@napi-rs/canvas';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { createCatalog } from '@/lib/catalog/catalog';
import type { CatalogRows } from '@/lib/catalog/catalog';
import type { ProjectData } from '@/lib/db/tables';
import type { PageLayout, PrintEngine } from '@/lib/pdf/printer';
import { printReport } from '@/lib/pdf/printReport';
import type { EncodedImage } from '@/lib/photos/imageService';
import type { ReportOptions } from '@/lib/report/section';
import { printWithChromium } from '../server/printWithChromium';

const WEBKIT_SCRIPT_PATH = path.resolve(__dirname, '../../.ci/webkit-pdf');

/** Prints as expo-print does on iOS. It needs the system packages that `.ci/run` installs. */
async function printWithWebKit(
  html: string,
  { width, height, margins }: PageLayout,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'crimpsheet-'));
  const htmlPath = path.join(directory, 'report.html');
  const pdfPath = path.join(directory, 'report.pdf');
  const dimensions = [width, height, margins.top, margins.right, margins.bottom, margins.left];
  try {
    await writeFile(htmlPath, html);
    await promisify(execFile)('xvfb-run', [
      '-a',
      WEBKIT_SCRIPT_PATH,
      htmlPath,
      pdfPath,
      ...dimensions.map(String),
    ]);
    return await readFile(pdfPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Sample photos have no files outside the browser, so each is a grey picture of its own shape. */
async function drawBlankPhoto(data: ProjectData, fileName: string): Promise<EncodedImage> {
  const photo = data.photos.find(({ localUri }) => localUri === fileName);
  const width = 200;
  const height = photo ? Math.round((width * photo.height) / photo.width) : width;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = '#8a94a3';
  context.fillRect(0, 0, width, height);
  return { bytes: canvas.encodeSync('jpeg'), width, height };
}

/** Runs the app's own report pipeline on Node. */
export function printOnNode(
  data: ProjectData,
  engine: PrintEngine,
  options: Omit<ReportOptions, 'issuedAt'>,
  catalogRows: CatalogRows = BUILT_IN_CATALOG,
): Promise<Uint8Array> {
  return printReport(
    {
      data,
      catalog: createCatalog(catalogRows),
      options: { ...options, issuedAt: new Date() },
    },
    {
      printer: { engine, printToPdf: engine === 'webkit' ? printWithWebKit : printWithChromium },
      files: { resolveUri: async (fileName) => fileName },
      images: { encodeImage: (fileName) => drawBlankPhoto(data, fileName) },
    },
    { signal: new AbortController().signal, onProgress() {} },
  );
}
