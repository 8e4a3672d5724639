import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const switchesSection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [
        { title: 'Switch', width: 1 },
        { title: 'Address', width: 1 },
      ],
      rows: data.switches.map(({ name, mgmtIp, programmingNotes }) => ({
        cells: [name, mgmtIp],
        note: programmingNotes,
      })),
    }),
};
