import type { Signal } from '@/lib/routing/signals';
import { SIGNAL_LABELS } from '@/lib/routing/signals';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

type SampleRoute = [
  source: string,
  destination: string,
  signal: Signal,
  cableLabel: string | null,
  note?: string,
];

const CHURCH_ROUTES: SampleRoute[] = [
  ['Stage left', 'Stage box', 'analog', 'MIC-01', 'Inputs 1 to 8'],
  ['DSP', 'Amp, mains', 'analog', 'DSP-01', 'Outputs 1 to 4'],
  ['DSP', 'Amp, lobby', 'Dante', 'PAT-01', 'Delayed 42 ms'],
  ['DSP', 'Video switcher', 'AES', null, 'Stream mix'],
  ['Amp, mains', 'Mains', 'speaker', 'SPK-01'],
  ['Amp, mains', 'Subs', 'speaker', 'SPK-03'],
  ['Amp, lobby', 'Lobby', 'speaker', 'LOB-01', '70 V line, 12 speakers'],
  ['Stage box', 'Mix position', 'Dante', 'NET-07', 'Primary and secondary'],
  ['Mix position', 'DSP', 'Dante', 'NET-07', 'Left, right and subs'],
  ['Antennas', 'Wireless receiver', 'RF', 'ANT-01'],
  ['Camera 1', 'Video switcher', 'SDI', 'CAM-01', 'Input 1'],
  ['Camera 2', 'Video switcher', 'SDI', 'CAM-02', 'Input 2'],
  ['Camera 3', 'Video switcher', 'SDI', 'CAM-03', 'Input 3'],
  ['Network switch', 'Camera 1', 'network', 'POE-01'],
  ['Network switch', 'Camera 2', 'network', 'POE-02'],
  ['Network switch', 'Camera 3', 'network', 'POE-03'],
];

const MEETING_ROOM_ROUTES: SampleRoute[] = [
  ['Table box', 'Left display', 'HDBaseT', 'EXT-01'],
  ['Table box', 'Room PC', 'USB', 'USB-01'],
  ['Room PC', 'Right display', 'HDMI', 'HDMI-02'],
  ['Table microphones', 'Boardroom DSP', 'analog', 'MIC-01', 'Phantom power on'],
  ['Boardroom DSP', 'Ceiling amp', 'analog', 'DSP-01'],
  ['Boardroom DSP', 'Left display', 'control', 'CTL-01', 'RS-232, 9600 baud'],
  ['Ceiling amp', 'Ceiling speakers', 'speaker', 'SPK-01'],
];

const CABLE_ROWS_PER_ROUTE = 5;
const ROUTES_PER_SOURCE = 4;

function addRoutes(job: JobBuilder, routes: readonly SampleRoute[]): void {
  const cableIdsByLabel = new Map(job.data.cableRuns.map(({ label, id }) => [label, id]));
  routes.forEach(([source, destination, signal, cableLabel, note = null], sortOrder) => {
    const cableRunId = cableLabel === null ? null : cableIdsByLabel.get(cableLabel);
    if (cableRunId === undefined) throw new Error(`No sample cable has label "${cableLabel}"`);
    job.addRow('routes', { source, destination, signal, cableRunId, note, sortOrder });
  });
}

export const routeSamples: SectionSamples = {
  church: (job) => addRoutes(job, CHURCH_ROUTES),
  meetingRooms: (job) => addRoutes(job, MEETING_ROOM_ROUTES),
  generate(job, { cableRowCount, random }) {
    const signals = Object.keys(SIGNAL_LABELS) as Signal[];
    const cables = job.data.cableRuns.slice(0, Math.ceil(cableRowCount / CABLE_ROWS_PER_ROUTE));
    addRoutes(
      job,
      cables.map(({ label }, index) => [
        `Processor ${Math.floor(index / ROUTES_PER_SOURCE) + 1}`,
        random.pickItem(job.data.rooms).name,
        random.pickItem(signals),
        label,
      ]),
    );
  },
};
