import { groupBy } from 'es-toolkit';
import type { Room } from '@/lib/rooms/rooms';
import type { Photo } from './photo';

export const NO_ROOM_LABEL = 'No room';

export interface PhotoGroup {
  roomId: string | null;
  name: string;
  photos: readonly Photo[];
}

/** Returns a group for each room that has photos, in room order, then one for photos with no room. */
export function groupPhotosByRoom(photos: readonly Photo[], rooms: readonly Room[]): PhotoGroup[] {
  const photosByRoomId = groupBy(photos, (photo) => photo.roomId ?? '');
  return [...rooms, { id: null, name: NO_ROOM_LABEL }]
    .map(({ id, name }) => ({ roomId: id, name, photos: photosByRoomId[id ?? ''] ?? [] }))
    .filter((group) => group.photos.length > 0);
}
