import { attempt } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';
import { STORAGE_FULL_TEXT } from '@/lib/errors';
import { EXPORT_FORMATS } from '@/lib/files/fileExporter';
import type { AppendChunk, ExportFile, FileExporter, SaveOutcome } from '@/lib/files/fileExporter';
import { assertDiskSpace } from './diskSpace';
import { getPickedDocumentDirectory } from './documentPicker';
import { hasErrorCode } from './errorCodes';

const COPY_CHUNK_BYTES = 1024 * 1024;

/** Android's message for ENOSPC. */
const NO_SPACE_TEXT = 'No space left on device';

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

/** Deletes `file` if the write fails, so that no truncated file is left behind. */
async function streamIntoFile(
  file: File,
  writeContent: (appendChunk: AppendChunk) => Promise<void>,
): Promise<void> {
  try {
    const handle = file.open(FileMode.WriteOnly);
    await writeContent((chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
  } catch (error) {
    // A failed delete must not hide the cause.
    attempt(() => file.delete());
    throw error;
  }
}

async function copyInChunks(sourceUri: string, appendChunk: AppendChunk): Promise<void> {
  const source = new File(sourceUri);
  const handle = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTES) {
      await appendChunk(await handle.readBytes(COPY_CHUNK_BYTES));
    }
  } finally {
    handle.close();
  }
}

function shareFile({ uri, format }: ExportFile): Promise<void> {
  const { mimeType, uti } = EXPORT_FORMATS[format];
  const { width, height } = Dimensions.get('window');
  // An iPad shows the share sheet as a popover, which needs an anchor.
  return shareAsync(uri, {
    mimeType,
    UTI: uti,
    anchor: { x: width / 2, y: height, width: 1, height: 1 },
  });
}

async function saveToPickedDirectory({ uri, fileName, format }: ExportFile): Promise<SaveOutcome> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const target = directory.createFile(fileName, EXPORT_FORMATS[format].mimeType);
    await streamIntoFile(target, (appendChunk) => copyInChunks(uri, appendChunk));
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return 'cancelled';
    // The directory may be on a card or a drive, whose free space cannot be checked beforehand.
    if (String(error).includes(NO_SPACE_TEXT)) throw new Error(STORAGE_FULL_TEXT, { cause: error });
    throw error;
  }
}

export const fileExporter: FileExporter = {
  shareFile,

  async createFile(fileName, format, writeContent) {
    // Its own directory, because another app may still be reading an export of the same name.
    const file = new File(getExportDirectory(), randomUUID(), fileName);
    file.create({ intermediates: true });
    await streamIntoFile(file, (appendChunk) =>
      writeContent(async (chunk) => {
        assertDiskSpace(chunk.length);
        await appendChunk(chunk);
      }),
    );
    return { uri: file.uri, fileName, format };
  },

  async previewPdf({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the preview without printing.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async saveToDevice(file) {
    if (Platform.OS === 'android') return saveToPickedDirectory(file);
    await shareFile(file);
    return 'unknown';
  },

  async deleteTemporaryFiles() {
    for (const directory of [getExportDirectory(), getPickedDocumentDirectory()]) {
      if (directory.exists) directory.delete();
    }
  },
};
