import { fromByteArray } from 'base64-js';
import { attemptAsync } from 'es-toolkit';
import type { FileStore } from '@/lib/files/fileStore';
import type { EncodeOptions, ImageService } from '@/lib/photos/imageService';

export interface ImageSource {
  files: Pick<FileStore, 'resolveUri'>;
  images: Pick<ImageService, 'encodeImage'>;
}

/** Keeps a report with 100 detailed photos small enough to email. */
export const PHOTO_ENCODING: EncodeOptions = { maxSize: 1000, format: 'jpeg', quality: 0.55 };

/** Neither engine loads `file://` images. Returns null for a file that is missing or damaged. */
export async function loadImageDataUri(
  { files, images }: ImageSource,
  fileName: string,
  encoding: EncodeOptions,
): Promise<string | null> {
  const uri = await files.resolveUri(fileName);
  if (!uri) return null;
  const [, image] = await attemptAsync(() => images.encodeImage(uri, encoding));
  return image && `data:image/${encoding.format};base64,${fromByteArray(image.bytes)}`;
}
