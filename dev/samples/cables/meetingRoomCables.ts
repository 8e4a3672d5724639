import type { JobBuilder } from '../jobBuilder';
import { LEADS } from './sampleLeads';
import { addSampleCable } from './sampleRow';
import type { SampleRow } from './sampleRow';

const ROOM = 'Boardroom';
const RACK_ROOM = 'Comms room';

/** One room's 18 cables, in metres. HDMI-03 is too long for a passive lead, and raises a warning. */
const SCHEDULE: SampleRow[] = [
  ['NET-01', LEADS.poeDrop, 1, 38, RACK_ROOM, ROOM],
  ['NET-02', LEADS.poeDrop, 1, 42, RACK_ROOM, ROOM],
  ['NET-03', LEADS.poeDrop, 1, 45, RACK_ROOM, ROOM],
  ['HDMI-01', LEADS.hdmiLead, 1, 2, ROOM, ROOM],
  ['HDMI-02', LEADS.hdmiLead, 1, 3, ROOM, ROOM],
  ['HDMI-03', LEADS.hdmiLead, 1, 10, ROOM, ROOM],
  ['EXT-01', LEADS.extenderLink, 1, 14, ROOM, ROOM],
  ['EXT-02', LEADS.extenderLink, 1, 16.5, ROOM, ROOM],
  ['USB-01', LEADS.usbLead, 1, 3, ROOM, ROOM],
  ['MIC-01', LEADS.tableMic, 1, 9, ROOM, ROOM],
  ['MIC-02', LEADS.tableMic, 1, 10.5, ROOM, ROOM],
  ['DSP-01', LEADS.metricJumper, 1, 1.2, ROOM, ROOM],
  ['DSP-02', LEADS.metricJumper, 1, 1.2, ROOM, ROOM],
  ['SPK-01', LEADS.ceilingFeed, 1, 8, ROOM, ROOM],
  ['SPK-02', LEADS.ceilingLink, 1, 3.5, ROOM, ROOM],
  ['CTL-01', LEADS.serialControl, 1, 2.5, ROOM, ROOM],
  ['PAT-01', LEADS.patchCord, 1, 1, ROOM, ROOM],
  ['PAT-02', LEADS.patchCord, 1, 2, ROOM, ROOM],
];

export function addMeetingRoomCables(job: JobBuilder): void {
  for (const row of SCHEDULE) addSampleCable(job, row);
}
