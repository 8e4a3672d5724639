import dayjs from 'dayjs';
import { chunk, range } from 'es-toolkit';
import { createStarterItems } from '@/lib/fat/deviceKinds';
import { createItemValues, NO_DEVICE_LINKS } from '@/lib/fat/fat';
import type { FatDevice, Heading, ItemValues } from '@/lib/fat/fat';
import { isSelectedByDefault, listProposals } from '@/lib/fat/proposals';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

interface SampleProgress {
  passedHeadings: Heading[];
  /** By `templateKey`. */
  overrides?: Record<string, Partial<ItemValues>>;
  ownItems?: [heading: Heading, programBlock: string, text: string][];
}

const CHURCH_PROGRESS: Record<string, SampleProgress> = {
  'Power conditioner': {
    passedHeadings: ['grounding'],
    overrides: { rackBond: { note: '0.04 Ω' } },
  },
  'Network switch': {
    passedHeadings: [
      'grounding',
      'network',
      'firmware',
      'programFiles',
      'routing',
      'deviceOutputs',
    ],
    overrides: {
      address: { note: '192.168.99.2' },
      separateNetworks: { result: 'na', note: 'One switch on this job' },
    },
  },
  DSP: {
    passedHeadings: ['grounding', 'network', 'firmware'],
    overrides: {
      version: { note: '9.12.1' },
      spareProcessor: { result: 'na' },
      fireMute: {
        result: 'fail',
        note: 'Lobby stays live. The contact is wired to the wrong input.',
      },
    },
    ownItems: [
      ['paging', 'Lobby ducker', 'Music drops 20 dB under a page'],
      ['programFiles', 'Service presets', 'Spoken word mutes the band inputs'],
      ['paging', 'Lobby ducker', 'Music returns within 3 seconds'],
      ['programFiles', 'Service presets', 'Full band restores the subs'],
    ],
  },
  'Stage box': { passedHeadings: ['grounding', 'network'] },
  'Amp, lobby': {
    passedHeadings: ['grounding', 'firmware', 'ampOutputs'],
    overrides: {
      powerSequence: {
        result: 'fail',
        note: 'Thumps at power-off. Move it to the last outlet bank.',
      },
    },
  },
};

const ITEMS_PER_CABLE_ROW = 0.4;
const ITEMS_PER_DEVICE = 40;
const GENERATED_RESULTS = [
  'untested',
  'untested',
  'untested',
  'pass',
  'pass',
  'pass',
  'fail',
  'na',
] as const;

function addItem(job: JobBuilder, device: FatDevice, values: ItemValues): void {
  const sortOrder = job.data.fatItems.length;
  const testTime = dayjs(job.data.project.updatedAt)
    .subtract(2, 'day')
    .hour(9)
    .add(sortOrder, 'minute');
  const testedAt = values.result === 'untested' ? null : testTime.toISOString();
  job.addRow('fatItems', { ...values, fatDeviceId: device.id, testedAt, sortOrder });
}

function addProposedDevices(job: JobBuilder, progressByName: Record<string, SampleProgress>): void {
  listProposals(job.data)
    .filter(isSelectedByDefault)
    .forEach(({ name, links, items }, sortOrder) => {
      const device = job.addRow('fatDevices', { name, ...links, sortOrder });
      const { passedHeadings = [], overrides = {}, ownItems = [] } = progressByName[name] ?? {};
      const blockItems = ownItems.map(([heading, programBlock, text]) =>
        createItemValues({ heading, programBlock, text }),
      );
      for (const item of [...items, ...blockItems]) {
        const result = passedHeadings.includes(item.heading) ? 'pass' : 'untested';
        addItem(job, device, { ...item, result, ...overrides[item.templateKey ?? ''] });
      }
    });
}

export const fatSamples: SectionSamples = {
  church: (job) => addProposedDevices(job, CHURCH_PROGRESS),
  meetingRooms(job) {
    const device = job.addRow('fatDevices', {
      ...NO_DEVICE_LINKS,
      name: 'Touch panel',
      sortOrder: 0,
    });
    for (const item of createStarterItems('control')) addItem(job, device, item);
  },
  generate(job, { cableRowCount, random }) {
    const templates = createStarterItems('dsp');
    const items = range(Math.round(cableRowCount * ITEMS_PER_CABLE_ROW)).map(() => ({
      ...random.pickItem(templates),
      programBlock: random.pickItem([null, null, null, 'Zone mixer', 'Page router']),
      result: random.pickItem(GENERATED_RESULTS),
    }));
    chunk(items, ITEMS_PER_DEVICE).forEach((deviceItems, sortOrder) => {
      const device = job.addRow('fatDevices', {
        ...NO_DEVICE_LINKS,
        name: `Processor ${sortOrder + 1}`,
        sortOrder,
      });
      for (const item of deviceItems) addItem(job, device, item);
    });
  },
};
