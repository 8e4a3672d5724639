// Flattens the devices into the rows of one virtualized list.
import type { FatDevice, FatItem, Heading } from './fat';
import { groupByHeading } from './itemGroups';
import type { DeviceWithItems, HeadingGroup } from './itemGroups';
import { countResults } from './results';
import type { ResultCounts } from './results';

export type SheetRow = { id: string } & (
  | { type: 'device'; device: FatDevice; counts: ResultCounts; isExpanded: boolean }
  /** `untestedCount` counts visible items only. */
  | { type: 'heading'; deviceId: string; heading: Heading; untestedCount: number }
  | { type: 'block'; name: string }
  | { type: 'item'; item: FatItem; isInBlock: boolean }
  | { type: 'footer'; deviceId: string }
);

type ItemPredicate = (item: FatItem) => boolean;

function listHeadingRows(deviceId: string, { heading, blocks }: HeadingGroup): SheetRow[] {
  const id = `${deviceId}/${heading}`;
  const untestedCount = countResults(blocks.flatMap((block) => block.items)).untested;
  const rows: SheetRow[] = [{ type: 'heading', id, deviceId, heading, untestedCount }];
  for (const { name, items } of blocks) {
    const isInBlock = name !== null;
    if (isInBlock) rows.push({ type: 'block', id: `${id}/${name}`, name });
    for (const item of items) rows.push({ type: 'item', id: item.id, item, isInBlock });
  }
  return rows;
}

/** With `isVisible`, a device without a visible item is omitted. Its counts cover all its items. */
export function listSheetRows(
  devices: readonly DeviceWithItems[],
  expandedIds: readonly string[],
  isVisible?: ItemPredicate,
): SheetRow[] {
  const expandedIdSet = new Set(expandedIds);
  return devices.flatMap(({ device, items }): SheetRow[] => {
    const visibleItems = isVisible ? items.filter(isVisible) : items;
    if (isVisible && visibleItems.length === 0) return [];

    const { id } = device;
    const isExpanded = expandedIdSet.has(id);
    const deviceRow: SheetRow = {
      type: 'device',
      id,
      device,
      counts: countResults(items),
      isExpanded,
    };
    if (!isExpanded) return [deviceRow];
    return [
      deviceRow,
      ...groupByHeading(visibleItems).flatMap((group) => listHeadingRows(id, group)),
      { type: 'footer', id: `${id}/footer`, deviceId: id },
    ];
  });
}
