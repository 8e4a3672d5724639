// The entry to the renderers and the PDF library. The app loads it with `import()` on first use.
import { compact, sum, sumBy, zip } from 'es-toolkit';
import { flattenBlocks } from '@/lib/report/blocks';
import {
  collectCss,
  composeSection,
  composeShortReport,
  hasCover,
} from '@/lib/report/composeReport';
import { buildEngineCss } from '@/lib/report/document';
import { getReportTitle } from '@/lib/report/exportSettings';
import { renderCover } from '@/lib/report/firstPage';
import type { Html } from '@/lib/report/html';
import { countPhotos } from '@/lib/report/parts/photos';
import type { ReportContext, ReportOptions } from '@/lib/report/section';
import { REPORT_SECTIONS } from '@/lib/report/sectionRegistry';
import { throwIfCancelled } from '@/lib/tasks/task';
import type { TaskControl } from '@/lib/tasks/task';
import { formatDateTime } from '@/lib/text/dates';
import { assemblePdf, countPages } from './assemblePdf';
import { getPageLayout } from './pageLayout';
import type { Printer } from './printer';
import { loadLogoDataUri, loadPhotoDataUri } from './printImages';
import type { ImageSource } from './printImages';
import { printInParts } from './printInParts';

interface PrintServices extends ImageSource {
  printer: Printer;
}

/** Blocks that start on a new page and are printed on their own. */
type Chapter = readonly Html[];
type PrintChapter = (chapter: Chapter) => Promise<Uint8Array[]>;

/** Progress has one step for rendering the HTML, then one for each photo and each chapter. */
function createChapterPrinter(
  chapters: readonly Chapter[],
  options: ReportOptions,
  services: PrintServices,
  control: TaskControl,
): PrintChapter {
  const layout = getPageLayout(options.paper);
  const css = buildEngineCss(services.printer.engine, layout) + collectCss(options);
  const photoCount = sumBy(chapters.flat(), countPhotos);
  let loadedPhotoCount = 0;
  let printedChapterCount = 0;

  function startStep(message: string): void {
    throwIfCancelled(control);
    const completed = 1 + loadedPhotoCount + printedChapterCount;
    control.onProgress({ message, completed, total: photoCount + chapters.length + 1 });
  }

  function loadPhoto(fileName: string): Promise<string | null> {
    loadedPhotoCount += 1;
    startStep(`Photo ${loadedPhotoCount} of ${photoCount}`);
    return loadPhotoDataUri(services, fileName);
  }

  function printHtml(documentHtml: string): Promise<Uint8Array> {
    startStep('Laying out pages');
    return services.printer.printToPdf(documentHtml, layout);
  }

  return async (chapter) => {
    const parts = await printInParts(chapter, { css, loadPhoto, printHtml });
    printedChapterCount += 1;
    return parts;
  };
}

interface Cover {
  parts: Uint8Array[];
  pageCount: number;
}

/** The cover is printed last, when the `pageCounts` of the sections are known. */
async function printCover(
  context: ReportContext,
  logoUri: string | null,
  pageCounts: readonly number[],
  printChapter: PrintChapter,
): Promise<Cover> {
  async function printWithPageCount(coverPageCount: number): Promise<Cover> {
    const pageNumbers = pageCounts.map(
      (_count, index) => coverPageCount + sum(pageCounts.slice(0, index)) + 1,
    );
    const parts = await printChapter(flattenBlocks(renderCover(context, logoUri, pageNumbers)));
    return { parts, pageCount: await countPages(parts) };
  }
  const cover = await printWithPageCount(1);
  return cover.pageCount === 1 ? cover : printWithPageCount(cover.pageCount);
}

/** Returns one title for each page of the report. Those of the cover are empty. */
function listSectionTitles(
  { sectionKeys }: ReportOptions,
  cover: Cover,
  pageCounts: readonly number[],
): string[] {
  const titles = ['', ...sectionKeys.map((key) => REPORT_SECTIONS[key].title)];
  return zip(titles, [cover.pageCount, ...pageCounts]).flatMap(([title, pageCount]) =>
    Array<string>(pageCount).fill(title),
  );
}

export async function printReport(
  context: ReportContext,
  services: PrintServices,
  control: TaskControl,
): Promise<Uint8Array> {
  const { options } = context;
  const { name, jobNo } = context.data.project;
  const logoName = options.branding?.imageUri;
  const logoUri = logoName ? await loadLogoDataUri(services, logoName) : null;
  const chapters = hasCover(options)
    ? options.sectionKeys.map((key) => composeSection(key, context))
    : [composeShortReport(context, logoUri)];

  const printChapter = createChapterPrinter(chapters, options, services, control);
  const printedChapters: Uint8Array[][] = [];
  for (const chapter of chapters) printedChapters.push(await printChapter(chapter));
  const parts = printedChapters.flat();
  let sectionTitles: string[] = [];
  if (hasCover(options)) {
    const pageCounts = await Promise.all(printedChapters.map(countPages));
    const cover = await printCover(context, logoUri, pageCounts, printChapter);
    parts.unshift(...cover.parts);
    sectionTitles = listSectionTitles(options, cover, pageCounts);
  }

  throwIfCancelled(control);
  return assemblePdf(parts, `${name}: ${getReportTitle(options.sectionKeys)}`, {
    layout: getPageLayout(options.paper),
    names: compact([name, jobNo]),
    dateText: `Issued ${formatDateTime(options.issuedAt)}`,
    sectionTitles,
  });
}
