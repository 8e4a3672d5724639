import { createStore, del, get, keys, setMany } from 'idb-keyval';
import { STORAGE_FULL_TEXT } from '@/lib/errors';
import type { FileStore } from '@/lib/files/fileStore';
import { devOptions } from '../options';

const store = createStore('crimpsheet-files', 'files');
const objectUrlsByName = new Map<string, string>();

/** Ignores the storage fault, so that sample photos can be seeded while it is on. */
export function saveBlobs(entries: [fileName: string, blob: Blob][]): Promise<void> {
  for (const [fileName] of entries) objectUrlsByName.delete(fileName);
  return setMany(entries, store);
}

/** Keeps files in IndexedDB, so that they survive a reload as the database does. */
export const fileStore: FileStore = {
  async save(fileName, bytes) {
    if (devOptions.isStorageFull) throw new Error(STORAGE_FULL_TEXT);
    await saveBlobs([[fileName, new Blob([bytes.slice()])]]);
  },

  async read(fileName) {
    const blob = await get<Blob>(fileName, store);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  delete: (fileName) => del(fileName, store),

  listNames: () => keys<string>(store),

  async resolveUri(fileName) {
    const blob = await get<Blob>(fileName, store);
    if (!blob) return null;
    const objectUrl = objectUrlsByName.get(fileName) ?? URL.createObjectURL(blob);
    objectUrlsByName.set(fileName, objectUrl);
    return objectUrl;
  },
};
