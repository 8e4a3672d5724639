import type { Cable } from '@/lib/cables/cable';
import type { JobBuilder } from '../jobBuilder';
import type { Random } from '../random';
import type { GeneratorOptions } from '../sectionSamples';
import { LEADS } from './sampleLeads';
import type { SampleLead } from './sampleLeads';
import { addSampleCable, createTestedCounts } from './sampleRow';

/** Lengths are in feet. A few ranges end past a build check's limit, so some rows get a warning. */
type RowTemplate = [labelPrefix: string, lead: SampleLead, minLength: number, maxLength: number];

const TEMPLATES: RowTemplate[] = [
  ['MIC', LEADS.micTieLine, 30, 200],
  ['RET', LEADS.returnLine, 30, 200],
  ['DSP', LEADS.dspJumper, 2, 8],
  ['XLR', LEADS.micLead, 10, 50],
  ['SPK', LEADS.speakerLine, 40, 180],
  ['ZON', LEADS.ceilingFeed, 40, 250],
  ['LNK', LEADS.ceilingLink, 10, 30],
  ['NET', LEADS.stageNetwork, 30, 280],
  ['POE', LEADS.poeDrop, 30, 310],
  ['EXT', LEADS.extenderLink, 20, 130],
  ['SDI', LEADS.sdiLine, 20, 270],
  ['ANT', LEADS.antennaLine, 15, 75],
  ['CTL', LEADS.serialControl, 5, 45],
  ['PAT', LEADS.patchCord, 1, 7],
  ['HDMI', LEADS.hdmiLead, 3, 15],
];

const QUANTITIES = [1, 1, 1, 1, 2, 2, 2, 4, 4, 8];

function pickProgress(random: Random, quantity: number, lead: SampleLead): Partial<Cable> {
  if (lead.bought) return {};
  const partlyCut = { cutCount: random.pickInteger(1, quantity) };
  return random.pickItem([{}, {}, {}, partlyCut, createTestedCounts(quantity)]);
}

export function generateCables(job: JobBuilder, { cableRowCount, random }: GeneratorOptions): void {
  const roomNames = job.data.rooms.map((room) => room.name);
  const nextNumberByPrefix = new Map<string, number>();

  for (let index = 0; index < cableRowCount; index += 1) {
    const [labelPrefix, lead, minLength, maxLength] = random.pickItem(TEMPLATES);
    const quantity = random.pickItem(QUANTITIES);
    const labelNumber = nextNumberByPrefix.get(labelPrefix) ?? 1;
    nextNumberByPrefix.set(labelPrefix, labelNumber + quantity);
    const label = `${labelPrefix}-${String(labelNumber).padStart(3, '0')}`;
    const length = random.pickInteger(minLength, maxLength);
    addSampleCable(
      job,
      [label, lead, quantity, length, 'Rack', random.pickItem(roomNames)],
      pickProgress(random, quantity, lead),
    );
  }
}
