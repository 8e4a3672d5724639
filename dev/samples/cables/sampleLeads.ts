// The kinds of cable that the sample jobs are made of.
import { BLANK_END } from '@/lib/cables/cable';
import type { CableDesign, CableEnd, Heatshrink } from '@/lib/cables/cable';
import { toMicrometres } from '@/lib/units/length';
import type { SmallUnit } from '@/lib/units/length';

export type SampleLead = Pick<CableDesign, 'cableSpecId' | 'endA' | 'endB'> & Partial<CableDesign>;

export function createEnd(
  connectorId: string,
  gender: CableEnd['gender'],
  overrides: Partial<CableEnd> = {},
): CableEnd {
  return { ...BLANK_END, connectorId, gender, ...overrides };
}

export function createHeatshrink(
  hsSize: string,
  hsColour: string,
  cutLength: number,
  hsUnit: SmallUnit = 'in',
): Heatshrink {
  return { hsEnabled: true, hsSize, hsColour, hsUnit, hsLength: toMicrometres(cutLength, hsUnit) };
}

function defineLead(
  cableSpecId: string,
  jacketColour: string,
  endA: CableEnd,
  endB = endA,
): SampleLead {
  return { cableSpecId, jacketColour, endA, endB };
}

const markBought = (lead: SampleLead): SampleLead => ({ ...lead, bought: true });

const PAIR_TUBING = createHeatshrink('3/16 in', 'Black', 0.75);
const METRIC_TUBING = createHeatshrink('4.8 mm', 'Black', 20, 'mm');
const PAIR_FERRULES = { ferruleAwg: 22, ferruleConductors: 3 };

const BARE_END = createEnd('bare', 'none');
const KEYSTONE = createEnd('rj45-keystone', 'f');
const RJ45_PLUG = createEnd('rj45', 'm');

export const LEADS = {
  micTieLine: defineLead(
    'belden-9451',
    'Grey',
    createEnd('xlr-3-panel', 'f', PAIR_TUBING),
    createEnd('xlr-3', 'm', PAIR_TUBING),
  ),
  returnLine: defineLead(
    'belden-9451',
    'Grey',
    createEnd('xlr-3', 'f', PAIR_TUBING),
    createEnd('xlr-3-panel', 'm', PAIR_TUBING),
  ),
  dspJumper: defineLead(
    'belden-9451',
    'Black',
    createEnd('euroblock-3.81-3', 'f', { ...PAIR_FERRULES, ...PAIR_TUBING }),
  ),
  metricJumper: defineLead(
    'line-22',
    'Grey',
    createEnd('euroblock-3.5-3', 'f', { ...PAIR_FERRULES, ...METRIC_TUBING }),
  ),
  tableMic: defineLead(
    'line-22',
    'Black',
    createEnd('xlr-3', 'f', METRIC_TUBING),
    createEnd('euroblock-3.5-3', 'f', { ...PAIR_FERRULES, ...METRIC_TUBING }),
  ),
  micLead: {
    ...defineLead(
      'canare-l-4e6s',
      'Black',
      createEnd('xlr-3', 'f', createHeatshrink('3/8 in', 'Red', 1)),
      createEnd('xlr-3', 'm', createHeatshrink('3/8 in', 'Clear', 1.5)),
    ),
    collar: 'Yellow',
  },
  speakerLine: defineLead(
    'speaker-12-2',
    'Black',
    createEnd('euroblock-7.62-2', 'f', {
      ferruleAwg: 12,
      ferruleConductors: 2,
      ...createHeatshrink('1/2 in', 'Green', 2),
    }),
    createEnd('speakon-nl4', 'none'),
  ),
  ceilingFeed: defineLead(
    'speaker-16-2-plenum',
    'White',
    { ...BLANK_END, kind: 'ferrule', ferruleAwg: 16, ferruleConductors: 2 },
    BARE_END,
  ),
  ceilingLink: defineLead('speaker-16-2-plenum', 'White', BARE_END),
  stageNetwork: defineLead('cat6', 'Blue', KEYSTONE, createEnd('ethercon-panel', 'f')),
  poeDrop: defineLead('cat6', 'Green', KEYSTONE, RJ45_PLUG),
  extenderLink: defineLead('cat6a-shielded', 'Violet', createEnd('rj45-field', 'm')),
  sdiLine: defineLead('belden-1694a', 'Violet', createEnd('bnc-75', 'm')),
  antennaLine: defineLead('rg-8x', 'Black', createEnd('bnc-50', 'm')),
  serialControl: defineLead(
    'control-22-4',
    'Yellow',
    createEnd('euroblock-3.5-3', 'f', PAIR_FERRULES),
    createEnd('de-9', 'f'),
  ),
  patchCord: markBought(defineLead('cat6-patch', 'Blue', RJ45_PLUG)),
  hdmiLead: markBought(defineLead('hdmi-passive', 'Black', createEnd('hdmi', 'm'))),
  usbLead: markBought(
    defineLead('usb-2', 'Black', createEnd('usb-a', 'm'), createEnd('usb-b', 'm')),
  ),
} satisfies Record<string, SampleLead>;
