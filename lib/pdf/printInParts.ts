import { renderDocument } from '@/lib/report/document';
import type { Html } from '@/lib/report/html';
import { countPhotos, embedPhotos } from '@/lib/report/parts/photos';
import type { LoadImage } from '@/lib/report/parts/photos';

/** Android fails on large HTML. This leaves room for styles and symbols within 8 MB. */
const MAX_PART_LENGTH = 7_000_000;

interface PartPrinter {
  css: string;
  loadPhoto: LoadImage;
  printHtml(documentHtml: string): Promise<Uint8Array>;
}

/** Prints `blocks` as one or more documents, with only one document's photos in memory at a time. */
export async function printInParts(
  blocks: readonly Html[],
  { css, loadPhoto, printHtml }: PartPrinter,
): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  let pendingBlocks: Html[] = [];
  let pendingLength = 0;

  async function printPendingBlocks(): Promise<void> {
    if (pendingBlocks.length === 0) return;
    parts.push(await printHtml(renderDocument(pendingBlocks, css)));
    pendingBlocks = [];
    pendingLength = 0;
  }

  for (const block of blocks) {
    const embedded = countPhotos(block) > 0 ? await embedPhotos(block, loadPhoto) : block;
    if (pendingLength + embedded.markup.length > MAX_PART_LENGTH) await printPendingBlocks();
    pendingBlocks.push(embedded);
    pendingLength += embedded.markup.length;
  }
  await printPendingBlocks();
  return parts;
}
