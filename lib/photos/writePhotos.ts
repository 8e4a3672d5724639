import type { Transaction } from '@/lib/db/repository';
import type { Photo } from './photo';

export function saveCaption(
  transaction: Transaction,
  photoId: string,
  text: string,
): Promise<void> {
  return transaction.updateRows('photos', [photoId], { caption: text.trim() || null });
}

/**
 * Between rooms, a survey photo keeps its question or subject. The site and the rooms are asked
 * different questions, so a move to or from "no room" unlinks it.
 */
export function movePhoto(
  transaction: Transaction,
  photo: Photo,
  roomId: string | null,
): Promise<void> {
  const isSameScope = (photo.roomId === null) === (roomId === null);
  const patch = isSameScope ? { roomId } : { roomId, questionId: null, subject: null };
  return transaction.updateRows('photos', [photo.id], patch);
}
