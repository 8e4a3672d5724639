import { strToU8 } from 'fflate';
import { CATALOG_VERSION } from '@/lib/catalog/installCatalog';
import type { Repository } from '@/lib/db/repository';
import { loadGlobalData, loadProjectData } from '@/lib/db/snapshots';
import { UserFacingError } from '@/lib/errors';
import type { AppendChunk } from '@/lib/files/fileExporter';
import type { FileStore } from '@/lib/files/fileStore';
import { listOwnedFileNames } from '@/lib/projects/ownedFiles';
import { listProjectFileNames } from '@/lib/projects/projectData';
import type { TaskControl } from '@/lib/tasks/task';
import {
  FORMAT_VERSION,
  getFileEntryName,
  getProjectEntryName,
  LIBRARY_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
} from './format';
import type { Manifest, RowsEntry } from './format';
import { selectLibrary } from './library';
import { createLimitCheck, LIMITS_TEXT } from './limits';
import { createStepReporter } from './stepReporter';
import { createZipWriter } from './zipWriter';

interface BackupSource {
  repository: Repository;
  files: Pick<FileStore, 'read'>;
  projectIds: readonly string[];
}

/** Streams the library and the given projects as a zip, holding one project and one file at a time. */
export async function writeBackup(
  { repository, files, projectIds }: BackupSource,
  appendChunk: AppendChunk,
  control: TaskControl,
): Promise<void> {
  const library = selectLibrary(await repository.read(loadGlobalData));
  const logoFileNames = listOwnedFileNames('brandingHeaders', library.brandingHeaders);
  const photos = await repository.listRows('photos', { projectId: projectIds });
  const fileCount = logoFileNames.length + listOwnedFileNames('photos', photos).length;
  const reportStep = createStepReporter(control, fileCount + projectIds.length + 1);
  const zip = createZipWriter(appendChunk);
  const isWithinLimits = createLimitCheck();

  // A file that restore would refuse must never be handed to the user as a backup.
  function assertRestorable(entryName: string, bytes: Uint8Array): void {
    if (isWithinLimits(entryName, bytes.length)) return;
    throw new UserFacingError(`A backup can hold ${LIMITS_TEXT}. Back up one project at a time.`);
  }

  async function addJson(entryName: string, value: Manifest | RowsEntry<unknown>): Promise<void> {
    const bytes = strToU8(JSON.stringify(value));
    assertRestorable(entryName, bytes);
    await zip.addDeflated(entryName, bytes);
  }

  async function addRowsAndFiles(
    entryName: string,
    rows: unknown,
    fileNames: readonly string[],
    progressMessage: string,
  ): Promise<void> {
    const missingFileNames: string[] = [];
    for (const fileName of fileNames) {
      reportStep(progressMessage);
      const bytes = await files.read(fileName);
      if (bytes) {
        assertRestorable(fileName, bytes);
        await zip.addStored(getFileEntryName(fileName), bytes);
      } else {
        missingFileNames.push(fileName);
      }
    }
    reportStep(progressMessage);
    await addJson(entryName, { formatVersion: FORMAT_VERSION, missingFileNames, rows });
  }

  await addJson(MANIFEST_ENTRY_NAME, {
    formatVersion: FORMAT_VERSION,
    catalogVersion: CATALOG_VERSION,
    createdAt: new Date().toISOString(),
    projectCount: projectIds.length,
  });
  await addRowsAndFiles(
    LIBRARY_ENTRY_NAME,
    library,
    logoFileNames,
    'Catalogue, leads and contacts',
  );
  for (const [index, projectId] of projectIds.entries()) {
    const data = await repository.read((reader) => loadProjectData(reader, projectId));
    if (!data) throw new Error(`No project has id "${projectId}"`);
    const fileNames = listProjectFileNames(data);
    await addRowsAndFiles(getProjectEntryName(index), data, fileNames, data.project.name);
  }
  await zip.end();
}
