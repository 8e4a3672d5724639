import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { ensureRooms } from '@/lib/rooms/rooms';
import type { Position } from '@/lib/survey/pages';
import { PLACEHOLDER_ROOM } from '@/lib/survey/survey';

/**
 * Returns a function that calls `onStored` with an area's id. For the placeholder room, it stores
 * the room first and passes its real id.
 */
export function useEnsureArea(): (
  areaId: string,
  onStored: (areaId: string) => void,
) => Promise<void> {
  const projectId = useProject().id;
  const write = useWrite();
  return async (areaId, onStored) => {
    if (areaId !== PLACEHOLDER_ROOM.id) return onStored(areaId);
    let roomIds: string[] = [];
    const isSaved = await write(async (transaction) => {
      roomIds = await ensureRooms(transaction, projectId, [PLACEHOLDER_ROOM.name], {
        surveyed: true,
      });
    });
    if (isSaved && roomIds[0]) onStored(roomIds[0]);
  };
}

/** Returns a function that opens the site or a room, at `position` or where it was left. */
export function useOpenArea(): (areaId: string, position?: Position) => void {
  const openScreen = useOpenProjectScreen();
  const ensureArea = useEnsureArea();
  return (areaId, position) => {
    const params = position && { page: position.page, questionId: position.questionId ?? '' };
    void ensureArea(areaId, (storedId) => openScreen(`survey/area/${storedId}`, params));
  };
}
