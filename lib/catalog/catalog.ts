import { indexById } from '@/lib/db/rows';
import type { Row, RowSets } from '@/lib/db/tables';

/** Parents first. */
export const CATALOG_TABLE_NAMES = [
  'cableTypes',
  'cableSpecs',
  'connectorFamilies',
  'connectors',
] as const;

export type CatalogTableName = (typeof CATALOG_TABLE_NAMES)[number];
export type CatalogRows = RowSets<CatalogTableName>;
export type CableType = Row<'cableTypes'>;
export type CableSpec = Row<'cableSpecs'>;
export type ConnectorFamily = Row<'connectorFamilies'>;
export type Connector = Row<'connectors'>;
export type Gender = Connector['genders'][number];

export interface CatalogIndex<Entry> {
  all: readonly Entry[];
  /** For an id from a draft or an import, which may name a deleted entry. */
  findById(id: string | null): Entry | undefined;
  /** For an id from a stored row, which a foreign key guarantees. */
  getById(id: string): Entry;
}

export type Catalog = { [Name in CatalogTableName]: CatalogIndex<Row<Name>> };

function createIndex<Entry extends { id: string }>(all: readonly Entry[]): CatalogIndex<Entry> {
  const entriesById = indexById(all);
  return {
    all,
    findById: (id) => (id === null ? undefined : entriesById.get(id)),
    getById(id) {
      const entry = entriesById.get(id);
      if (!entry) throw new Error(`No catalog entry has id "${id}"`);
      return entry;
    },
  };
}

export function createCatalog(rows: CatalogRows): Catalog {
  return {
    cableTypes: createIndex(rows.cableTypes),
    cableSpecs: createIndex(rows.cableSpecs),
    connectorFamilies: createIndex(rows.connectorFamilies),
    connectors: createIndex(rows.connectors),
  };
}
