// The display order of the screen and the PDF: device, heading, program block, item.
import { groupBy } from 'es-toolkit';
import type { RowSets } from '@/lib/db/tables';
import { toNameKey } from '@/lib/text/search';
import { HEADINGS } from './fat';
import type { FatDevice, FatItem, Heading } from './fat';

export interface DeviceWithItems {
  device: FatDevice;
  items: readonly FatItem[];
}

interface BlockGroup {
  /** Null for the items outside any program block. */
  name: string | null;
  items: FatItem[];
}

export interface HeadingGroup {
  heading: Heading;
  blocks: BlockGroup[];
}

export function listDevicesWithItems({
  fatDevices,
  fatItems,
}: RowSets<'fatDevices' | 'fatItems'>): DeviceWithItems[] {
  const itemsByDeviceId = groupBy(fatItems, (item) => item.fatDeviceId);
  return fatDevices.map((device) => ({ device, items: itemsByDeviceId[device.id] ?? [] }));
}

/** Items outside a block come first. Block names match regardless of case, accents and spacing. */
function groupByBlock(items: readonly FatItem[]): BlockGroup[] {
  const blocksByKey = new Map<string, BlockGroup>([['', { name: null, items: [] }]]);
  for (const item of items) {
    const name = item.programBlock?.trim() ?? '';
    const key = toNameKey(name);
    const block = blocksByKey.get(key) ?? { name, items: [] };
    block.items.push(item);
    blocksByKey.set(key, block);
  }
  return [...blocksByKey.values()].filter((block) => block.items.length > 0);
}

/** Groups one device's `items` in signal-flow order, and omits empty headings. */
export function groupByHeading(items: readonly FatItem[]): HeadingGroup[] {
  const itemsByHeading = groupBy(items, (item) => item.heading);
  return HEADINGS.filter((heading) => heading in itemsByHeading).map((heading) => ({
    heading,
    blocks: groupByBlock(itemsByHeading[heading]),
  }));
}
