import { sortBy } from 'es-toolkit';
import { updateBranding } from '@/lib/branding/branding';
import type { Repository, Transaction } from '@/lib/db/repository';
import type { ProjectData, Row } from '@/lib/db/tables';
import { deleteFiles, listOwnedFileNames } from '@/lib/projects/ownedFiles';
import {
  insertProjectData,
  listProjectFileNames,
  listProjectRowIds,
  remapProjectData,
  remapRow,
} from '@/lib/projects/projectData';
import type { Services } from '@/lib/services';
import { throwIfCancelled } from '@/lib/tasks/task';
import type { TaskControl } from '@/lib/tasks/task';
import { MERGED_TABLE_NAMES } from './library';
import type { MergedTableName } from './library';
import type { LibraryMerge } from './mergeLibrary';
import type { PlannedProject, RestorePlan } from './planRestore';
import { createStepReporter } from './stepReporter';

/** No part of a name in the backup is kept, so none can become a path. */
function createFileNames(
  sourceNames: readonly string[],
  extension: 'jpg' | 'png',
  createId: () => string,
): Map<string, string> {
  return new Map(sourceNames.map((sourceName) => [sourceName, `${createId()}.${extension}`]));
}

function buildProjectData(
  { id, name, source }: PlannedProject,
  otherReplacements: readonly [string, string][],
  createId: () => string,
): ProjectData {
  const replacements = new Map(otherReplacements);
  for (const rowId of listProjectRowIds(source)) replacements.set(rowId, createId());
  replacements.set(source.project.id, id);
  return remapProjectData({ ...source, project: { ...source.project, name } }, replacements);
}

async function appendLibraryRows(
  transaction: Transaction,
  { newRows }: LibraryMerge,
): Promise<void> {
  for (const table of MERGED_TABLE_NAMES) {
    const firstSortOrder = await transaction.getNextSortOrder(table);
    const rows = sortBy<Row<MergedTableName>>(newRows[table], ['sortOrder']).map((row, index) => ({
      ...row,
      sortOrder: firstSortOrder + index,
    }));
    await transaction.insertRows(table, rows);
  }
}

/** Copies the files, then inserts every row in one transaction. A failure leaves neither. */
export async function restoreBackup(
  repository: Repository,
  { files, createId }: Pick<Services, 'files' | 'createId'>,
  { backup, library, branding, projects }: RestorePlan,
  control: TaskControl,
): Promise<void> {
  const logoSourceNames = listOwnedFileNames('brandingHeaders', branding ? [branding] : []);
  const logoNames = createFileNames(logoSourceNames, 'png', createId);
  const projectCopies = projects.map((project) => ({
    project,
    photoNames: createFileNames(listProjectFileNames(project.source), 'jpg', createId),
  }));
  const fileCopies = [...logoNames, ...projectCopies.flatMap(({ photoNames }) => [...photoNames])];
  const reportStep = createStepReporter(control, fileCopies.length + projects.length);

  try {
    for (const [sourceName, newName] of fileCopies) {
      reportStep('Copying photos');
      const bytes = await backup.readFile(sourceName);
      if (bytes) await files.save(newName, bytes);
    }
    await repository.write(async (transaction) => {
      await appendLibraryRows(transaction, library);
      if (branding) {
        const { imageUri, text } = remapRow('brandingHeaders', branding, logoNames);
        await updateBranding(transaction, { imageUri, text });
      }
      for (const { project, photoNames } of projectCopies) {
        reportStep(project.name);
        const replacements = [...library.replacements, ...photoNames];
        await insertProjectData(transaction, buildProjectData(project, replacements, createId));
      }
      throwIfCancelled(control);
    });
  } catch (error) {
    const newNames = fileCopies.map(([, newName]) => newName);
    await deleteFiles(files, newNames);
    throw error;
  }
}
