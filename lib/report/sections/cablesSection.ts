import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const cablesSection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [
        { title: 'Label', width: 3 },
        { title: 'Quantity', width: 1 },
      ],
      rows: data.cableRuns.map((run) => ({ cells: [run.label, run.quantity] })),
    }),
};
