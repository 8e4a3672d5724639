import type { Repository } from '@/lib/db/repository';
import { isStorageFullError } from '@/lib/errors';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { BUILT_IN_CATALOG } from './builtIn';
import { CATALOG_TABLE_NAMES } from './catalog';

/** Increment in any release that changes a built-in entry. */
export const CATALOG_VERSION = 1;

/** Upserts the built-in entries when the database holds an older version of them. */
export async function installCatalog(repository: Repository): Promise<void> {
  const [settings = DEFAULT_SETTINGS] = await repository.listRows('settings');
  if (settings.catalogVersion >= CATALOG_VERSION) return;
  try {
    await repository.write(async (transaction) => {
      for (const table of CATALOG_TABLE_NAMES) {
        await transaction.saveRows(table, BUILT_IN_CATALOG[table]);
      }
      await transaction.saveRows('settings', [{ ...settings, catalogVersion: CATALOG_VERSION }]);
    });
  } catch (error) {
    // A full phone must still start, and the older catalog serves every stored cable.
    const hasOlderCatalog = settings.catalogVersion > 0;
    if (!hasOlderCatalog || !isStorageFullError(error)) throw error;
  }
}
