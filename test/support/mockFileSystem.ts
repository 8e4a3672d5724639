// Under jest-expo, expo-file-system runs on its own in-memory native mock. These helpers set its state.
import { Directory, File, Paths } from 'expo-file-system';

const DEFAULT_AVAILABLE_BYTES = 500_000_000;

export function setAvailableDiskSpace(byteCount: number | null) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

/** Empties the document and cache directories and frees the disk. Call it in `beforeEach`. */
export function resetFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  setAvailableDiskSpace(DEFAULT_AVAILABLE_BYTES);
}

/** Writes a file as a native module would, and returns its URI. */
export function writeCacheFile(relativePath: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(bytes);
  return file.uri;
}

/** Lists the names of the files in `directory` and its subdirectories. */
export function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]));
}
