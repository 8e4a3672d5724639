import type { PageLayout } from '@/lib/pdf/printer';

export const PDF_ENDPOINT_PATH = '/dev/pdf';

export interface PdfRequest {
  html: string;
  layout: PageLayout;
}
