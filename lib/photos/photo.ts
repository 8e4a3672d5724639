import type { Row } from '@/lib/db/tables';
import type { FileStore } from '@/lib/files/fileStore';
import { joinDetails } from '@/lib/text/phrases';

export type Photo = Row<'photos'>;
export type PhotoSubject = NonNullable<Photo['subject']>;

/** Where a new photo is filed. With a `subject` and no `caption`, the subject is the caption. */
export type PhotoTarget = Pick<Photo, 'roomId'> &
  Partial<Pick<Photo, 'questionId' | 'subject' | 'caption'>>;

export const SUBJECT_LABELS: Record<PhotoSubject, string> = {
  frontWall: 'Front wall',
  backWall: 'Back wall',
  leftWall: 'Left wall',
  rightWall: 'Right wall',
  ceiling: 'Ceiling',
  floor: 'Floor',
};

export const PHOTO_SUBJECTS = Object.keys(SUBJECT_LABELS) as PhotoSubject[];

/** Formats "Main hall · Front wall". The room is not stored in the caption, so it follows a rename. */
export function describePhoto({ caption }: Pick<Photo, 'caption'>, roomName?: string): string {
  return joinDetails(roomName, caption) || 'No caption';
}

/** Returns null when the full-size file is missing, because a thumbnail alone would hide that loss. */
export async function resolveThumbnailUri(
  files: FileStore,
  photo: Pick<Photo, 'localUri' | 'thumbnailUri'>,
): Promise<string | null> {
  const [fullSizeUri, thumbnailUri] = await Promise.all([
    files.resolveUri(photo.localUri),
    files.resolveUri(photo.thumbnailUri),
  ]);
  return fullSizeUri && (thumbnailUri ?? fullSizeUri);
}
