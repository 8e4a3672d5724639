import { randomUUID } from 'node:crypto';
import { noop, omit } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildEveryTableJob, insertSamples, SAMPLE_LIBRARY } from '@/dev/samples/everyTable';
import { selectLibrary } from '@/lib/backup/library';
import { planRestore } from '@/lib/backup/planRestore';
import { readBackup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { writeBackup } from '@/lib/backup/writeBackup';
import { listIds } from '@/lib/db/rows';
import { loadGlobalData, loadProjectData } from '@/lib/db/snapshots';
import { TABLE_NAMES } from '@/lib/db/tables';
import { listOwnedFileNames } from '@/lib/projects/ownedFiles';
import { listProjectFileNames } from '@/lib/projects/projectData';
import { openMemoryRepository } from '../support/memoryRepository';

export const createControl = (overrides = {}) => ({
  signal: new AbortController().signal,
  onProgress: noop,
  ...overrides,
});

/** Opens a database and a file store that hold `jobs` and `library`. Each file has its own bytes. */
export async function openDevice(jobs = [], library = {}) {
  const device = await openMemoryRepository();
  await insertSamples(device.repository, library, jobs);
  const logoNames = listOwnedFileNames('brandingHeaders', library.brandingHeaders ?? []);
  for (const fileName of [...logoNames, ...jobs.flatMap(listProjectFileNames)]) {
    await device.files.save(fileName, strToU8(`Bytes of ${fileName}`));
  }
  return device;
}

export const openFilledDevice = (job = buildEveryTableJob(randomUUID)) =>
  openDevice([job], SAMPLE_LIBRARY);

export async function createBackup({ repository, files }, { projectIds, control } = {}) {
  const chunks = [];
  await writeBackup(
    { repository, files, projectIds: projectIds ?? listIds(await repository.listRows('projects')) },
    async (chunk) => void chunks.push(chunk),
    control ?? createControl(),
  );
  return new Uint8Array(Buffer.concat(chunks));
}

export const createDocument = (bytes: Uint8Array) => ({
  fileName: 'backup.zip',
  byteLength: bytes.length,
  readBytes: async (offset, length) => bytes.slice(offset, offset + length),
});

export async function restoreDocument(
  { repository, services },
  document,
  control = createControl(),
) {
  const backup = await readBackup(document, createControl());
  const plan = planRestore(backup, await loadGlobalData(repository), services.createId);
  await restoreBackup(repository, services, plan, control);
  return plan;
}

export const restoreBytes = (device, bytes: Uint8Array, control?) =>
  restoreDocument(device, createDocument(bytes), control);

/** Returns the zip with one JSON entry changed in place by `editJson`. */
export function editEntry(zipBytes: Uint8Array, entryName: string, editJson) {
  const entries = unzipSync(zipBytes);
  const json = JSON.parse(strFromU8(entries[entryName]));
  editJson(json);
  return zipSync({ ...entries, [entryName]: strToU8(JSON.stringify(json)) });
}

/** Returns every row and every file name, exactly as stored. */
export async function dumpDevice({ repository, files }) {
  const dump = { fileNames: (await files.listNames()).sort() };
  for (const table of TABLE_NAMES) dump[table] = await repository.listRows(table);
  return dump;
}

const listRowPositions = (rowSets) =>
  Object.entries(rowSets).flatMap(([table, rows]) =>
    rows.map(({ id }, index) => [id, `${table} ${index}`]),
  );

function replaceStrings(value, replacementEntries) {
  const replacements = new Map(replacementEntries);
  return JSON.parse(JSON.stringify(value, (_key, item) => replacements.get(item) ?? item));
}

/** Returns the user's data with each id replaced by its row's position, and each file name by its bytes. */
export async function loadWithoutIds({ repository, files }) {
  const globalData = await loadGlobalData(repository);
  const library = selectLibrary(globalData);
  const replacements = listRowPositions(library);
  const fileNames = await files.listNames();
  for (const fileName of fileNames) {
    replacements.push([fileName, Buffer.from(await files.read(fileName)).toString('hex')]);
  }

  const projects = [];
  for (const { id } of globalData.projects) {
    const data = await loadProjectData(repository, id);
    const positions = listRowPositions({ ...omit(data, ['project']), projects: [data.project] });
    projects.push(replaceStrings(data, [...replacements, ...positions]));
  }
  // A restore keeps the order of the library's rows, but renumbers them.
  const libraryRows = Object.values(library).flatMap((rows) =>
    rows.map((row) => omit(row, ['sortOrder'])),
  );
  return {
    projects,
    library: replaceStrings(libraryRows, replacements),
    fileCount: fileNames.length,
  };
}
