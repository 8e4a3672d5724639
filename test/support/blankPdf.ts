import { PDFDocument } from '@cantoo/pdf-lib';

export async function createBlankPdf(pageCount = 1) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) pdf.addPage([612, 792]);
  return pdf.save({ objectsPerTick: Infinity });
}
