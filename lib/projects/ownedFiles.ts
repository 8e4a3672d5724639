import pLimit from 'p-limit';
import type { Change, RowReader } from '@/lib/db/repository';
import { FILE_COLUMNS } from '@/lib/db/tables';
import type { AnyRow, TableName } from '@/lib/db/tables';
import type { FileStore } from '@/lib/files/fileStore';

const runExclusively = pLimit(1);

/** Runs `operation`, and defers every `deleteFilesOfDeletedRows` call until it has settled. */
export function deferFileDeletion<Result>(operation: () => Promise<Result>): Promise<Result> {
  return runExclusively(operation);
}

export function listOwnedFileNames(table: TableName, rows: readonly AnyRow[]): string[] {
  const columnKeys: readonly string[] = FILE_COLUMNS[table] ?? [];
  return columnKeys
    .flatMap((columnKey) => rows.map((row) => row[columnKey]))
    .filter((fileName) => typeof fileName === 'string');
}

/** Never rejects: `deleteOrphanFiles` retries at the next launch whatever is left. */
export async function deleteFiles(files: FileStore, fileNames: readonly string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => files.delete(fileName)));
}

/** Deletes the files of the rows that `changes` deleted. Call it once Undo is no longer possible. */
export function deleteFilesOfDeletedRows(
  files: FileStore,
  changes: readonly Change[],
): Promise<void> {
  const fileNames = changes
    .filter((change) => change.kind === 'delete')
    .flatMap((change) => listOwnedFileNames(change.table, change.rows));
  return runExclusively(() => deleteFiles(files, fileNames));
}

/** Deletes files that no row owns. Nothing else may add files while it runs. */
export async function deleteOrphanFiles(reader: RowReader, files: FileStore): Promise<void> {
  const orphanNames = new Set(await files.listNames());
  if (orphanNames.size === 0) return;
  for (const table of Object.keys(FILE_COLUMNS) as TableName[]) {
    const ownedNames = listOwnedFileNames(table, await reader.listRows(table));
    ownedNames.forEach((fileName) => orphanNames.delete(fileName));
  }
  await deleteFiles(files, [...orphanNames]);
}
