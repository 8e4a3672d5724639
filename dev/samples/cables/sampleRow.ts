import { DESIGN_DEFAULTS } from '@/lib/cables/cable';
import type { Cable } from '@/lib/cables/cable';
import { createCable, splitCableRows } from '@/lib/cables/cableRows';
import { toMicrometres } from '@/lib/units/length';
import type { JobBuilder } from '../jobBuilder';
import type { SampleLead } from './sampleLeads';

/** One line of a cable schedule. `length` is in the project's unit. */
export type SampleRow = [
  label: string,
  lead: SampleLead,
  quantity: number,
  length: number,
  fromRoom?: string,
  toRoom?: string,
];

/** `overrides` may hold bench progress. */
export function addSampleCable(
  job: JobBuilder,
  [label, lead, quantity, length, fromRoom, toRoom]: SampleRow,
  overrides: Partial<Cable> = {},
): Cable {
  const { project, cableRuns } = job.data;
  const design = {
    ...DESIGN_DEFAULTS,
    numberEachPiece: true,
    ...lead,
    label,
    quantity,
    lengthEach: toMicrometres(length, project.lengthUnit),
    fromRoomId: fromRoom ? job.getRoomId(fromRoom) : null,
    toRoomId: toRoom ? job.getRoomId(toRoom) : null,
  };
  const position = { projectId: project.id, sortOrder: cableRuns.length };
  const cable = { ...createCable(design, position, job.createId), ...overrides };
  const rows = splitCableRows([cable]);
  for (const end of rows.cableEnds) job.addRow('cableEnds', end);
  for (const run of rows.cableRuns) job.addRow('cableRuns', run);
  return cable;
}

/** The bench counts of `count` pieces that have been through every step. */
export function createTestedCounts(count: number): Partial<Cable> {
  return {
    cutCount: count,
    labelledCount: count,
    endACount: count,
    endBCount: count,
    testedCount: count,
  };
}
