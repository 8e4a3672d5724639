import { difference } from 'es-toolkit';
import type { ProjectData } from '@/lib/db/tables';
import type { PickedDocument } from '@/lib/files/documentPicker';
import { listOwnedFileNames } from '@/lib/projects/ownedFiles';
import { listProjectFileNames } from '@/lib/projects/projectData';
import type { TaskControl } from '@/lib/tasks/task';
import { checkLibraryReferences, checkProjectReferences } from './checkReferences';
import { getFileEntryName, getProjectEntryName, LIBRARY_ENTRY_NAME } from './format';
import type { Backup } from './format';
import type { Library } from './library';
import { openArchive } from './openArchive';
import type { Archive } from './openArchive';
import { RefusedBackupError } from './refusal';
import { libraryEntrySchema, projectEntrySchema } from './rowSchemas';
import { createStepReporter } from './stepReporter';

function checkFilesExist(archive: Archive, fileNames: readonly string[]): void {
  for (const entryName of fileNames.map(getFileEntryName)) {
    if (archive.hasEntry(entryName)) continue;
    throw new RefusedBackupError('damaged', `No entry is named "${entryName}"`);
  }
}

async function readLibrary(archive: Archive): Promise<Library> {
  const { rows, missingFileNames } = await archive.readJson(LIBRARY_ENTRY_NAME, libraryEntrySchema);
  checkLibraryReferences(rows);
  const fileNames = listOwnedFileNames('brandingHeaders', rows.brandingHeaders);
  checkFilesExist(archive, difference(fileNames, missingFileNames));
  return rows;
}

async function readProject(
  archive: Archive,
  index: number,
  library: Library,
): Promise<ProjectData> {
  const entryName = getProjectEntryName(index);
  const { rows, missingFileNames } = await archive.readJson(entryName, projectEntrySchema);
  checkProjectReferences(rows, library);
  checkFilesExist(archive, difference(listProjectFileNames(rows), missingFileNames));
  return rows;
}

/** Reads and validates every row of a backup, and writes nothing. Rejects with `RefusedBackupError`. */
export async function readBackup(zip: PickedDocument, control: TaskControl): Promise<Backup> {
  const archive = await openArchive(zip);
  const { createdAt, projectCount } = archive.manifest;
  const reportStep = createStepReporter(control, projectCount);
  const library = await readLibrary(archive);
  const projects: ProjectData[] = [];
  for (let index = 0; index < projectCount; index += 1) {
    reportStep(`Project ${index + 1} of ${projectCount}`);
    projects.push(await readProject(archive, index, library));
  }

  return {
    fileName: zip.fileName,
    createdAt,
    library,
    projects,
    async readFile(fileName) {
      const entryName = getFileEntryName(fileName);
      return archive.hasEntry(entryName) ? archive.readEntry(entryName) : null;
    },
  };
}
