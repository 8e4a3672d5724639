import { randomUUID } from 'node:crypto';
import { createJobBuilder } from '@/dev/samples/jobBuilder';
import { openRepository } from '@/lib/openRepository';
import { insertProjectData } from '@/lib/projects/projectData';
import { openMemoryConnection } from './memoryDatabase';
import { createMemoryFiles } from './memoryFiles';

const CREATED_AT = '2026-01-01T09:00:00.000Z';

/** Starts an empty project in feet. Add rows with `addRow`, and read them from `data`. */
export function createTestJob(overrides = {}) {
  const project = {
    id: randomUUID(),
    name: 'Test job',
    client: null,
    site: null,
    jobNo: null,
    lengthUnit: 'ft',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
  return createJobBuilder(project, randomUUID);
}

/** Opens the shipped repository over in-memory SQLite and files, holding the given projects. */
export async function openMemoryRepository(...projects) {
  const connection = await openMemoryConnection();
  const services = {
    openDatabase: async () => connection,
    createId: randomUUID,
    files: createMemoryFiles(),
  };
  const repository = await openRepository(services);
  for (const data of projects)
    await repository.write((transaction) => insertProjectData(transaction, data));
  return { repository, connection, services, files: services.files };
}
