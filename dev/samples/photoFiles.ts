import { groupBy } from 'es-toolkit';
import { PHOTO_ENCODING, THUMBNAIL_ENCODING } from '@/lib/photos/importPhotos';
import type { Photo } from '@/lib/photos/photo';
import { saveBlobs } from '../standIns/fileStore';
import { encodeScaledImage } from '../standIns/imageService';
import { drawScene } from './scenes/drawScene';
import { findSceneName } from './sections/photoSamples';

async function saveIdenticalPhotos(photos: readonly Photo[]): Promise<void> {
  const [photo] = photos;
  if (!photo) return;
  const canvas = new OffscreenCanvas(photo.width, photo.height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context) drawScene(context, findSceneName(photo));
  const [fullSize, thumbnail] = await Promise.all([
    encodeScaledImage(canvas, PHOTO_ENCODING),
    encodeScaledImage(canvas, THUMBNAIL_ENCODING),
  ]);
  await saveBlobs(
    photos.flatMap(({ localUri, thumbnailUri }): [string, Blob][] => [
      [localUri, fullSize.blob],
      [thumbnailUri, thumbnail.blob],
    ]),
  );
}

/** Stores the image files that the sample photo rows name, drawing each distinct picture once. */
export async function savePhotoFiles(photos: readonly Photo[]): Promise<void> {
  const groups = groupBy(photos, (photo) => `${findSceneName(photo)} ${photo.width}`);
  await Promise.all(Object.values(groups).map(saveIdenticalPhotos));
}
