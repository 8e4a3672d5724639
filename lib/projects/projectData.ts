import { mapValues } from 'es-toolkit';
import type { Transaction } from '@/lib/db/repository';
import { FILE_COLUMNS, PROJECT_TABLE_NAMES, PROJECT_TABLES } from '@/lib/db/tables';
import type { AnyRow, Project, ProjectData, TableName } from '@/lib/db/tables';
import { listOwnedFileNames } from './ownedFiles';

export function createEmptyProjectData(project: Project): ProjectData {
  return { project, ...mapValues(PROJECT_TABLES, () => []) };
}

export async function insertProjectData(
  transaction: Transaction,
  data: ProjectData,
): Promise<void> {
  await transaction.insertRows('projects', [data.project]);
  for (const table of PROJECT_TABLE_NAMES) await transaction.insertRows(table, data[table]);
}

export function listProjectRowIds(data: ProjectData): string[] {
  const childIds = PROJECT_TABLE_NAMES.flatMap((table) => data[table].map((row) => row.id));
  return [data.project.id, ...childIds];
}

export function listProjectFileNames(data: ProjectData): string[] {
  return PROJECT_TABLE_NAMES.flatMap((table) => listOwnedFileNames(table, data[table]));
}

/** Replaces the values of the `id`, `*Id` and file columns. Values not in `replacements` stay. */
export function remapRow<Item extends AnyRow>(
  table: TableName,
  row: Item,
  replacements: ReadonlyMap<string, string>,
): Item {
  const fileColumnKeys: readonly string[] = FILE_COLUMNS[table] ?? [];
  const remapped: AnyRow = { ...row };
  for (const key of Object.keys(row)) {
    const value = row[key];
    const isIdentifier = key === 'id' || key.endsWith('Id') || fileColumnKeys.includes(key);
    if (isIdentifier && typeof value === 'string') remapped[key] = replacements.get(value) ?? value;
  }
  return remapped as Item;
}

export function remapProjectData(
  data: ProjectData,
  replacements: ReadonlyMap<string, string>,
): ProjectData {
  const rowSets = mapValues(PROJECT_TABLES, (_definition, table) =>
    data[table].map((row) => remapRow(table, row, replacements)),
  );
  return { ...rowSets, project: remapRow('projects', data.project, replacements) } as ProjectData;
}
