import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { DocumentPicker } from '@/lib/files/documentPicker';

/** expo-document-picker copies each picked file here, and never deletes the copy. */
export const getPickedDocumentDirectory = (): Directory =>
  new Directory(Paths.cache, 'DocumentPicker');

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Android labels CSV and zip files with several MIME types, so the caller checks the content.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteLength: file.size,
      readBytes: (offset, length) => readRange(file, offset, length),
    };
  },
};
