// Neither engine loads `file://` images, so each is embedded as a `data:` URI.
import { fromByteArray } from 'base64-js';
import { attemptAsync } from 'es-toolkit';
import { LOGO_ENCODING } from '@/lib/branding/branding';
import { isStorageFullError } from '@/lib/errors';
import type { FileStore } from '@/lib/files/fileStore';
import type { EncodeOptions, ImageService } from '@/lib/photos/imageService';

export interface ImageSource {
  files: Pick<FileStore, 'resolveUri'>;
  images: Pick<ImageService, 'encodeImage'>;
}

const PHOTO_SIZE = 1000;
const PHOTO_QUALITIES = [0.6, 0.4, 0.2, 0.1];

/** Keeps a report with 100 photos under 20 MB, so that it can be emailed. */
const MAX_PHOTO_BYTES = 180_000;

/** Returns null for a file that is missing or damaged. */
async function encodeStoredImage(
  { files, images }: ImageSource,
  fileName: string,
  encoding: EncodeOptions,
): Promise<Uint8Array | null> {
  const uri = await files.resolveUri(fileName);
  if (!uri) return null;
  const [error, image] = await attemptAsync(() => images.encodeImage(uri, encoding));
  if (isStorageFullError(error)) throw error;
  return image?.bytes ?? null;
}

export async function loadLogoDataUri(
  source: ImageSource,
  fileName: string,
): Promise<string | null> {
  const bytes = await encodeStoredImage(source, fileName, LOGO_ENCODING);
  return bytes && `data:image/png;base64,${fromByteArray(bytes)}`;
}

/** Lowers the quality until the photo fits, since its size depends on its detail and the encoder. */
export async function loadPhotoDataUri(
  source: ImageSource,
  fileName: string,
): Promise<string | null> {
  let bytes: Uint8Array | null = null;
  for (const quality of PHOTO_QUALITIES) {
    bytes = await encodeStoredImage(source, fileName, {
      maxSize: PHOTO_SIZE,
      format: 'jpeg',
      quality,
    });
    if (!bytes || bytes.length <= MAX_PHOTO_BYTES) break;
  }
  return bytes && `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}
