import { groupBy } from 'es-toolkit';
import type { Catalog } from '@/lib/catalog/catalog';
import { describeConnector } from '@/lib/catalog/wording';
import type { Row, RowSets } from '@/lib/db/tables';
import { createSearchMatcher } from '@/lib/text/search';

export type Endpoint = Row<'endpoints'>;
export type EndpointKind = Endpoint['kind'];
export type PickedConnector = Pick<Row<'endpointConnectors'>, 'connectorId' | 'gender' | 'count'>;

export const KIND_LABELS: Record<EndpointKind, string> = {
  plate: 'Plate',
  input: 'Input',
  device: 'Device',
};

export interface EndpointWithConnectors {
  endpoint: Endpoint;
  pickedConnectors: readonly PickedConnector[];
}

interface EndpointGroup {
  id: string;
  roomName: string;
  members: EndpointWithConnectors[];
}

const NO_ROOM = { id: 'no-room', name: 'No room' };

/** Groups endpoints in the order of the rooms. Those without a room come last. */
export function groupEndpoints({
  rooms,
  endpoints,
  endpointConnectors,
}: RowSets<'rooms' | 'endpoints' | 'endpointConnectors'>): EndpointGroup[] {
  const connectorsByEndpointId = groupBy(endpointConnectors, (row) => row.endpointId);
  const endpointsByRoomId = groupBy(endpoints, (endpoint) => endpoint.roomId ?? NO_ROOM.id);
  return [...rooms, NO_ROOM].flatMap(({ id, name }) => {
    const members = endpointsByRoomId[id]?.map((endpoint) => ({
      endpoint,
      pickedConnectors: connectorsByEndpointId[endpoint.id] ?? [],
    }));
    return members ? [{ id, roomName: name, members }] : [];
  });
}

/** Lists "8 × XLR 3 female panel" for each picked connector, then the free text. */
export function listConnectorLines(
  { endpoint, pickedConnectors }: EndpointWithConnectors,
  catalog: Catalog,
): string[] {
  const lines = pickedConnectors.map(
    ({ connectorId, gender, count }) =>
      `${count} × ${describeConnector(catalog.connectors.getById(connectorId), gender)}`,
  );
  return endpoint.connectors ? [...lines, endpoint.connectors] : lines;
}

/** Keeps the endpoints that match `query`, and the groups that still have one. */
export function searchEndpointGroups(
  groups: readonly EndpointGroup[],
  query: string,
  catalog: Catalog,
): EndpointGroup[] {
  const matchesQuery = createSearchMatcher(query);
  return groups.flatMap((group) => {
    const members = group.members.filter((member) => {
      const { name, location, kind } = member.endpoint;
      const connectorLines = listConnectorLines(member, catalog);
      return matchesQuery(group.roomName, name, location, KIND_LABELS[kind], ...connectorLines);
    });
    return members.length > 0 ? [{ ...group, members }] : [];
  });
}
