import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { attemptAsync, sumBy } from 'es-toolkit';
import { stampFooters } from './stampFooters';
import type { Footer } from './stampFooters';

export function parsePdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
}

export function countPages(parts: readonly PDFDocument[]): number {
  return sumBy(parts, (part) => part.getPageCount());
}

/** Appends the other parts to the first, then stamps every page. */
export async function assemblePdf(
  [pdf, ...otherParts]: readonly PDFDocument[],
  title: string,
  footer: Footer,
): Promise<Uint8Array> {
  if (!pdf) throw new Error('assemblePdf needs at least one part');
  for (const part of otherParts) {
    for (const page of await pdf.copyPages(part, part.getPageIndices())) pdf.addPage(page);
  }
  pdf.setTitle(title);
  pdf.setCreator('Crimpsheet');
  // A report without page numbers is still worth delivering.
  await attemptAsync(() => stampFooters(pdf, footer));
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
