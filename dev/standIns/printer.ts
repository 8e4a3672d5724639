import type { Printer } from '@/lib/pdf/printer';
import { devOptions } from '../options';
import { PDF_ENDPOINT_PATH } from '../pdfRequest';
import type { PdfRequest } from '../pdfRequest';

export const printer: Printer = {
  engine: 'chromium',

  async printToPdf(html, layout) {
    if (devOptions.isPdfFailing) throw new Error('Printing is disabled by the pdf=fail option');
    const request: PdfRequest = { html, layout };
    const response = await fetch(PDF_ENDPOINT_PATH, {
      method: 'POST',
      body: JSON.stringify(request),
    });
    if (!response.ok)
      throw new Error(`PDF endpoint returned ${response.status}: ${await response.text()}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
