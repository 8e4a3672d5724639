import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const endpointsSection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [
        { title: 'Endpoint', width: 1 },
        { title: 'Location', width: 1 },
      ],
      rows: data.endpoints.map((endpoint) => ({ cells: [endpoint.name, endpoint.location] })),
    }),
};
