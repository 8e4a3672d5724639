import type { Transaction } from '@/lib/db/repository';
import { appendChildRows } from '@/lib/projects/childRows';
import { findRoomName } from '@/lib/rooms/rooms';
import type { Room } from '@/lib/rooms/rooms';
import { toNameKey } from '@/lib/text/search';
import type { Endpoint } from './endpoints';

/** Replaces whole words only, so that "Room 1" is not found in "Room 12 plate". */
function replaceRoomName(name: string, sourceRoomName: string, targetRoomName: string): string {
  return ` ${name} `.replace(` ${sourceRoomName} `, () => ` ${targetRoomName} `).trim();
}

const getRoomNameKey = ({ roomId, name }: Endpoint): string => `${roomId}/${toNameKey(name)}`;

/** Copies `source` and its connectors to each room that has no endpoint of the copy's name. */
export async function copyEndpointToRooms(
  transaction: Transaction,
  source: Endpoint,
  targetRooms: readonly Room[],
): Promise<void> {
  const { projectId } = source;
  const sourceRoomName = findRoomName(
    await transaction.listRows('rooms', { projectId }),
    source.roomId,
  );
  const storedEndpoints = await transaction.listRows('endpoints', { projectId });
  const takenKeys = new Set(storedEndpoints.map(getRoomNameKey));
  const copies = targetRooms
    .map((room) => ({
      ...source,
      roomId: room.id,
      name: sourceRoomName ? replaceRoomName(source.name, sourceRoomName, room.name) : source.name,
    }))
    .filter((copy) => !takenKeys.has(getRoomNameKey(copy)));

  const savedCopies = await appendChildRows(transaction, 'endpoints', projectId, copies);
  const connectors = await transaction.listRows('endpointConnectors', { endpointId: source.id });
  await appendChildRows(
    transaction,
    'endpointConnectors',
    projectId,
    savedCopies.flatMap(({ id }) =>
      connectors.map((connector) => ({ ...connector, endpointId: id })),
    ),
  );
}
