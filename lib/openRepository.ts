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
  if (!isNewDatabase) await deleteOrphanFiles(repository, services.files);
  return repository;
}
