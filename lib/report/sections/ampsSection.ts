import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const ampsSection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [{ title: 'Amplifier', width: 1 }],
      rows: data.amps.map((amp) => ({ cells: [amp.name] })),
    }),
};
