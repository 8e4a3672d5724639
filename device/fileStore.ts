import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/lib/files/fileStore';
import { assertDiskSpace } from './diskSpace';

// Resolved on each use and never stored, because iOS moves the app's directory on update.
const getDirectory = (): Directory => new Directory(Paths.document, 'files');
const getFile = (fileName: string): File => new File(getDirectory(), fileName);

export const fileStore: FileStore = {
  async save(fileName, bytes) {
    assertDiskSpace(bytes.length);
    getDirectory().create({ idempotent: true });
    // A write is not atomic, but a move is.
    const temporaryFile = getFile(`${fileName}.partial`);
    try {
      await temporaryFile.write(bytes);
      await temporaryFile.move(getFile(fileName), { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
  },

  async read(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.bytes() : null;
  },

  async delete(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  async listNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async resolveUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
};
