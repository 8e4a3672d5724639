import { describePhoto } from '@/lib/photos/photo';
import type { Photo } from '@/lib/photos/photo';
import { html } from '../../html';
import type { Html } from '../../html';
import { renderPhotoGrid } from '../../parts/photos';
import type { PrintContext } from './printContext';

export function numberPhotos(photos: readonly Photo[]): Map<string, number> {
  return new Map(photos.map((photo, index) => [photo.id, index + 1]));
}

/** Gives "Photo 3" or "Photos 3, 4", and null for no photos. */
export function describePhotoNumbers(
  { photoNumbers }: PrintContext,
  photos: readonly Photo[],
): string | null {
  if (photos.length === 0) return null;
  const numbers = photos.map((photo) => photoNumbers.get(photo.id)).join(', ');
  return `${photos.length === 1 ? 'Photo' : 'Photos'} ${numbers}`;
}

export function renderNumberedPhotos(context: PrintContext, photos: readonly Photo[]): Html[] {
  return renderPhotoGrid(
    photos.map((photo) => {
      const roomName = context.survey.rooms.find((room) => room.id === photo.roomId)?.name;
      return {
        fileName: photo.localUri,
        caption: html`<b>${describePhotoNumbers(context, [photo])}.</b>
          ${describePhoto(photo, roomName)}`,
      };
    }),
  );
}
