import type { Transaction } from '@/lib/db/repository';
import { indexById, listIds } from '@/lib/db/rows';
import { appendChildRows, duplicateChildRow, saveChildRow } from '@/lib/projects/childRows';
import { buildCopyName } from '@/lib/text/copyName';
import { NO_DEVICE_LINKS, NO_ITEM_LINKS, NO_RESULT } from './fat';
import type { FatDevice, FatItem, Heading, ItemValues, Result } from './fat';
import { getExpectedValue } from './linkedChecks';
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

async function saveResults(
  transaction: Transaction,
  items: readonly FatItem[],
  result: Result,
): Promise<void> {
  const testedAt = result === 'untested' ? null : new Date().toISOString();
  const channelIds = items.flatMap((item) => item.ampChannelId ?? []);
  const channelsById = indexById(await transaction.listRows('ampChannels', { id: channelIds }));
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

/** Records `result`, or returns the item to untested if it has that result already. */
export async function toggleResult(
  transaction: Transaction,
  itemId: string,
  result: Result,
): Promise<void> {
  const [item] = await transaction.listRows('fatItems', { id: itemId });
  if (item) await saveResults(transaction, [item], item.result === result ? 'untested' : result);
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
  const devices = await transaction.listRows('fatDevices', { projectId: device.projectId });
  const takenNames = devices.map(({ name }) => name);
  const fatDeviceId = await duplicateChildRow(transaction, 'fatDevices', device, {
    ...NO_DEVICE_LINKS,
    name: buildCopyName(device.name, takenNames),
  });
  const itemIds = listIds(await transaction.listRows('fatItems', { fatDeviceId }));
  await transaction.updateRows('fatItems', itemIds, {
    ...NO_RESULT,
    ...NO_ITEM_LINKS,
    expectedValue: null,
  });
}
