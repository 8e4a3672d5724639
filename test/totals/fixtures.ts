import { randomUUID } from 'node:crypto';
import { LEADS } from '@/dev/samples/cables/sampleLeads';
import { addSampleCable } from '@/dev/samples/cables/sampleRow';
import { buildSampleJob } from '@/dev/samples/jobs';
import { joinCableRows } from '@/lib/cables/cableRows';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { createCatalog } from '@/lib/catalog/catalog';
import { toMicrometres } from '@/lib/units/length';
import { createTestJob } from '../support/memoryRepository';

export const catalog = createCatalog(BUILT_IN_CATALOG);

export const convertFeet = (feet: number) => toMicrometres(feet, 'ft');

export function loadSampleJob(jobName) {
  const data = buildSampleJob(jobName, randomUUID);
  return { data, cables: joinCableRows(data) };
}

/** Returns one 10 ft mic lead with `overrides` applied. */
export function buildCable(overrides = {}) {
  return addSampleCable(createTestJob(), ['MIC-01', LEADS.micLead, 1, 10], overrides);
}
