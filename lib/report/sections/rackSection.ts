import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const rackSection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [
        { title: 'Gear', width: 3 },
        { title: 'RU', width: 1 },
      ],
      rows: data.gear.map((item) => ({ cells: [item.name, item.ru] })),
    }),
};
