import { NO_HEATSHRINK } from '@/lib/cables/cable';
import { toMicrometres } from '@/lib/units/length';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

function addCableTypeStandards(
  job: JobBuilder,
  rows: [cableTypeId: string, labelPrefix: string, jacketColour: string][],
): void {
  for (const [cableTypeId, labelPrefix, jacketColour] of rows) {
    job.addRow('cableTypeStandards', { cableTypeId, labelPrefix, jacketColour });
  }
}

export const standardSamples: SectionSamples = {
  church(job) {
    job.addRow('standards', {
      id: job.data.project.id,
      labelScheme: null,
      hsEnabled: true,
      hsLength: toMicrometres(0.75, 'in'),
      hsUnit: 'in',
      hsSize: '3/16 in',
      hsColour: 'Black',
      colourRules: 'Green Cat6 is PoE to the cameras. Stage leads carry a yellow collar.',
      body: 'Label both ends, 2 in behind the connector.\nLeave a 3 ft service loop at the rack.\nWire all category cable T568B.',
    });
    addCableTypeStandards(job, [
      ['microphone', 'XLR', 'Black'],
      ['line', 'MIC', 'Grey'],
      ['speaker', 'SPK', 'Black'],
      ['video-coax', 'CAM', 'Violet'],
      ['category', 'NET', 'Blue'],
    ]);
  },

  meetingRooms(job) {
    job.addRow('standards', {
      ...NO_HEATSHRINK,
      id: job.data.project.id,
      labelScheme: null,
      colourRules: null,
      body: 'Plenum-rated cable above every ceiling. Hook-and-loop ties only.',
    });
  },
};
