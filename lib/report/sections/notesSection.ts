import { NOTE_KIND_LABELS, splitNoteBody } from '@/lib/notes/notes';
import type { Note, NoteKind } from '@/lib/notes/notes';
import { RETURN_STATUS_LABELS } from '@/lib/notes/returns';
import type { ReturnItem } from '@/lib/notes/returns';
import { keepWithNext } from '../blocks';
import type { Blocks } from '../blocks';
import { html } from '../html';
import { renderTable } from '../parts/table';
import { renderSubsection, renderParagraphs } from '../parts/text';
import type { SectionRenderer } from '../section';

function renderNote(note: Note): Blocks {
  const { title, text } = splitNoteBody(note.body);
  const titleBlock = html`<h4 class="notes-title">${title}</h4>`;
  return text ? [keepWithNext(titleBlock), renderParagraphs(text)] : titleBlock;
}

function renderNotes(allNotes: readonly Note[], kind: NoteKind): Blocks {
  const notes = allNotes.filter((note) => note.kind === kind);
  return renderSubsection({ title: `${NOTE_KIND_LABELS[kind]} notes` }, notes.map(renderNote));
}

function renderReturns(returnItems: readonly ReturnItem[]): Blocks {
  return renderSubsection(
    { title: 'Returns' },
    renderTable({
      columns: [
        { title: 'Item', width: 3 },
        { title: 'Quantity', width: 1 },
        { title: 'Reason', width: 4 },
        { title: 'Status', width: 1 },
      ],
      rows: returnItems.map(({ item, qty, reason, status }) => ({
        cells: [html`<b>${item}</b>`, qty, reason, RETURN_STATUS_LABELS[status]],
      })),
    }),
  );
}

export const notesSection: SectionRenderer = {
  css: '.notes-title { margin-top: 4px; border-top: 1px solid #bbb; }',
  render: ({ data }) => [
    renderNotes(data.notes, 'design'),
    renderNotes(data.notes, 'install'),
    renderReturns(data.returnItems),
  ],
};
