import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '@/device/documentPicker';
import { resetFileSystem, writeCacheFile } from '../support/mockFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(resetFileSystem);

async function pickFile(bytes) {
  const uri = await writeCacheFile('DocumentPicker/3f2a.csv', Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'schedule.csv' }] });
  return documentPicker.pickDocument();
}

test('cancelling gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('files of every type are offered', async () => {
  await pickFile([1]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a picked file has its original name and its size', async () => {
  expect(await pickFile([1, 2, 3])).toMatchObject({ fileName: 'schedule.csv', byteLength: 3 });
});

test('a range is read from its offset', async () => {
  const document = await pickFile([1, 2, 3, 4, 5]);
  expect([...(await document.readBytes(1, 3))]).toEqual([2, 3, 4]);
});
