import { isPowered } from '@/lib/rack/gear';
import type { Gear } from '@/lib/rack/gear';
import { foldText } from '@/lib/text/search';
import type { ItemValues } from './fat';
import { createStarterItem } from './starterChecks';
import type { StarterKey } from './starterChecks';

export const KIND_LABELS = {
  dsp: 'DSP',
  amp: 'Amplifier',
  switch: 'Network switch',
  audio: 'Mixer or stage box',
  wireless: 'Wireless',
  video: 'Video',
  control: 'Control or computer',
  power: 'Power',
  ups: 'UPS',
  passive: 'Panel or shelf',
  other: 'Other equipment',
};

export type DeviceKind = keyof typeof KIND_LABELS;

const NETWORKED_KEYS: StarterKey[] = ['chassisBond', 'address', 'password', 'version'];

const STARTER_KEYS: Record<DeviceKind, StarterKey[]> = {
  dsp: [
    ...NETWORKED_KEYS,
    'shields',
    'vlan',
    'softwareMatch',
    'runningFile',
    'powerCycle',
    'presets',
    'backup',
    'failover',
    'spareProcessor',
    'pageZones',
    'ducking',
    'fireMute',
    'crosspoints',
    'stereo',
    'echo',
    'audioOutputs',
    'mutes',
  ],
  amp: [
    'chassisBond',
    'shields',
    'version',
    'ampMode',
    'ampSettings',
    'powerSequence',
    'earthShort',
    'speakersHeard',
  ],
  switch: [
    ...NETWORKED_KEYS,
    'uniqueAddresses',
    'portVlans',
    'powerCycle',
    'backup',
    'separateNetworks',
    'poe',
  ],
  audio: ['chassisBond', 'shields', 'address', 'version', 'failover', 'labels', 'audioOutputs'],
  wireless: ['chassisBond', 'version', 'audioOutputs', 'mutes'],
  video: [...NETWORKED_KEYS, 'powerCycle', 'crosspoints', 'picture'],
  control: [...NETWORKED_KEYS, 'runningFile', 'powerCycle', 'backup', 'controls'],
  power: ['rackBond', 'outletPolarity'],
  ups: ['chassisBond', 'outletPolarity', 'upsRuntime'],
  passive: ['chassisBond', 'labels'],
  other: ['chassisBond', 'version', 'powerCycle', 'labels'],
};

const PASSIVE_PATTERN =
  /\b(blank(s|ing)?|vent(s|ed)?|shelf|shelves|drawers?|trays?|patch(bay)?|brush|lacing|cable manage(r|ment))\b/;

/** The first match wins, so "HDMI switch" is video and "Power amp" is an amplifier. */
const KIND_PATTERNS: [DeviceKind, RegExp][] = [
  [
    'video',
    /\b(video|hdmi|sdi|hdbaset|switcher|scaler|encoder|decoder|camera|display|projector)\b/,
  ],
  ['wireless', /\b(wireless|radio|rf|antenna|iem)\b/],
  ['amp', /\b(amps?|amplifiers?)\b/],
  ['switch', /\b(switch|router)\b/],
  ['control', /\b(control(ler)?|touch|pc|computer|mac|server)\b/],
  ['dsp', /\b(dsp|processor|core)\b/],
  ['audio', /\b(mixer|console|desk|stage ?box|preamp)\b/],
  ['ups', /\bups\b/],
  ['power', /\b(power|pdu|sequencer|conditioner)\b/],
  ['passive', PASSIVE_PATTERN],
];

export function inferGearKind(gear: Gear): DeviceKind {
  const words = foldText(gear.name).replace(/[^a-z]+/g, ' ');
  // An unpowered "Amp shelf" is a shelf, whatever else its name matches.
  if (!isPowered(gear) && PASSIVE_PATTERN.test(words)) return 'passive';
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other';
}

export function createStarterItems(kind: DeviceKind): ItemValues[] {
  return STARTER_KEYS[kind].map(createStarterItem);
}
