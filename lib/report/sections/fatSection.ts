import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const fatSection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [{ title: 'Check', width: 1 }],
      rows: data.fatItems.map((item) => ({ cells: [item.text], note: item.note })),
    }),
};
