import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { attemptAsync } from 'es-toolkit';
import { stampFooters } from './stampFooters';
import type { Footer } from './stampFooters';

function parsePdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
}

export async function countPages(parts: readonly Uint8Array[]): Promise<number> {
  let pageCount = 0;
  for (const part of parts) pageCount += (await parsePdf(part)).getPageCount();
  return pageCount;
}

/** Appends `otherParts` to `firstPart` and stamps every page. A stamping error is ignored. */
export async function assemblePdf(
  [firstPart, ...otherParts]: readonly Uint8Array[],
  title: string,
  footer: Footer,
): Promise<Uint8Array> {
  if (!firstPart) throw new Error('assemblePdf needs at least one part');
  const [parseError, pdf] = await attemptAsync(() => parsePdf(firstPart));
  if (!pdf && otherParts.length === 0) return firstPart;
  if (!pdf) throw parseError;

  for (const bytes of otherParts) {
    const part = await parsePdf(bytes);
    for (const page of await pdf.copyPages(part, part.getPageIndices())) pdf.addPage(page);
  }
  pdf.setTitle(title);
  pdf.setCreator('Crimpsheet');
  await attemptAsync(() => stampFooters(pdf, footer));
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
