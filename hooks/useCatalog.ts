import { pick } from 'es-toolkit';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { CATALOG_TABLE_NAMES, createCatalog } from '@/lib/catalog/catalog';
import type { Catalog, CatalogRows } from '@/lib/catalog/catalog';
import type { GlobalData } from '@/lib/db/tables';
import { useDatabase } from './useDatabase';

// Shared by all callers, so that each list row does not index the catalog again.
let cache: { rows: CatalogRows; catalog: Catalog } | undefined;

function selectCatalog(data: GlobalData): Catalog {
  const rows = pick(data, CATALOG_TABLE_NAMES);
  if (!cache || !shallow(cache.rows, rows)) cache = { rows, catalog: createCatalog(rows) };
  return cache.catalog;
}

export function useCatalog(): Catalog {
  return useStore(useDatabase().globalStore, selectCatalog);
}
