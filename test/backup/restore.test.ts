import { randomUUID } from 'node:crypto';
import { mapKeys } from 'es-toolkit';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { buildEveryTableJob, SAMPLE_LIBRARY } from '@/dev/samples/everyTable';
import { isEmptyPlan, listLibraryLines } from '@/lib/backup/wording';
import { EMPTY_BRANDING } from '@/lib/branding/branding';
import { loadProjectData } from '@/lib/db/snapshots';
import { createTestJob } from '../support/memoryRepository';
import {
  createBackup,
  editEntry,
  loadWithoutIds,
  openDevice,
  openFilledDevice,
  restoreBytes,
} from './fixtures';

const job = buildEveryTableJob(randomUUID);
const projectId = job.project.id;
let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackup(await openFilledDevice(job));
});

const listProjectNames = async ({ repository }) =>
  (await repository.listRows('projects')).map(({ name }) => name);

const updateRow = ({ repository }, table, id, patch) =>
  repository.write((transaction) => transaction.updateRows(table, [id], patch));

describe('projects', () => {
  test('a backup of one project leaves the others out', async () => {
    const source = await openDevice([createTestJob().data, job], SAMPLE_LIBRARY);
    const target = await openDevice();
    await restoreBytes(target, await createBackup(source, { projectIds: [projectId] }));
    expect(await listProjectNames(target)).toEqual(['Riverside Church']);
  });

  test('each further restore of a project comes in as a copy', async () => {
    const device = await openDevice();
    for (let count = 0; count < 3; count += 1) await restoreBytes(device, backupBytes);
    expect(await listProjectNames(device)).toEqual([
      'Riverside Church',
      'Riverside Church (copy)',
      'Riverside Church (copy 2)',
    ]);
  });

  test('a project edited since the backup is not overwritten', async () => {
    const device = await openFilledDevice(job);
    await updateRow(device, 'projects', projectId, { name: 'Renamed' });
    await updateRow(device, 'cableRuns', job.cableRuns[0].id, { label: 'EDITED' });
    const editedData = await loadProjectData(device.repository, projectId);

    await restoreBytes(device, backupBytes);

    expect(await loadProjectData(device.repository, projectId)).toEqual(editedData);
    expect(await listProjectNames(device)).toEqual(['Renamed', 'Riverside Church (copy)']);
  });
});

describe('the library', () => {
  test('equal rows are reused, even under other ids', async () => {
    const device = await openDevice();
    await restoreBytes(device, backupBytes);
    const { library } = await loadWithoutIds(device);
    await restoreBytes(device, backupBytes);
    expect((await loadWithoutIds(device)).library).toEqual(library);
  });

  test('a connector that differs gets a new id, which the restored cable and lead use', async () => {
    const device = await openFilledDevice(job);
    const { repository } = device;
    await updateRow(device, 'connectors', 'own-connector', { contactCount: 7 });

    const plan = await restoreBytes(device, backupBytes);

    const [stored, restored] = await repository.listRows('connectors', { builtIn: false });
    expect([stored.contactCount, restored.contactCount]).toEqual([7, 3]);
    expect(await repository.listRows('cableEnds', { connectorId: restored.id })).toMatchObject([
      { projectId: plan.projects[0].id },
    ]);
    expect(await repository.listRows('savedLeads')).toMatchObject(
      [stored, restored].map(({ id }) => ({
        endA: { connectorId: id },
        endB: { connectorId: id },
      })),
    );
  });

  test('the review counts new and reused rows', async () => {
    const device = await openFilledDevice(job);
    await updateRow(device, 'contactPresets', 'sample-to', { phone: '555-0199' });
    expect(listLibraryLines(await restoreBytes(device, backupBytes))).toEqual([
      { label: 'Catalogue entries', outcome: '5 already here' },
      { label: 'Saved leads', outcome: '1 already here' },
      { label: 'Contacts', outcome: '1 new · 1 already here' },
      { label: 'Branding', outcome: 'Yours stays' },
    ]);
  });

  test('a backup of the same library and no project holds nothing new', async () => {
    const device = await openDevice([], SAMPLE_LIBRARY);
    expect(isEmptyPlan(await restoreBytes(device, await createBackup(device)))).toBe(true);
  });

  test('existing branding stays', async () => {
    const brandingHeaders = [{ ...EMPTY_BRANDING, text: 'Other AV' }];
    const device = await openDevice([], { brandingHeaders });
    await restoreBytes(device, backupBytes);
    expect(await device.repository.listRows('brandingHeaders')).toEqual(brandingHeaders);
  });

  test('branding that was emptied is filled from the backup', async () => {
    const device = await openDevice([], { brandingHeaders: [EMPTY_BRANDING] });
    await restoreBytes(device, backupBytes);
    const [{ imageUri }] = await device.repository.listRows('brandingHeaders');
    expect(await device.files.read(imageUri)).toEqual(strToU8('Bytes of logo.png'));
  });
});

describe('files', () => {
  test('a name in the zip never becomes a path', async () => {
    const imageUri = '../../SQLite/crimpsheet.db';
    const source = await openDevice([], { brandingHeaders: [{ ...EMPTY_BRANDING, imageUri }] });
    const target = await openDevice();
    await restoreBytes(target, await createBackup(source));
    expect(await target.files.listNames()).toEqual([expect.stringMatching(/^[\da-f-]{36}\.png$/)]);
  });

  test('a photo whose file was already missing restores without it', async () => {
    const source = await openFilledDevice(job);
    await source.files.delete(job.photos[0].localUri);
    const target = await openDevice();

    await restoreBytes(target, await createBackup(source));

    const [photo] = await target.repository.listRows('photos');
    expect(photo.caption).toBe(job.photos[0].caption);
    expect(await target.files.read(photo.localUri)).toBeNull();
  });

  test('a backup that was unpacked and zipped again inside a directory restores', async () => {
    const entries = mapKeys(unzipSync(backupBytes), (_bytes, name) => `Bühne backup/${name}`);
    const target = await openDevice();
    await restoreBytes(target, zipSync({ '.DS_Store': strToU8('x'), ...entries }));
    expect(await loadWithoutIds(target)).toEqual(await loadWithoutIds(await openFilledDevice(job)));
  });

  test('a column that the format does not have is ignored', async () => {
    const target = await openDevice();
    const bytes = editEntry(backupBytes, 'projects/1.json', ({ rows }) => (rows.project.extra = 1));
    const { projects } = await restoreBytes(target, bytes);
    expect(projects[0].source.project).toEqual(job.project);
  });
});
