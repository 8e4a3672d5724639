import { BLANK_END } from '@/lib/cables/cable';
import type { CableEnd } from '@/lib/cables/cable';
import type { Gender } from '@/lib/catalog/catalog';
import type { Row } from '@/lib/db/tables';

/** A starting point for a cable: its type, ends and colours, with no label or length. */
export interface Lead extends Omit<Row<'savedLeads'>, 'sortOrder' | 'jacketColour'> {
  /** Null takes the colour from the project's standards. */
  jacketColour: string | null;
  builtIn: boolean;
}

function defineEnd(connectorId: string, gender: Gender = 'none'): CableEnd {
  return { ...BLANK_END, connectorId, gender };
}

function defineLead(name: string, cableSpecId: string, endA: CableEnd, endB = endA): Lead {
  return {
    id: name,
    name,
    cableSpecId,
    endA,
    endB,
    collar: null,
    jacketColour: null,
    bought: false,
    builtIn: true,
  };
}

const XLR_MALE = defineEnd('xlr-3', 'm');
const EUROBLOCK = { ...defineEnd('euroblock-3.81-3', 'f'), ferruleAwg: 22, ferruleConductors: 3 };

export const COMMON_LEADS: readonly Lead[] = [
  defineLead('Mic lead', 'microphone-24', XLR_MALE, defineEnd('xlr-3', 'f')),
  defineLead('DSP jumper', 'line-22', EUROBLOCK),
  defineLead('speakON lead', 'speaker-12-2', defineEnd('speakon-nl4')),
  defineLead('SDI lead', 'rg-6', defineEnd('bnc-75', 'm')),
  { ...defineLead('Network patch', 'cat6-patch', defineEnd('rj45', 'm')), bought: true },
  defineLead('Network run', 'cat6', defineEnd('rj45-keystone', 'f')),
  defineLead('Mic tie line', 'line-22', defineEnd('xlr-3-panel', 'f'), XLR_MALE),
  defineLead('DSP to XLR', 'line-22', EUROBLOCK, XLR_MALE),
  defineLead('Ceiling speaker run', 'speaker-16-2-plenum', defineEnd('bare')),
  defineLead('Instrument lead', 'instrument-1-core', defineEnd('jack-6.35-ts', 'm')),
  defineLead('DMX lead', 'dmx-one-pair', defineEnd('xlr-5', 'm'), defineEnd('xlr-5', 'f')),
  defineLead('Antenna lead', 'rg-8x', defineEnd('bnc-50', 'm')),
  { ...defineLead('HDMI lead', 'hdmi-passive', defineEnd('hdmi', 'm')), bought: true },
];
