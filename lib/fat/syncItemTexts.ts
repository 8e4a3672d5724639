// Keeps the text of a generated item in step with the route or channel that it was made from.
import { zip } from 'es-toolkit';
import type { Channel } from '@/lib/amps/channels';
import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import type { Route } from '@/lib/routing/routeGroups';
import { createChannelItems, createRouteItem } from './linkedChecks';

/** An item that has a result, or that the user reworded, keeps its text. */
async function replaceItemText(
  transaction: Transaction,
  link: { routeId: string } | { ampChannelId: string },
  previousText: string,
  text: string,
): Promise<void> {
  if (text === previousText) return;
  const items = await transaction.listRows('fatItems', {
    ...link,
    text: previousText,
    result: 'untested',
  });
  await transaction.updateRows('fatItems', listIds(items), { text });
}

export async function syncChannelItems(
  transaction: Transaction,
  previous: Channel,
  channel: Channel,
): Promise<void> {
  for (const [previousItem, item] of zip(
    createChannelItems(previous),
    createChannelItems(channel),
  )) {
    await replaceItemText(transaction, { ampChannelId: channel.id }, previousItem.text, item.text);
  }
}

export function syncRouteItem(
  transaction: Transaction,
  previous: Route,
  route: Route,
): Promise<void> {
  return replaceItemText(
    transaction,
    { routeId: route.id },
    createRouteItem(previous).text,
    createRouteItem(route).text,
  );
}
