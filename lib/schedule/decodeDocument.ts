import { attempt } from 'es-toolkit';
import { UserFacingError } from '@/lib/errors';
import type { PickedDocument } from '@/lib/files/documentPicker';
import { requireSizeWithinLimit } from './table';

/** Refuses an oversized file before reading any of it. */
export async function decodeDocument(file: PickedDocument): Promise<string> {
  requireSizeWithinLimit(file.byteLength);
  const bytes = await file.readBytes(0, file.byteLength);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const [, text] = attempt(() => decoder.decode(bytes));
  // NUL is valid UTF-8, but only binary files and UTF-16 contain it.
  if (text === null || text.includes('\0')) {
    throw new UserFacingError(
      'This is a workbook, or text in another encoding. In your spreadsheet, save it as “CSV UTF-8”, then choose that file.',
    );
  }
  return text;
}
