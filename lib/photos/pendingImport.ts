import { noop } from 'es-toolkit';
import type { Repository } from '@/lib/db/repository';
import type { ImageService } from './imageService';
import type { ImportRequest } from './importPhotos';
import type { PhotoTarget } from './photo';

const DRAFT_ID = 'pendingPhotoTarget';

/** Never rejects: a leftover draft is harmless, but a failure here would lose the new photo. */
async function deleteDraft(repository: Repository): Promise<void> {
  await repository.write((transaction) => transaction.deleteRows('drafts', [DRAFT_ID])).catch(noop);
}

/** Keeps `target` in the database while `openPicker` runs, since Android may kill the app behind it. */
export async function withPendingTarget<Result>(
  repository: Repository,
  { projectId, target }: Omit<ImportRequest, 'uris'>,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  await repository.write((transaction) =>
    transaction.saveRows('drafts', [{ id: DRAFT_ID, projectId, values: target }]),
  );
  try {
    return await openPicker();
  } finally {
    await deleteDraft(repository);
  }
}

/** Returns the import that the app was killed before it could start, once, or null. */
export async function takePendingImport(
  repository: Repository,
  images: ImageService,
): Promise<ImportRequest | null> {
  const [draft] = await repository.listRows('drafts', { id: DRAFT_ID });
  if (!draft?.projectId) return null;
  const uris = await images.recoverPendingImages();
  await deleteDraft(repository);
  if (uris.length === 0) return null;
  return { projectId: draft.projectId, target: draft.values as PhotoTarget, uris };
}
