import { renderProse } from '../parts/text';
import type { SectionRenderer } from '../section';

export const notesSection: SectionRenderer = {
  render: ({ data }) => data.notes.map((note) => renderProse(note.body)),
};
