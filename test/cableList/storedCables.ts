import { LEADS } from '@/dev/samples/cables/sampleLeads';
import { addSampleCable } from '@/dev/samples/cables/sampleRow';
import { joinCableRows } from '@/lib/cables/cableRows';
import { loadProjectTables } from '@/lib/db/snapshots';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';

/** Stores one 10 ft mic lead per item of `overridesPerCable`. */
export async function storeCables(...overridesPerCable) {
  const job = createTestJob();
  const projectId = job.data.project.id;
  const cables = overridesPerCable.map((overrides) =>
    addSampleCable(job, ['MIC-01', LEADS.micLead, 1, 10], overrides),
  );
  const { repository } = await openMemoryRepository(job.data);
  const loadCables = async () =>
    joinCableRows(await loadProjectTables(repository, projectId, ['cableRuns', 'cableEnds']));
  return { cables, write: repository.write, loadCables };
}
