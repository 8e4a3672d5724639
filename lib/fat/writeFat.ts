import type { Transaction } from '@/lib/db/repository';
import { indexById, listIds } from '@/lib/db/rows';
import { appendChildRows, saveChildRow } from '@/lib/projects/childRows';
import { duplicateNamedRow } from '@/lib/projects/duplicateNamedRow';
import { NO_DEVICE_LINKS, NO_ITEM_LINKS, NO_RESULT } from './fat';
import type { FatDevice, FatItem, Heading, ItemValues, Result } from './fat';
import { getExpectedValue, isOutdated } from './linkedChecks';
import type { ChannelsById } from './linkedChecks';
import type { Proposal } from './proposals';

export function appendItems(
  transaction: Transaction,
  device: FatDevice,
  items: readonly ItemValues[],
): Promise<FatItem[]> {
  const rows = items.map((item) => ({ ...item, fatDeviceId: device.id }));
  return appendChildRows(transaction, 'fatItems', device.projectId, rows);
}

export async function applyProposals(
  transaction: Transaction,
  projectId: string,
  proposals: readonly Proposal[],
): Promise<void> {
  for (const { device, name, links, items } of proposals) {
    const identity = { projectId, id: device?.id };
    const savedDevice = await saveChildRow(transaction, 'fatDevices', identity, { name, ...links });
    await appendItems(transaction, savedDevice, items);
  }
}

async function loadChannels(
  transaction: Transaction,
  items: readonly FatItem[],
): Promise<ChannelsById> {
  const channelIds = items.flatMap((item) => item.ampChannelId ?? []);
  return indexById(await transaction.listRows('ampChannels', { id: channelIds }));
}

async function saveResults(
  transaction: Transaction,
  items: readonly FatItem[],
  result: Result,
): Promise<void> {
  const testedAt = result === 'untested' ? null : new Date().toISOString();
  const channelsById = await loadChannels(transaction, items);
  await transaction.saveRows(
    'fatItems',
    items.map((item) => ({
      ...item,
      result,
      testedAt,
      expectedValue: getExpectedValue(item, channelsById),
    })),
  );
}

/** Records `result`. Repeating a result clears it, unless it is outdated: that is a retest. */
export async function toggleResult(
  transaction: Transaction,
  itemId: string,
  result: Result,
): Promise<void> {
  const [item] = await transaction.listRows('fatItems', { id: itemId });
  if (!item) return;
  const shouldClear =
    item.result === result && !isOutdated(item, await loadChannels(transaction, [item]));
  await saveResults(transaction, [item], shouldClear ? 'untested' : result);
}

export async function passUntestedItems(
  transaction: Transaction,
  fatDeviceId: string,
  heading: Heading,
): Promise<void> {
  const items = await transaction.listRows('fatItems', {
    fatDeviceId,
    heading,
    result: 'untested',
  });
  await saveResults(transaction, items, 'pass');
}

export function saveNote(transaction: Transaction, itemId: string, text: string): Promise<void> {
  return transaction.updateRows('fatItems', [itemId], { note: text.trim() || null });
}

/** Appends the copy, because inserting it after `item` would renumber the stored items. */
export function duplicateItem(transaction: Transaction, item: FatItem): Promise<FatItem[]> {
  return appendChildRows(transaction, 'fatItems', item.projectId, [
    { ...item, ...NO_RESULT, ...NO_ITEM_LINKS, templateKey: null, expectedValue: null },
  ]);
}

/** The copy is another physical unit, so it has no results, links or expected values. */
export async function duplicateDevice(transaction: Transaction, device: FatDevice): Promise<void> {
  const fatDeviceId = await duplicateNamedRow(transaction, 'fatDevices', {
    ...device,
    ...NO_DEVICE_LINKS,
  });
  const itemIds = listIds(await transaction.listRows('fatItems', { fatDeviceId }));
  await transaction.updateRows('fatItems', itemIds, {
    ...NO_RESULT,
    ...NO_ITEM_LINKS,
    expectedValue: null,
  });
}
