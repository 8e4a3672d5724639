import { randomUUID } from 'node:crypto';
import { buildSampleJob } from '@/dev/samples/jobs';
import { loadProjectData } from '@/lib/db/snapshots';
import { openMemoryRepository } from '../support/memoryRepository';

export const buildChurch = () => buildSampleJob('church', randomUUID);

export const findByName = (rows, name) => rows.find((row) => row.name === name);

export function listDeviceItems(data, deviceName) {
  const { id } = findByName(data.fatDevices, deviceName);
  return data.fatItems.filter((item) => item.fatDeviceId === id);
}

export async function openProject(data = buildChurch()) {
  const { repository, services } = await openMemoryRepository(data);
  const loadData = (projectId = data.project.id) => loadProjectData(repository, projectId);
  return { repository, services, loadData, data: await loadData() };
}
