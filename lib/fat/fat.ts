import type { Row } from '@/lib/db/tables';
import type { RowValues } from '@/lib/projects/childRows';

export type FatDevice = Row<'fatDevices'>;
export type FatItem = Row<'fatItems'>;
export type Heading = FatItem['heading'];
export type Result = FatItem['result'];

/** An item that is not attached to a device yet. */
export type ItemValues = Omit<RowValues<'fatItems'>, 'fatDeviceId'>;

export type DeviceLinks = Pick<FatDevice, 'gearId' | 'ampId' | 'switchId'>;

/** In signal-flow order. */
export const HEADING_LABELS: Record<Heading, string> = {
  grounding: 'Grounding',
  network: 'Network addresses',
  firmware: 'Firmware',
  programFiles: 'Programmed files',
  redundancy: 'Redundancy',
  paging: 'Paging',
  routing: 'Routing',
  deviceOutputs: 'Device outputs',
  ampOutputs: 'Amp outputs',
  speakerImpedance: 'Speaker impedance',
};

export const HEADINGS = Object.keys(HEADING_LABELS) as Heading[];

export const NO_RESULT = { result: 'untested', note: null, testedAt: null } as const;
export const NO_ITEM_LINKS = { routeId: null, ampChannelId: null };
export const NO_DEVICE_LINKS: DeviceLinks = { gearId: null, ampId: null, switchId: null };

export function createItemValues(
  values: Pick<ItemValues, 'heading' | 'text'> & Partial<ItemValues>,
): ItemValues {
  return {
    programBlock: null,
    templateKey: null,
    expectedValue: null,
    ...NO_RESULT,
    ...NO_ITEM_LINKS,
    ...values,
  };
}
