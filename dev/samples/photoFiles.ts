import type { Row } from '@/lib/db/tables';
import { saveBlob } from '../standIns/fileStore';

/** Draws and stores the image files that the sample photo rows name. */
export async function savePhotoFiles(photos: readonly Row<'photos'>[]): Promise<void> {
  for (const { localUri, thumbnailUri, width, height } of photos) {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.fillRect(0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    await Promise.all([saveBlob(localUri, blob), saveBlob(thumbnailUri, blob)]);
  }
}
