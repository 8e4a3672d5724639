import type { Repository } from '@/lib/db/repository';
import type { FileStore } from '@/lib/files/fileStore';
import { deleteFilesOfDeletedRows } from './ownedFiles';

/** Deletes rows before files, so that a failure never leaves a row without its file. */
export async function deleteProject(
  repository: Repository,
  files: FileStore,
  projectId: string,
): Promise<void> {
  const changes = await repository.write((transaction) =>
    transaction.deleteRows('projects', [projectId]),
  );
  await deleteFilesOfDeletedRows(files, changes);
}
