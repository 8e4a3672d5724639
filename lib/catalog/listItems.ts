// The rows of the Catalogue's lists.
import { partition } from 'es-toolkit';
import type { Row } from '@/lib/db/tables';
import type { Catalog, CatalogTableName } from './catalog';
import { listFamilyContents } from './families';
import { searchCableSpecs, searchConnectors } from './search';

export type EntryItem<Name extends CatalogTableName = CatalogTableName> = {
  [Table in Name]: { id: string; kind: Table; entry: Row<Table>; isSearchResult?: boolean };
}[Name];

export type CatalogItem = EntryItem | { id: string; kind: 'heading'; title: string };

function toEntryItems<Name extends CatalogTableName>(
  kind: Name,
  entries: readonly Row<Name>[],
): EntryItem<Name>[] {
  return entries.map((entry) => ({ id: `${kind}/${entry.id}`, kind, entry }));
}

function addHeading(title: string | undefined, items: CatalogItem[]): CatalogItem[] {
  if (title === undefined || items.length === 0) return items;
  return [{ id: `heading/${title}`, kind: 'heading', title }, ...items];
}

/** The user's own entries come first, so that one just added is in view. */
function sortOwnFirst<Entry extends { builtIn: boolean }>(entries: readonly Entry[]): Entry[] {
  return partition(entries, (entry) => !entry.builtIn).flat();
}

/** Lists the cables that match `query`, or the cable types when it is blank. */
export function listCableItems(query: string, catalog: Catalog): CatalogItem[] {
  if (query.trim() === '') return toEntryItems('cableTypes', sortOwnFirst(catalog.cableTypes.all));
  const items = toEntryItems('cableSpecs', searchCableSpecs(query, catalog));
  return items.map((item) => ({ ...item, isSearchResult: true }));
}

/** Lists the connectors that match `query`, or the families when it is blank. */
export function listConnectorItems(query: string, catalog: Catalog): CatalogItem[] {
  if (query.trim() === '') return listFamilyItems(null, catalog);
  return toEntryItems('connectors', searchConnectors(query, catalog));
}

export function listCableTypeItems(cableTypeId: string, catalog: Catalog): CatalogItem[] {
  const specs = catalog.cableSpecs.all.filter((spec) => spec.cableTypeId === cableTypeId);
  const specsByHeading = {
    'Your own': specs.filter((spec) => !spec.builtIn),
    Generic: specs.filter((spec) => spec.builtIn && spec.isGeneric),
    'Part numbers': specs.filter((spec) => spec.builtIn && !spec.isGeneric),
  };
  return Object.entries(specsByHeading).flatMap(([title, group]) =>
    addHeading(title, toEntryItems('cableSpecs', group)),
  );
}

/** The user's own sub-families get a row as well as a heading, so that they can be edited. */
export function listFamilyItems(familyId: string | null, catalog: Catalog): CatalogItem[] {
  const families = catalog.connectorFamilies.all.filter(
    (family) => family.parentId === familyId && !(family.isHeading && family.builtIn),
  );
  return [
    ...toEntryItems('connectorFamilies', sortOwnFirst(families)),
    ...listFamilyContents(familyId, catalog).groups.flatMap(({ heading, connectors }) =>
      addHeading(heading?.name, toEntryItems('connectors', connectors)),
    ),
  ];
}
