import type { DocumentPicker } from '@/lib/files/documentPicker';
import { chooseFiles } from './chooseFiles';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return {
      fileName: file.name,
      byteLength: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
};
