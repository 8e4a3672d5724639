import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { CopyToRoomsScreen } from '@/components/rooms/CopyToRoomsScreen';
import { useProjectTables } from '@/hooks/useProject';
import { copyEndpointToRooms } from '@/lib/endpoints/copyEndpoint';
import type { Endpoint } from '@/lib/endpoints/endpoints';
import { findRoomName } from '@/lib/rooms/rooms';
import { joinDetails } from '@/lib/text/phrases';

export function CopyEndpointScreen({ source }: { source: Endpoint }): ReactElement {
  const { rooms, endpoints } = useProjectTables(['rooms', 'endpoints']);
  const endpointsByRoomId = groupBy(endpoints, ({ roomId }) => roomId ?? '');

  return (
    <CopyToRoomsScreen
      title="Copy endpoint"
      subtitle={joinDetails(source.name, findRoomName(rooms, source.roomId))}
      notice={{
        lead: 'Each room gets its own copy,',
        message:
          'with the same location and connectors. A room that already has an endpoint of this name is left as it is.',
      }}
      targets={rooms.filter(({ id }) => id !== source.roomId)}
      describeTarget={({ id }) =>
        endpointsByRoomId[id]?.map(({ name }) => name).join(', ') ?? 'No endpoints'
      }
      saveCopies={(transaction, targets) => copyEndpointToRooms(transaction, source, targets)}
    />
  );
}
