import type { FileStore } from '@/lib/files/fileStore';

export function createMemoryFiles(): FileStore {
  const bytesByName = new Map<string, Uint8Array>();
  return {
    save: async (fileName, bytes) => void bytesByName.set(fileName, bytes),
    read: async (fileName) => bytesByName.get(fileName) ?? null,
    delete: async (fileName) => void bytesByName.delete(fileName),
    listNames: async () => [...bytesByName.keys()],
    resolveUri: async (fileName) => (bytesByName.has(fileName) ? `memory:${fileName}` : null),
  };
}
