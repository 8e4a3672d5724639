import { createItemValues } from './fat';
import type { Heading, ItemValues } from './fat';

/** Each key is stored as an item's `templateKey`, so it must not be renamed. */
const STARTER_CHECKS = {
  rackBond: ['grounding', 'Rack is bonded to earth'],
  outletPolarity: ['grounding', 'Polarity is right at every outlet'],
  chassisBond: ['grounding', 'Chassis is continuous to the rack'],
  shields: ['grounding', 'Shields are as drawn, with no hum'],
  address: ['network', 'Address, mask and gateway match the list'],
  uniqueAddresses: ['network', 'No two devices share an address'],
  vlan: ['network', 'VLAN and device name are right'],
  portVlans: ['network', 'Every port is on its listed VLAN'],
  password: ['network', 'Default password is changed (do not note it here)'],
  version: ['firmware', 'Version is the approved one, and like units match'],
  softwareMatch: ['firmware', 'Version suits the design software'],
  runningFile: ['programFiles', 'The right file and revision are running'],
  powerCycle: ['programFiles', 'Settings survive a power cut'],
  presets: ['programFiles', 'Every preset recalls'],
  backup: ['programFiles', 'A backup of the settings is saved'],
  failover: ['redundancy', 'Audio continues with the primary link pulled'],
  separateNetworks: ['redundancy', 'Primary and secondary networks are separate'],
  spareProcessor: ['redundancy', 'The spare processor takes over'],
  upsRuntime: ['redundancy', 'UPS holds the load for the required time'],
  pageZones: ['paging', 'Each station reaches its zones, and priorities hold'],
  ducking: ['paging', 'Music ducks for a page, and returns'],
  fireMute: ['paging', 'The fire-alarm contact mutes the system'],
  crosspoints: ['routing', 'Every source reaches every destination'],
  stereo: ['routing', 'Left and right are correct'],
  echo: ['routing', 'The far end hears no echo'],
  labels: ['routing', 'Labels match the drawings'],
  audioOutputs: ['deviceOutputs', 'Signal, level and polarity are right on each output'],
  mutes: ['deviceOutputs', 'Mutes work'],
  picture: ['deviceOutputs', 'Picture is steady in the design format'],
  poe: ['deviceOutputs', 'Each PoE port powers its device'],
  controls: ['deviceOutputs', 'Every button controls the right device'],
  ampMode: ['ampOutputs', 'Mode is set before the speakers are connected'],
  ampSettings: ['ampOutputs', 'Gain, limiter and high-pass are as listed'],
  powerSequence: ['ampOutputs', 'Amp turns on last and off first'],
  earthShort: ['speakerImpedance', 'No speaker line is shorted to earth'],
  speakersHeard: ['speakerImpedance', 'Every speaker is heard'],
} satisfies Record<string, [Heading, string]>;

export type StarterKey = keyof typeof STARTER_CHECKS;

export function createStarterItem(templateKey: StarterKey): ItemValues {
  const [heading, text] = STARTER_CHECKS[templateKey];
  return createItemValues({ heading, text, templateKey });
}
