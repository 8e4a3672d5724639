import { range } from 'es-toolkit';
import { toMilliamps } from '@/lib/rack/current';
import type { Gear } from '@/lib/rack/gear';
import { DEFAULT_RACK_SETTINGS } from '@/lib/rack/rackSettings';
import { getSmallUnit, toMicrometres } from '@/lib/units/length';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

/** `depth` is in the job's inches or millimetres. */
type SampleGear = Pick<Gear, 'name' | 'ru' | 'depth' | 'plug'> &
  Partial<Pick<Gear, 'plugCount' | 'rackScrews'>> & { amps?: number };

const CHURCH_GEAR: SampleGear[] = [
  { name: 'Power conditioner', ru: 1, depth: 9, plug: 'NEMA5-15', amps: 0.1 },
  { name: 'Patch panel', ru: 1, depth: 4, plug: 'none' },
  { name: 'Network switch', ru: 1, depth: 10, plug: 'C13', amps: 2 },
  { name: 'DSP', ru: 1, depth: 11, plug: 'C13', amps: 0.9 },
  { name: 'Wireless receiver', ru: 1, depth: 11, plug: 'C13' },
  { name: 'Video switcher', ru: 1, depth: 7, plug: 'C13', plugCount: 2, amps: 0.8 },
  { name: 'Stage box', ru: 3, depth: 10, plug: 'C13', amps: 0.7 },
  { name: 'Amp, mains', ru: 2, depth: 16, plug: 'C19', amps: 7 },
  { name: 'Amp, lobby', ru: 2, depth: 14, plug: 'C13', amps: 5 },
];

const MEETING_ROOM_GEAR: SampleGear[] = [
  { name: 'Network switch', ru: 1, depth: 257, plug: 'C13', amps: 2.1 },
  { name: 'Boardroom DSP', ru: 1, depth: 286, plug: 'C13', amps: 0.5 },
  { name: 'Room PC', ru: 1, depth: 183, plug: 'IEC-other', amps: 0.4, rackScrews: false },
  { name: 'Ceiling amp', ru: 1, depth: 220, plug: 'C13', amps: 1.2 },
  { name: 'UPS', ru: 2, depth: 505, plug: 'BS1363', amps: 0.6 },
  { name: 'Vertical power strip', ru: 0, depth: 45, plug: 'BS1363', amps: 0 },
];

function addRack(
  job: JobBuilder,
  roomName: string,
  breakerAmps: number,
  gear: readonly SampleGear[],
): void {
  const { id, lengthUnit } = job.data.project;
  const depthUnit = getSmallUnit(lengthUnit);
  job.addRow('rackSettings', {
    ...DEFAULT_RACK_SETTINGS,
    id,
    circuitCapacityA: toMilliamps(breakerAmps),
    roomId: job.getRoomId(roomName),
  });
  gear.forEach(({ depth, amps, ...values }, sortOrder) =>
    job.addRow('gear', {
      plugCount: 1,
      rackScrews: true,
      ...values,
      depth: toMicrometres(depth, depthUnit),
      depthUnit,
      drawA: amps === undefined ? null : toMilliamps(amps),
      sortOrder,
    }),
  );
}

export const rackSamples: SectionSamples = {
  church: (job) => addRack(job, 'Main hall', 20, CHURCH_GEAR),
  meetingRooms: (job) => addRack(job, 'Boardroom', 16, MEETING_ROOM_GEAR),
  generate(job, { cableRowCount, random }) {
    const gear = range(Math.ceil(cableRowCount / 50)).map((index) => {
      const template = random.pickItem(CHURCH_GEAR);
      return { ...template, name: `${template.name} ${index + 1}` };
    });
    addRack(job, 'Room 101', 20, gear);
  },
};
