import pLimit from 'p-limit';
import type { Repository } from '@/lib/db/repository';
import { describeError, isStorageFullError } from '@/lib/errors';
import { deleteFiles } from '@/lib/projects/ownedFiles';
import type { Services } from '@/lib/services';
import { formatCount } from '@/lib/text/phrases';
import type { EncodeOptions } from './imageService';
import { SUBJECT_LABELS } from './photo';
import type { PhotoTarget } from './photo';

export const PHOTO_ENCODING: EncodeOptions = { maxSize: 2048, format: 'jpeg', quality: 0.8 };
export const THUMBNAIL_ENCODING: EncodeOptions = { maxSize: 320, format: 'jpeg', quality: 0.75 };

type PhotoServices = Pick<Services, 'images' | 'files' | 'createId'>;

export interface ImportRequest {
  projectId: string;
  target: PhotoTarget;
  uris: readonly string[];
}

interface ImportResult {
  addedCount: number;
  failures: { uri: string; error: unknown }[];
}

// A decoded camera image takes tens of megabytes, so overlapping imports wait for each other.
const runExclusively = pLimit(1);

/** Saves the files before the row, so that a failure never leaves a row without its files. */
async function importPhoto(
  repository: Repository,
  { images, files, createId }: PhotoServices,
  { projectId, target }: ImportRequest,
  uri: string,
): Promise<void> {
  const { roomId, questionId = null, subject = null } = target;
  const caption = target.caption ?? (subject && SUBJECT_LABELS[subject]);
  const { bytes, width, height } = await images.encodeImage(uri, PHOTO_ENCODING);
  const thumbnail = await images.encodeImage(uri, THUMBNAIL_ENCODING);
  const localUri = `${createId()}.jpg`;
  const thumbnailUri = `${createId()}.jpg`;

  try {
    await files.save(localUri, bytes);
    await files.save(thumbnailUri, thumbnail.bytes);
    await repository.write(async (transaction) =>
      transaction.insertRows('photos', [
        {
          id: transaction.createId(),
          projectId,
          localUri,
          thumbnailUri,
          caption,
          takenAt: new Date().toISOString(),
          roomId,
          questionId,
          subject,
          width,
          height,
          sortOrder: await transaction.getNextSortOrder('photos', { projectId }),
        },
      ]),
    );
  } catch (error) {
    await deleteFiles(files, [localUri, thumbnailUri]);
    throw error;
  }
}

/** Imports the images in order. One that fails does not stop the rest, and is kept for a retry. */
export function importPhotos(
  repository: Repository,
  services: PhotoServices,
  request: ImportRequest,
  onProgress?: (index: number) => void,
): Promise<ImportResult> {
  return runExclusively(async () => {
    const addedUris: string[] = [];
    const failures: ImportResult['failures'] = [];
    for (const [index, uri] of request.uris.entries()) {
      onProgress?.(index);
      try {
        await importPhoto(repository, services, request, uri);
        addedUris.push(uri);
      } catch (error) {
        failures.push({ uri, error });
      }
    }
    await Promise.allSettled(addedUris.map((uri) => services.images.releaseImage(uri)));
    return { addedCount: addedUris.length, failures };
  });
}

export function describeImportResult({ addedCount, failures }: ImportResult): string {
  const addedText = `${formatCount(addedCount, 'photo')} added`;
  if (failures.length === 0) return addedText;

  const storageError = failures.map(({ error }) => error).find(isStorageFullError);
  const reason = describeError(
    storageError,
    `${formatCount(failures.length, 'picture')} could not be read or saved.`,
  );
  return `${addedCount > 0 ? addedText : 'No photo added'}. ${reason}`;
}
