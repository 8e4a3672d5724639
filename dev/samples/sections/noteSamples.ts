import { range } from 'es-toolkit';
import type { RowValues } from '@/lib/projects/childRows';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

const CHURCH_NOTES: RowValues<'notes'>[] = [
  {
    kind: 'design',
    body: 'Speech comes first\nThe hall rings for about 2 seconds when empty. Aim the mains at the back pew, not the back wall.',
  },
  {
    kind: 'design',
    body: 'Two ways to run the room\nSimple: lectern and two radio mics, mixed by the DSP.\nFull: the desk takes over for the band.\nThe wall panel returns to Simple at midnight.',
  },
  {
    kind: 'design',
    body: 'Room to grow\nEach stage box has two spare network lines for personal monitor mixers.',
  },
  {
    kind: 'install',
    body: 'Camera 3 route changed\nThe conduit under the aisle is blocked. CAM-03 and POE-03 go over the balcony instead, so measure before cutting.',
  },
  {
    kind: 'install',
    body: 'No fixings in the stone\nDrill the mortar joints only. Paint surface trunking to match the panelling.',
  },
];

const CHURCH_RETURNS: RowValues<'returnItems'>[] = [
  { item: 'Ceiling speaker', qty: 2, reason: 'Grilles dented in transit', status: 'pending' },
  { item: 'Wireless receiver', qty: 1, reason: 'Wrong frequency band', status: 'shipped' },
  { item: 'Rack shelf', qty: 3, reason: 'Not needed', status: 'credited' },
];

const MEETING_ROOM_NOTES: RowValues<'notes'>[] = [
  {
    kind: 'install',
    body: 'Noisy work\nDrill before 08:00 or after 18:00. Book the goods lift a day ahead.',
  },
];

function addNotes(
  job: JobBuilder,
  notes: readonly RowValues<'notes'>[],
  returnItems: readonly RowValues<'returnItems'>[] = [],
): void {
  notes.forEach((note, sortOrder) => job.addRow('notes', { ...note, sortOrder }));
  returnItems.forEach((item, sortOrder) => job.addRow('returnItems', { ...item, sortOrder }));
}

export const noteSamples: SectionSamples = {
  church: (job) => addNotes(job, CHURCH_NOTES, CHURCH_RETURNS),
  meetingRooms: (job) => addNotes(job, MEETING_ROOM_NOTES),
  generate: (job, { cableRowCount, random }) =>
    addNotes(
      job,
      range(Math.ceil(cableRowCount / 50)).map(() => random.pickItem(CHURCH_NOTES)),
      range(Math.ceil(cableRowCount / 100)).map(() => random.pickItem(CHURCH_RETURNS)),
    ),
};
