export const EXPORT_FORMATS = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', uti: 'public.zip-archive' },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** A temporary file that is ready to leave the app. */
export interface ExportFile {
  uri: string;
  fileName: string;
  format: ExportFormat;
}

/** `unknown` follows the share sheet, which does not report what the user did. */
export type SaveOutcome = 'saved' | 'cancelled' | 'unknown';

export type AppendChunk = (chunk: Uint8Array) => Promise<void>;

export interface FileExporter {
  /** Streams the chunks that `writeContent` appends into a new temporary file. */
  createFile(
    fileName: string,
    format: ExportFormat,
    writeContent: (appendChunk: AppendChunk) => Promise<void>,
  ): Promise<ExportFile>;
  previewPdf(file: ExportFile): Promise<void>;
  shareFile(file: ExportFile): Promise<void>;
  saveToDevice(file: ExportFile): Promise<SaveOutcome>;
  /** Runs at launch only: Android still reads a file after the call that shared it has returned. */
  deleteTemporaryFiles(): Promise<void>;
}
