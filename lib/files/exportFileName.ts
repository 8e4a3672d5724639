import { formatIsoDate } from '@/lib/text/dates';
import type { ExportFormat } from './fileExporter';

// At up to 4 bytes a character, the whole name stays under the 255-byte file system limit.
const MAX_SUBJECT_LENGTH = 50;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} ()&+,._'-]+/gu;

/** Builds a name such as "Riverside Hall - Pull list - 2027-01-08.pdf". */
export function buildExportFileName(
  subject: string,
  description: string,
  date: Date,
  format: ExportFormat,
): string {
  const safeText = subject
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/ +/g, ' ')
    .replace(/^[. ]+/, '');
  const safeSubject = [...safeText].slice(0, MAX_SUBJECT_LENGTH).join('').trim();
  const parts = [safeSubject, description, formatIsoDate(date)].filter(Boolean);
  return `${parts.join(' - ')}.${format}`;
}
