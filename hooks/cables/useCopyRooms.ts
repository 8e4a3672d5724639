import { useState } from 'react';
import { useProjectRows } from '@/hooks/useProject';
import { listSourceRooms } from '@/lib/cableList/copyToRooms';
import type { CopyRequest } from '@/lib/cableList/copyToRooms';
import type { Cable } from '@/lib/cables/cable';
import { listIds } from '@/lib/db/rows';
import type { Room } from '@/lib/rooms/rooms';
import { useCables } from './useCables';

export interface CopyRooms {
  request: CopyRequest;
  /** The rooms that the cables name. One of them is the source. */
  namedRooms: readonly Room[];
  /** The rooms that can be targets. */
  otherRooms: readonly Room[];
  targetIds: readonly string[];
  setSourceId(roomId: string | null): void;
  setTargetIds(roomIds: readonly string[]): void;
}

/** The choice of the source room and the target rooms for a copy of `cables`. */
export function useCopyRooms(cables: readonly Cable[]): CopyRooms {
  const projectCables = useCables();
  const rooms = useProjectRows('rooms');
  const [namedRooms] = useState(() => listSourceRooms(cables, projectCables, rooms));
  const [sourceId, setSourceId] = useState(namedRooms[0]?.id ?? null);
  const [targetIds, setTargetIds] = useState<readonly string[]>([]);
  const namedIds = new Set(listIds(namedRooms));
  const otherRooms = rooms.filter((room) => !namedIds.has(room.id));
  const request = {
    cables,
    sourceRoom: namedRooms.find((room) => room.id === sourceId),
    targetRooms: otherRooms.filter((room) => targetIds.includes(room.id)),
  };
  return { request, namedRooms, otherRooms, targetIds, setSourceId, setTargetIds };
}
