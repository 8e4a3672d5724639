export interface PickedDocument {
  fileName: string;
  byteLength: number;
  /** Reads a range, so that a large file never has to fit in memory. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
