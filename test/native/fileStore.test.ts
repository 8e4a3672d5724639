import { Directory, File, Paths } from 'expo-file-system';
import { consumeFile } from '@/device/consumeFile';
import { fileStore } from '@/device/fileStore';
import { STORAGE_FULL_TEXT } from '@/lib/errors';
import {
  listFileNames,
  resetFileSystem,
  setAvailableDiskSpace,
  writeCacheFile,
} from '../support/mockFileSystem';

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(resetFileSystem);

test('reads back a saved file, and leaves no temporary file', async () => {
  await fileStore.save('a.jpg', BYTES);
  expect(await fileStore.read('a.jpg')).toEqual(BYTES);
  expect(await fileStore.listNames()).toEqual(['a.jpg']);
});

test('lists nothing before the first save', async () => {
  expect(await fileStore.listNames()).toEqual([]);
});

test('treats a deleted file as missing', async () => {
  await fileStore.save('a.jpg', BYTES);
  await fileStore.delete('a.jpg');
  expect(await fileStore.read('a.jpg')).toBeNull();
  expect(await fileStore.resolveUri('a.jpg')).toBeNull();
  await expect(fileStore.delete('a.jpg')).resolves.toBeUndefined();
});

test('refuses a write that would fill the disk', async () => {
  setAvailableDiskSpace(1_000_000);
  await expect(fileStore.save('a.jpg', BYTES)).rejects.toThrow(STORAGE_FULL_TEXT);
  expect(await fileStore.listNames()).toEqual([]);
});

test('writes when the free space is unknown', async () => {
  setAvailableDiskSpace(null);
  await fileStore.save('a.jpg', BYTES);
  expect(await fileStore.listNames()).toEqual(['a.jpg']);
});

test('keeps the old content, and no partial file, when a write fails midway', async () => {
  await fileStore.save('a.jpg', BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(async function () {
    this.writeSync(Uint8Array.of(9));
    throw new Error('I/O error');
  });
  await expect(fileStore.save('a.jpg', Uint8Array.of(9, 9))).rejects.toThrow('I/O error');
  expect(await fileStore.read('a.jpg')).toEqual(BYTES);
  expect(await fileStore.listNames()).toEqual(['a.jpg']);
});

test("finds a file after the app's directory has moved", async () => {
  await fileStore.save('a.jpg', BYTES);
  const movedDirectory = new Directory('file:///moved');
  movedDirectory.create({ intermediates: true });
  for (const entry of Paths.document.list()) await entry.move(movedDirectory);
  const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await fileStore.resolveUri('a.jpg')).toBe('file:///moved/files/a.jpg');
  expect(await fileStore.read('a.jpg')).toEqual(BYTES);
  documentSpy.mockRestore();
});

test('consumeFile deletes a file that it could not read', async () => {
  const uri = writeCacheFile('output.jpg', BYTES);
  jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('Out of memory'));
  await expect(consumeFile(uri)).rejects.toThrow('Out of memory');
  expect(listFileNames(Paths.cache)).toEqual([]);
});
