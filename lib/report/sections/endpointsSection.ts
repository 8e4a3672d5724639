import type { Catalog } from '@/lib/catalog/catalog';
import { groupEndpoints, KIND_LABELS, listConnectorLines } from '@/lib/endpoints/endpoints';
import type { EndpointWithConnectors } from '@/lib/endpoints/endpoints';
import { layOutPlate } from '@/lib/endpoints/plateLayout';
import type { PlateLayout } from '@/lib/endpoints/plateLayout';
import { formatCount } from '@/lib/text/phrases';
import { html } from '../html';
import type { Html } from '../html';
import { renderNestedDrawing } from '../parts/drawing';
import { renderTable } from '../parts/table';
import type { TableRow } from '../parts/table';
import { renderDetails } from '../parts/text';
import type { SectionRenderer } from '../section';

const PLATE_SCALE = 0.8;

// `max-height` keeps the row of a very large plate within one page.
const ENDPOINTS_CSS = '.endpoints-plate { height: auto; max-height: 600px; }';

function renderPlate({ width, height, outline, details, faces }: PlateLayout): Html {
  const faceGroups = faces.map(
    ({ drawing, x, y }) =>
      html`<g transform="translate(${x} ${y})">${renderNestedDrawing(drawing)}</g>`,
  );
  return html`<svg
    class="endpoints-plate"
    width="${Math.round(width * PLATE_SCALE)}"
    height="${Math.round(height * PLATE_SCALE)}"
    viewBox="0 0 ${width} ${height}"
  >
    <path d="${outline}${details}" fill="none" stroke="#111" />
    ${faceGroups}
  </svg>`;
}

function toTableRow(member: EndpointWithConnectors, catalog: Catalog): TableRow {
  const { name, kind, location } = member.endpoint;
  return {
    cells: [
      html`<b>${name}</b>${renderDetails(KIND_LABELS[kind], location)}`,
      renderPlate(layOutPlate(kind, member.pickedConnectors, catalog)),
      listConnectorLines(member, catalog).join('\n'),
    ],
  };
}

export const endpointsSection: SectionRenderer = {
  css: ENDPOINTS_CSS,
  render: ({ data, catalog }) =>
    renderTable({
      columns: [
        { title: 'Endpoint', width: 3 },
        { title: 'Face', width: 4 },
        { title: 'Connectors', width: 3 },
      ],
      hasSingleHead: true,
      groups: groupEndpoints(data).map(({ roomName, members }) => ({
        title: roomName,
        detail: formatCount(members.length, 'endpoint'),
        rows: members.map((member) => toTableRow(member, catalog)),
      })),
    }),
};
