import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';
import { saveChildRow } from '@/lib/projects/childRows';

export type Note = Row<'notes'>;
export type NoteKind = Note['kind'];

export const NOTE_KIND_LABELS: Record<NoteKind, string> = { design: 'Design', install: 'Install' };

const MAX_TITLE_LENGTH = 60;

/** A short first line is the note's title. A note that starts with a long line has none. */
export function splitNoteBody(body: string): { title: string | null; text: string } {
  const [firstLine = '', ...otherLines] = body.trim().split('\n');
  if (firstLine.length > MAX_TITLE_LENGTH) return { title: null, text: body.trim() };
  return { title: firstLine.trim(), text: otherLines.join('\n').trim() };
}

/** Stores the note, or deletes it while its body is blank, so that no blank note is ever stored. */
export async function saveNote(
  transaction: Transaction,
  { id, projectId, kind, body }: Omit<Note, 'sortOrder'>,
): Promise<void> {
  if (body.trim() === '') await transaction.deleteRows('notes', [id]);
  else await saveChildRow(transaction, 'notes', { id, projectId }, { kind, body });
}
