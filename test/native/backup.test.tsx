import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { buildEveryTableJob } from '@/dev/samples/everyTable';
import { documentPicker } from '@/device/documentPicker';
import { fileExporter } from '@/device/fileExporter';
import { fileStore } from '@/device/fileStore';
import { writeBackup } from '@/lib/backup/writeBackup';
import { openRepository } from '@/lib/openRepository';
import {
  createControl,
  loadWithoutIds,
  openDevice,
  openFilledDevice,
  restoreDocument,
} from '../backup/fixtures';
import { createTestJob } from '../support/memoryRepository';
import { resetFileSystem } from '../support/mockFileSystem';
import { renderApp } from '../support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

beforeEach(resetFileSystem);

/** Moves a job to an empty database through the phone's exporter, picker and file store. */
async function transferJob() {
  const job = buildEveryTableJob(randomUUID);
  const source = { ...(await openFilledDevice(job)), projectIds: [job.project.id] };
  const { uri } = await fileExporter.createFile('backup.zip', 'zip', (appendChunk) =>
    writeBackup(source, appendChunk, createControl()),
  );
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'backup.zip' }] });
  const { repository, services } = await openDevice();
  const target = { repository, files: fileStore, services: { ...services, files: fileStore } };
  await restoreDocument(target, await documentPicker.pickDocument());
  return { source, target };
}

test("a backup restores through the phone's file modules", async () => {
  const { source, target } = await transferJob();
  expect(await loadWithoutIds(target)).toEqual(await loadWithoutIds(source));
});

test("every photo opens at the first start after the app's directory has moved", async () => {
  const { source, target } = await transferJob();
  const movedDirectory = new Directory('file:///moved');
  movedDirectory.create({ intermediates: true });
  for (const entry of Paths.document.list()) await entry.move(movedDirectory);
  const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const restarted = { repository: await openRepository(target.services), files: fileStore };

  expect(await loadWithoutIds(restarted)).toEqual(await loadWithoutIds(source));
  documentSpy.mockRestore();
});

test('renders Backup and restore', async () => {
  await renderApp('/settings/backup', { projects: [createTestJob().data] });
  expect(await screen.findByText('No backup made yet')).toBeOnTheScreen();
});
