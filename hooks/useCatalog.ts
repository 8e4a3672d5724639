import { pick } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { CATALOG_TABLE_NAMES, createCatalog } from '@/lib/catalog/catalog';
import type { Catalog } from '@/lib/catalog/catalog';
import { useDatabase } from './useDatabase';

// Shared by all callers, so that each list row does not index the catalog again.
const getCatalog = memoizeOne(createCatalog, ([rows], [previousRows]) =>
  shallow(rows, previousRows),
);

export function useCatalog(): Catalog {
  return useStore(useDatabase().globalStore, (data) => getCatalog(pick(data, CATALOG_TABLE_NAMES)));
}
