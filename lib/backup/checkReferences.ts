import { mapValues } from 'es-toolkit';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { CATALOG_TABLE_NAMES } from '@/lib/catalog/catalog';
import { listReferences } from '@/lib/db/references';
import { listIds } from '@/lib/db/rows';
import { TABLE_NAMES } from '@/lib/db/tables';
import type { AnyRow, ProjectData, TableName } from '@/lib/db/tables';
import { sortParentsFirst } from './familyOrder';
import type { Library } from './library';
import { RefusedBackupError } from './refusal';

type AnyRowSets = Partial<Record<TableName, readonly AnyRow[]>>;

const SINGLE_ROW_TABLE_NAMES = [
  'totalsSettings',
  'standards',
  'surveySettings',
  'rackSettings',
  'exportSettings',
] as const;

function assertValid(condition: boolean, detail: string): void {
  if (!condition) throw new RefusedBackupError('invalidRows', detail);
}

const areUnique = (ids: readonly string[]): boolean => new Set(ids).size === ids.length;

/** Every foreign key in `rowSets` must name one row of `rowSets` or of `sharedRowSets`. */
function checkForeignKeys(rowSets: AnyRowSets, sharedRowSets: AnyRowSets): void {
  for (const parentTable of TABLE_NAMES) {
    const parentRows = [...(rowSets[parentTable] ?? []), ...(sharedRowSets[parentTable] ?? [])];
    const parentIds = new Set<unknown>(listIds(parentRows));
    assertValid(parentIds.size === parentRows.length, `Duplicate id in ${parentTable}`);
    for (const { table, columnKey } of listReferences(parentTable)) {
      const rows = rowSets[table] ?? [];
      assertValid(
        rows.every((row) => row[columnKey] === null || parentIds.has(row[columnKey])),
        `${table}.${columnKey} names a row outside its project and the library`,
      );
    }
  }
}

function addBuiltInEntries(library: Library): AnyRowSets {
  const catalogRows = mapValues(BUILT_IN_CATALOG, (rows, table) => [...rows, ...library[table]]);
  return { ...library, ...catalogRows };
}

export function checkLibraryReferences(library: Library): void {
  checkForeignKeys(library, BUILT_IN_CATALOG);
  assertValid(
    CATALOG_TABLE_NAMES.every((table) => library[table].every((entry) => !entry.builtIn)),
    'A catalog entry is marked builtIn',
  );
  assertValid(
    sortParentsFirst(library.connectorFamilies).length === library.connectorFamilies.length,
    'connectorFamilies.parentId forms a cycle',
  );
  const connectorIds = new Set(listIds([...BUILT_IN_CATALOG.connectors, ...library.connectors]));
  const leadEnds = library.savedLeads.flatMap((lead) => [lead.endA, lead.endB]);
  assertValid(
    leadEnds.every(({ connectorId }) => connectorId === null || connectorIds.has(connectorId)),
    'An end in savedLeads names an unknown connector',
  );
}

/** SQLite's own foreign keys would accept a link into another project that is on the phone. */
export function checkProjectReferences(
  { project, ...rowSets }: ProjectData,
  library: Library,
): void {
  checkForeignKeys({ ...rowSets, projects: [project] }, addBuiltInEntries(library));
  assertValid(
    areUnique(rowSets.cableRuns.flatMap((run) => [run.endAId, run.endBId])),
    'A row of cableEnds is used twice',
  );
  for (const table of SINGLE_ROW_TABLE_NAMES) {
    assertValid(
      rowSets[table].every((row) => row.id === project.id),
      `${table}.id is not the project id`,
    );
  }
}
