import type { Cable } from '@/lib/cables/cable';
import type { JobBuilder } from '../jobBuilder';
import { LEADS } from './sampleLeads';
import { addSampleCable, createTestedCounts } from './sampleRow';
import type { SampleRow } from './sampleRow';

/** An invented 300-seat church: 25 rows, 114 cables, 5,942 ft. */
const SCHEDULE: SampleRow[] = [
  ['MIC-01', LEADS.micTieLine, 8, 60, 'Stage left', 'Rack'],
  ['MIC-09', LEADS.micTieLine, 8, 75, 'Stage centre', 'Rack'],
  ['MIC-17', LEADS.micTieLine, 8, 90, 'Stage right', 'Rack'],
  ['RET-01', LEADS.returnLine, 2, 60, 'Rack', 'Stage left'],
  ['RET-03', LEADS.returnLine, 2, 75, 'Rack', 'Stage centre'],
  ['RET-05', LEADS.returnLine, 2, 90, 'Rack', 'Stage right'],
  ['NET-01', LEADS.stageNetwork, 2, 60, 'Rack', 'Stage left'],
  ['NET-03', LEADS.stageNetwork, 2, 75, 'Rack', 'Stage centre'],
  ['NET-05', LEADS.stageNetwork, 2, 90, 'Rack', 'Stage right'],
  ['NET-07', LEADS.stageNetwork, 4, 160, 'Rack', 'Mix position'],
  ['DSP-01', LEADS.dspJumper, 12, 4, 'Rack', 'Rack'],
  ['SPK-01', LEADS.speakerLine, 2, 100, 'Rack', 'Mains'],
  ['SPK-03', LEADS.speakerLine, 2, 70, 'Rack', 'Subs'],
  ['SPK-05', LEADS.speakerLine, 4, 75, 'Rack', 'Stage centre'],
  ['LOB-01', LEADS.ceilingFeed, 1, 80, 'Rack', 'Lobby'],
  ['LOB-02', LEADS.ceilingLink, 11, 20, 'Lobby', 'Lobby'],
  ['CAM-01', LEADS.sdiLine, 1, 120, 'Camera 1', 'Rack'],
  ['CAM-02', LEADS.sdiLine, 1, 180, 'Camera 2', 'Rack'],
  ['CAM-03', LEADS.sdiLine, 1, 240, 'Camera 3', 'Rack'],
  ['POE-01', LEADS.poeDrop, 1, 120, 'Rack', 'Camera 1'],
  ['POE-02', LEADS.poeDrop, 1, 180, 'Rack', 'Camera 2'],
  ['POE-03', LEADS.poeDrop, 1, 240, 'Rack', 'Camera 3'],
  ['ANT-01', LEADS.antennaLine, 2, 40, 'Stage centre', 'Rack'],
  ['XLR-01', LEADS.micLead, 16, 25],
  ['PAT-01', LEADS.patchCord, 18, 3, 'Rack', 'Rack'],
];

const PROGRESS_BY_LABEL: Record<string, Partial<Cable>> = {
  'MIC-01': createTestedCounts(8),
  'MIC-09': { cutCount: 8, labelledCount: 8, endACount: 5 },
  'MIC-17': { cutCount: 5 },
  'RET-01': createTestedCounts(2),
  'DSP-01': { cutCount: 5 },
  'CAM-03': { estimated: true },
  'XLR-01': createTestedCounts(16),
};

export function addChurchCables(job: JobBuilder): void {
  for (const row of SCHEDULE) addSampleCable(job, row, PROGRESS_BY_LABEL[row[0]]);
}
