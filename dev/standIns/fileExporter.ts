import { EXPORT_FORMATS } from '@/lib/files/fileExporter';
import type { ExportFile, FileExporter } from '@/lib/files/fileExporter';

async function downloadFile({ uri, fileName }: ExportFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const fileExporter: FileExporter = {
  shareFile: downloadFile,

  async createFile(fileName, format, writeContent) {
    const parts: Blob[] = [];
    await writeContent(async (chunk) => {
      parts.push(new Blob([chunk.slice()]));
    });
    const blob = new Blob(parts, { type: EXPORT_FORMATS[format].mimeType });
    return { uri: URL.createObjectURL(blob), fileName, format };
  },

  async previewPdf({ uri }) {
    window.open(uri);
  },

  async saveToDevice(file) {
    await downloadFile(file);
    return 'saved';
  },

  async deleteTemporaryFiles() {
    // Object URLs are released when the page unloads.
  },
};
