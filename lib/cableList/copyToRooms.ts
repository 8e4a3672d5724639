import { countBy, escapeRegExp, orderBy } from 'es-toolkit';
import type { Cable, CableDesign } from '@/lib/cables/cable';
import { createLabelAllocator } from '@/lib/cables/labels';
import type { Room } from '@/lib/rooms/rooms';
import { formatNumber } from '@/lib/units/number';
import { listRoomIds } from './filterCables';

/** The most rows that one copy may add. */
const MAX_COPIED_ROW_COUNT = 5_000;

export interface CopyRequest {
  cables: readonly Cable[];
  /** The room that each target room replaces in From and To. */
  sourceRoom: Room | undefined;
  targetRooms: readonly Room[];
}

export interface CableCopy {
  source: Cable;
  design: CableDesign;
}

interface RoomCopy {
  room: Room;
  copies: CableCopy[];
}

/**
 * Lists the rooms that `cables` name, with the likeliest source first. A room that other cables of
 * the project also run to, such as a rack room, is less likely to be the one that is being copied.
 */
export function listSourceRooms(
  cables: readonly Cable[],
  projectCables: readonly Cable[],
  rooms: readonly Room[],
): Room[] {
  const endCounts = countBy(cables.flatMap(listRoomIds), (roomId) => roomId);
  const projectEndCounts = countBy(projectCables.flatMap(listRoomIds), (roomId) => roomId);
  const destinationCounts = countBy(cables, (cable) => cable.toRoomId ?? '');
  return orderBy(
    rooms.filter((room) => room.id in endCounts),
    [
      (room) => endCounts[room.id],
      (room) => projectEndCounts[room.id],
      (room) => room.surveyed,
      (room) => destinationCounts[room.id] ?? 0,
    ],
    ['desc', 'asc', 'desc', 'desc'],
  );
}

/** Returns the reason that `request` is refused, or null. */
export function findCopyError({ cables, targetRooms }: CopyRequest): string | null {
  const rowCount = cables.length * targetRooms.length;
  if (rowCount <= MAX_COPIED_ROW_COUNT) return null;
  const limit = formatNumber(MAX_COPIED_ROW_COUNT);
  return `That is ${formatNumber(rowCount)} new rows, and one copy can add ${limit}. Choose fewer rooms or cables.`;
}

const findRoomNumber = (room: Room): string | undefined => room.name.match(/\d+/g)?.at(-1);

/** If every label holds the source room's name or number, the result swaps in the target room's. */
function createLabelConverter(
  { cables, sourceRoom }: CopyRequest,
  targetRoom: Room,
): (label: string) => string {
  const substitutions = sourceRoom
    ? [
        [sourceRoom.name, targetRoom.name],
        [findRoomNumber(sourceRoom), findRoomNumber(targetRoom)],
      ]
    : [];
  for (const [sourceText, targetText] of substitutions) {
    if (!sourceText || !targetText) continue;
    // A number may follow a letter ("R201"), but a name must be a whole word.
    const boundary = /^\d+$/.test(sourceText) ? '\\D' : '[^a-z\\d]';
    const pattern = new RegExp(`(^|${boundary})${escapeRegExp(sourceText)}(?=$|${boundary})`, 'i');
    if (cables.every((cable) => pattern.test(cable.label))) {
      return (label) => label.replace(pattern, (_match, before: string) => before + targetText);
    }
  }
  return (label) => label;
}

/** A cable that does not name the source room keeps its rooms, and a blank To becomes the target. */
function replaceRoom(
  { fromRoomId, toRoomId }: Cable,
  sourceId: string | undefined,
  targetId: string,
): Pick<Cable, 'fromRoomId' | 'toRoomId'> {
  if (fromRoomId !== sourceId && toRoomId !== sourceId) {
    return { fromRoomId, toRoomId: toRoomId ?? targetId };
  }
  return {
    fromRoomId: fromRoomId === sourceId ? targetId : fromRoomId,
    toRoomId: toRoomId === sourceId ? targetId : toRoomId,
  };
}

/** Plans one copy of each cable per target room, with labels that `projectCables` leave free. */
export function planRoomCopies(request: CopyRequest, projectCables: readonly Cable[]): RoomCopy[] {
  const allocateLabel = createLabelAllocator(projectCables);
  return request.targetRooms.map((room) => {
    const convertLabel = createLabelConverter(request, room);
    const copies = request.cables.map((source) => ({
      source,
      design: {
        ...source,
        ...replaceRoom(source, request.sourceRoom?.id, room.id),
        label: allocateLabel({ ...source, label: convertLabel(source.label) }),
      },
    }));
    return { room, copies };
  });
}
