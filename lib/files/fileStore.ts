/** The app's permanent files, addressed by a relative name with no directory part. */
export interface FileStore {
  /** Writes the whole file or nothing. */
  save(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Returns null for a missing file. */
  read(fileName: string): Promise<Uint8Array | null>;
  /** Does nothing for a missing file. */
  delete(fileName: string): Promise<void>;
  listNames(): Promise<string[]>;
  /** Returns a URI that is valid until the app restarts, or null for a missing file. */
  resolveUri(fileName: string): Promise<string | null>;
}
