// The rows of the Catalogue's lists.
import type { Row } from '@/lib/db/tables';
import type { Catalog, CatalogTableName } from './catalog';
import { listFamilyContents } from './families';

export type EntryItem<Name extends CatalogTableName = CatalogTableName> = {
  [Table in Name]: { id: string; kind: Table; entry: Row<Table> };
}[Name];

export type CatalogItem = EntryItem | { id: string; kind: 'heading'; title: string };

export function toEntryItems<Name extends CatalogTableName>(
  kind: Name,
  entries: readonly Row<Name>[],
): EntryItem<Name>[] {
  return entries.map((entry) => ({ id: `${kind}/${entry.id}`, kind, entry }));
}

function addHeading(title: string | undefined, items: CatalogItem[]): CatalogItem[] {
  if (title === undefined || items.length === 0) return items;
  return [{ id: `heading/${title}`, kind: 'heading', title }, ...items];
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
    ...toEntryItems('connectorFamilies', families),
    ...listFamilyContents(familyId, catalog).groups.flatMap(({ heading, connectors }) =>
      addHeading(heading?.name, toEntryItems('connectors', connectors)),
    ),
  ];
}
