import { range } from 'es-toolkit';
import type { Channel } from '@/lib/amps/channels';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

type SampleChannel = Partial<Omit<Channel, 'id' | 'projectId' | 'ampId'>>;

const MAINS_CHANNELS: SampleChannel[] = [
  { destination: 'Main left', loadOhms: 8, gainDb: -3, limiter: '63 V' },
  { destination: 'Main right', loadOhms: 8, gainDb: -3, limiter: '63 V' },
  { destination: 'Sub left', loadOhms: 4, gainDb: 2, limiter: '57 V' },
  { destination: 'Sub right', loadOhms: 4, gainDb: 2, limiter: '57 V' },
  ...[-6, -6, -9, -12].map((gainDb, index) => ({
    destination: `Wedge ${index + 1}`,
    loadOhms: 8,
    gainDb,
    limiter: '45 V',
  })),
];

const CABLE_ROWS_PER_AMP = 125;

function addAmp(job: JobBuilder, name: string, channels: readonly SampleChannel[]): void {
  const amp = job.addRow('amps', { name, sortOrder: job.data.amps.length });
  channels.forEach((channel, index) =>
    job.addRow('ampChannels', {
      ampId: amp.id,
      output: String(index + 1),
      destination: null,
      mode: 'lo-Z',
      loadOhms: null,
      tapWatts: null,
      gainDb: null,
      limiter: null,
      sortOrder: job.data.ampChannels.length,
      ...channel,
    }),
  );
}

export const ampSamples: SectionSamples = {
  church(job) {
    addAmp(job, 'Amp, mains', MAINS_CHANNELS);
    addAmp(job, 'Amp, lobby', [
      { destination: 'Lobby ceiling', mode: '70V', tapWatts: 90, gainDb: -10, limiter: '70 V' },
      { destination: 'Spare', mode: '70V' },
    ]);
  },
  meetingRooms: (job) =>
    addAmp(job, 'Ceiling amp', [
      { destination: 'Ceiling speakers', mode: '100V', tapWatts: 30, gainDb: -8 },
      { destination: 'Spare', mode: '100V' },
    ]),
  generate(job, { cableRowCount }) {
    for (const index of range(Math.ceil(cableRowCount / CABLE_ROWS_PER_AMP))) {
      addAmp(job, `Amp ${index + 1}`, MAINS_CHANNELS);
    }
  },
};
