import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer } from '@/device/printer';
import { STORAGE_FULL_TEXT } from '@/lib/errors';
import { getPageLayout } from '@/lib/pdf/pageLayout';
import {
  listFileNames,
  resetFileSystem,
  setAvailableDiskSpace,
  writeCacheFile,
} from '../support/mockFileSystem';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF_BYTES = [1, 2, 3];
const layout = getPageLayout('a4');
const printPage = () => printer.printToPdf('<p>Page</p>', layout);
const createPrintResult = (numberOfPages: number) => ({
  uri: writeCacheFile('Print/output.pdf', new Uint8Array(PDF_BYTES)),
  numberOfPages,
});

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  printToFileAsync.mockReset().mockImplementation(async () => createPrintResult(1));
});

afterEach(() => jest.useRealTimers());

test('names the engine of its platform', () => {
  expect(printer.engine).toBe({ ios: 'webkit', android: 'chromium' }[Platform.OS]);
});

test('passes the paper size, the margins and a fixed text size', async () => {
  await printPage();
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Page</p>',
    width: 595,
    height: 842,
    margins: { top: 34, right: 34, bottom: 52, left: 34 },
    textZoom: 100,
  });
});

test('returns the bytes and deletes the temporary file', async () => {
  expect([...(await printPage())]).toEqual(PDF_BYTES);
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('a second print waits until a hung one times out', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([printPage(), printPage()]);
  await jest.advanceTimersByTimeAsync(119_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('reports a full disk before printing', async () => {
  setAvailableDiskSpace(0);
  await expect(printPage()).rejects.toThrow(STORAGE_FULL_TEXT);
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test('rejects a PDF with no pages', async () => {
  printToFileAsync.mockResolvedValueOnce(createPrintResult(0));
  await expect(printPage()).rejects.toThrow('no pages');
});
