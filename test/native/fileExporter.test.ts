import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileExporter } from '@/device/fileExporter';
import { STORAGE_FULL_TEXT } from '@/lib/errors';
import {
  listFileNames,
  resetFileSystem,
  setAvailableDiskSpace,
  writeCacheFile,
} from '../support/mockFileSystem';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const FILE_NAME = 'Report.pdf';

const createCodedError = (code: string) => Object.assign(new Error(code), { code });
const readBytes = async (file: File) => Buffer.from(await file.bytes());

function createPdfFile(...chunks: Uint8Array[]) {
  return fileExporter.createFile(FILE_NAME, 'pdf', async (appendChunk) => {
    for (const chunk of chunks) await appendChunk(chunk);
  });
}

beforeEach(resetFileSystem);

test('writes the chunks in order', async () => {
  const { uri } = await createPdfFile(Uint8Array.of(1, 2), Uint8Array.of(3));
  expect([...(await readBytes(new File(uri)))]).toEqual([1, 2, 3]);
});

test('keeps an earlier export of the same name until the next launch', async () => {
  await createPdfFile();
  await createPdfFile();
  expect(listFileNames(Paths.cache)).toEqual([FILE_NAME, FILE_NAME]);
  await fileExporter.deleteTemporaryFiles();
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test("deletes the document picker's copies with the temporary files", async () => {
  writeCacheFile('DocumentPicker/3f2a.zip', Uint8Array.of(1));
  await fileExporter.deleteTemporaryFiles();
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('keeps a camera photo that awaits recovery when it deletes temporary files', async () => {
  writeCacheFile('ImagePicker/pending.jpg', Uint8Array.of(1));
  await fileExporter.deleteTemporaryFiles();
  expect(listFileNames(Paths.cache)).toEqual(['pending.jpg']);
});

test('a full disk is reported and leaves no partial file', async () => {
  setAvailableDiskSpace(0);
  await expect(createPdfFile(Uint8Array.of(1))).rejects.toThrow(STORAGE_FULL_TEXT);
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('shares with the file type and an anchor for iPads', async () => {
  const file = await createPdfFile();
  await fileExporter.shareFile(file);
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    anchor: expect.any(Object),
  });
});

test('closing the preview is no failure', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(fileExporter.previewPdf(await createPdfFile())).resolves.toBeUndefined();
});

test('any other preview error is passed on', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_INVALID_URL'));
  await expect(fileExporter.previewPdf(await createPdfFile())).rejects.toThrow('ERR_INVALID_URL');
});

if (Platform.OS === 'ios') {
  test('saves through the share sheet, whose outcome is unknown', async () => {
    const file = await createPdfFile();
    expect(await fileExporter.saveToDevice(file)).toBe('unknown');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, expect.any(Object));
  });
}

if (Platform.OS === 'android') {
  const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

  test('copies a file of several chunks into the picked directory', async () => {
    const bytes = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251);
    pickDirectory.mockResolvedValueOnce(Paths.document);
    expect(await fileExporter.saveToDevice(await createPdfFile(bytes))).toBe('saved');
    expect((await readBytes(new File(Paths.document, FILE_NAME))).equals(bytes)).toBe(true);
  });

  test('closing the directory picker is no failure', async () => {
    pickDirectory.mockRejectedValueOnce(createCodedError('ERR_PICKER_CANCELLED'));
    expect(await fileExporter.saveToDevice(await createPdfFile())).toBe('cancelled');
  });

  test('a full memory card is reported and keeps no partial file', async () => {
    const file = await createPdfFile(Uint8Array.of(1));
    pickDirectory.mockResolvedValueOnce(Paths.document);
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce({
      writeBytes: () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)')),
      close() {},
    });
    await expect(fileExporter.saveToDevice(file)).rejects.toThrow(STORAGE_FULL_TEXT);
    expect(listFileNames(Paths.document)).toEqual([]);
  });
}
