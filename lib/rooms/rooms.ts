import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import type { Row } from '@/lib/db/tables';
import { toNameKey } from '@/lib/text/search';

export type Room = Row<'rooms'>;

export function findRoomName(rooms: readonly Room[], roomId: string | null): string | undefined {
  return rooms.find((room) => room.id === roomId)?.name;
}

export function findRoomByName(rooms: readonly Room[], name: string): Room | undefined {
  const nameKey = toNameKey(name);
  return rooms.find((room) => toNameKey(room.name) === nameKey);
}

/**
 * Returns one room id per name. A name that the project already has reuses its room, whatever its
 * case or accents. With `surveyed`, reused rooms join the survey too.
 */
export async function ensureRooms(
  transaction: Transaction,
  projectId: string,
  names: readonly string[],
  { surveyed = false } = {},
): Promise<string[]> {
  const storedRooms = await transaction.listRows('rooms', { projectId });
  const firstSortOrder = await transaction.getNextSortOrder('rooms', { projectId });
  const roomsByKey = new Map(storedRooms.map((room) => [toNameKey(room.name), room]));
  const newRooms: Room[] = [];

  function createRoom(name: string): Room {
    const sortOrder = firstSortOrder + newRooms.length;
    const room = {
      id: transaction.createId(),
      projectId,
      name: name.trim(),
      sortOrder,
      surveyed,
      copyConfirmed: true,
    };
    newRooms.push(room);
    roomsByKey.set(toNameKey(name), room);
    return room;
  }

  const roomIds = listIds(names.map((name) => roomsByKey.get(toNameKey(name)) ?? createRoom(name)));
  await transaction.insertRows('rooms', newRooms);
  if (surveyed) await transaction.updateRows('rooms', roomIds, { surveyed });
  return roomIds;
}

/** Returns null in place of the id of a room that no longer exists, as a restored draft may hold. */
export function sanitizeRoomId(rooms: readonly Room[], roomId: string | null): string | null {
  return rooms.some((room) => room.id === roomId) ? roomId : null;
}
