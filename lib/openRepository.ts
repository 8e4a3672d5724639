import { noop } from 'es-toolkit';
import { installCatalog } from './catalog/installCatalog';
import { prepareDatabase } from './db/migrate';
import type { Repository } from './db/repository';
import { createSqliteRepository } from './db/sqliteRepository';
import { deleteOrphanFiles } from './projects/ownedFiles';
import type { Services } from './services';

/** Opens the database at launch. No failure here deletes or replaces stored data. */
export async function openRepository(
  services: Pick<Services, 'openDatabase' | 'createId' | 'files'>,
): Promise<Repository> {
  const connection = await services.openDatabase();
  const { isNewDatabase } = await prepareDatabase(connection);
  const repository = createSqliteRepository(connection, services.createId);
  await installCatalog(repository);
  // Beside a new database every file looks orphaned, yet it may be all that is left of a job.
  if (isNewDatabase) return repository;
  // The sweep only frees space, so its failure must not keep users from their projects.
  await deleteOrphanFiles(repository, services.files).catch(noop);
  return repository;
}
