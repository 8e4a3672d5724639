import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const routingSection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [
        { title: 'Source', width: 1 },
        { title: 'Destination', width: 1 },
      ],
      rows: data.routes.map((route) => ({
        cells: [route.source, route.destination],
        note: route.note,
      })),
    }),
};
