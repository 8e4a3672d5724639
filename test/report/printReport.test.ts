import { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';
import { printReport } from '@/lib/pdf/printReport';
import { createBlankPdf } from '../support/blankPdf';
import { createReportContext, extractText } from '../support/reportText';
import { loadSampleJob } from '../totals/fixtures';

const { data: church } = loadSampleJob('church');
const PHOTO_BYTES = new Uint8Array(150_000);

function createPhotoJob(photoCount: number) {
  const photos = range(photoCount).map((index) => ({
    ...church.photos[0],
    id: `photo-${index}`,
    localUri: `${index}.jpg`,
  }));
  return { ...church, photos };
}

/** The printer returns two blank pages for each document. */
function createFixture(data, sectionKeys) {
  const controller = new AbortController();
  const printToPdf = jest.fn(() => createBlankPdf(2));
  const resolveUri = jest.fn(async (fileName) => fileName);
  const encodeImage = jest.fn(async () => ({ bytes: PHOTO_BYTES }));
  const onProgress = jest.fn();
  const services = {
    printer: { engine: 'chromium', printToPdf },
    files: { resolveUri },
    images: { encodeImage },
  };
  return {
    controller,
    printToPdf,
    resolveUri,
    encodeImage,
    onProgress,
    listDocuments: () => printToPdf.mock.calls.map(([html]) => html),
    printPdf: async () =>
      PDFDocument.load(
        await printReport(createReportContext(data, { sectionKeys }), services, {
          signal: controller.signal,
          onProgress,
        }),
      ),
  };
}

async function listStampedTexts(name: string, sectionKeys = ['cables']) {
  const drawText = jest.spyOn(PDFPage.prototype, 'drawText');
  await createFixture({ ...church, project: { ...church.project, name } }, sectionKeys).printPdf();
  return drawText.mock.calls.map(([text]) => text);
}

afterEach(() => jest.restoreAllMocks());

test('many photos print in parts under 8 MB, which are joined', async () => {
  const { printPdf, listDocuments } = createFixture(createPhotoJob(60), ['photos']);
  expect((await printPdf()).getPageCount()).toBe(4);
  expect(listDocuments().map((html) => html.length < 8_000_000)).toEqual([true, true]);
  expect(listDocuments().join('').match(/<img/g)).toHaveLength(60);
});

test('a part is printed before the last photos are loaded', async () => {
  const { printPdf, printToPdf, encodeImage } = createFixture(createPhotoJob(60), ['photos']);
  await printPdf();
  expect(printToPdf.mock.invocationCallOrder[0]).toBeLessThan(
    encodeImage.mock.invocationCallOrder[41],
  );
});

test('a photo that is too large is encoded again at a lower quality', async () => {
  const { printPdf, encodeImage } = createFixture(createPhotoJob(1), ['photos']);
  encodeImage.mockResolvedValueOnce({ bytes: new Uint8Array(250_000) });
  await printPdf();
  expect(encodeImage.mock.calls.map(([, { quality }]) => quality)).toEqual([0.6, 0.4]);
});

test('progress counts the photos', async () => {
  const { printPdf, onProgress } = createFixture(createPhotoJob(2), ['photos']);
  await printPdf();
  expect(onProgress.mock.calls.map(([{ message }]) => message)).toEqual([
    'Photo 1 of 2',
    'Photo 2 of 2',
    'Laying out pages',
  ]);
});

test('cancelling stops before the next photo', async () => {
  const { printPdf, controller, onProgress, encodeImage, printToPdf } = createFixture(
    createPhotoJob(5),
    ['photos'],
  );
  onProgress.mockImplementation(() => controller.abort());
  await expect(printPdf()).rejects.toThrow('cancelled');
  expect(encodeImage).toHaveBeenCalledTimes(1);
  expect(printToPdf).not.toHaveBeenCalled();
});

test('a missing or damaged photo prints a placeholder', async () => {
  const { printPdf, resolveUri, encodeImage, listDocuments } = createFixture(createPhotoJob(3), [
    'photos',
  ]);
  resolveUri.mockResolvedValueOnce(null);
  encodeImage.mockRejectedValueOnce(new Error('Cannot decode'));
  await printPdf();
  expect(listDocuments()[0].match(/Photo missing|<img/g)).toEqual([
    'Photo missing',
    'Photo missing',
    '<img',
  ]);
});

test('a full disk fails the report instead of dropping its photos', async () => {
  const { printPdf, encodeImage } = createFixture(createPhotoJob(1), ['photos']);
  encodeImage.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(printPdf()).rejects.toThrow('disk is full');
});

test('the contents allow for a cover of more than one page', async () => {
  const { printPdf, listDocuments } = createFixture(church, ['cables', 'parts', 'rack', 'routing']);
  expect((await printPdf()).getPageCount()).toBe(10);
  expect(extractText(listDocuments().at(-1))).toContain(
    '1 Cable pull list 114 cables 3 2 Parts list 114 cables 5',
  );
});

test('the footer leaves out a name that its font cannot draw', async () => {
  const footerText = 'J-2041 · Issued 7 Jan 2027 14:05';
  expect(await listStampedTexts('Сцена')).toEqual([
    footerText,
    'Page 1 of 2',
    footerText,
    'Page 2 of 2',
  ]);
});

test('the footer names the section of each page after the cover', async () => {
  const texts = await listStampedTexts('Hall', ['cables', 'parts', 'rack', 'routing']);
  expect(texts.filter((text) => text.includes('Page')).slice(1, 5)).toEqual([
    'Page 2 of 10',
    'Cable pull list · Page 3 of 10',
    'Cable pull list · Page 4 of 10',
    'Parts list · Page 5 of 10',
  ]);
});

test('the footer shortens a long name and keeps the date', async () => {
  const [footerText] = await listStampedTexts('É'.repeat(300));
  expect(footerText).toMatch(/^É{40,80}… · Issued 7 Jan 2027 14:05$/);
});

test('the PDF is delivered when only the stamping fails', async () => {
  jest.spyOn(PDFPage.prototype, 'drawText').mockImplementation(() => {
    throw new Error('Unexpected page structure');
  });
  expect((await createFixture(church, ['cables']).printPdf()).getPageCount()).toBe(2);
});

test('a one-part report that cannot be parsed is delivered as printed', async () => {
  const bytes = new TextEncoder().encode('unparsable');
  const services = { printer: { engine: 'webkit', printToPdf: async () => bytes } };
  const control = { signal: new AbortController().signal, onProgress() {} };
  const context = createReportContext(church, { sectionKeys: ['cables'] });
  expect(await printReport(context, services, control)).toBe(bytes);
});
