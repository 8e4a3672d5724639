// Computes what "Add devices" offers: the devices and items that the sheet does not have yet.
import { groupBy, isEqual, pick } from 'es-toolkit';
import { listAmpsWithChannels } from '@/lib/amps/channels';
import type { ProjectData } from '@/lib/db/tables';
import type { Route } from '@/lib/routing/routeGroups';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { toNameKey } from '@/lib/text/search';
import { createStarterItems, KIND_LABELS } from './deviceKinds';
import { createEquipment, indexEquipment, LINK_KEYS } from './equipment';
import type { Equipment, EquipmentIndex } from './equipment';
import type { FatItem, ItemValues } from './fat';
import { createChannelItems, createRouteItem } from './linkedChecks';

export interface Proposal extends Equipment {
  items: ItemValues[];
}

/** The device for the routes that have no listed equipment at either end. */
const SYSTEM_NAME = 'System';

function findRouteOwner(
  { source, destination }: Route,
  { listByName }: EquipmentIndex,
): Equipment | undefined {
  return [source, destination, SYSTEM_NAME].flatMap(listByName).find(isSelectedByDefault);
}

/** Offered only when a device gains a source row, so that a deleted starter item stays deleted. */
function listStarterItems({ device, links, kind }: Equipment): ItemValues[] {
  const hasNewSource = !device || !isEqual(links, pick(device, LINK_KEYS));
  return kind && hasNewSource ? createStarterItems(kind) : [];
}

const getOriginKey = (item: ItemValues): string =>
  `${item.templateKey}/${item.routeId ?? item.ampChannelId}`;
const getTextKey = (item: ItemValues): string => `${item.heading}/${toNameKey(item.text)}`;

/** A stored item matches by its origin. One without a link, typed or copied, also matches by text. */
function omitStoredItems(
  items: readonly ItemValues[],
  storedItems: readonly FatItem[],
): ItemValues[] {
  const originKeys = new Set(storedItems.map(getOriginKey));
  const textKeys = new Set(
    storedItems.filter((item) => !item.routeId && !item.ampChannelId).map(getTextKey),
  );
  return items.filter(
    (item) => !originKeys.has(getOriginKey(item)) && !textKeys.has(getTextKey(item)),
  );
}

export function listProposals(data: ProjectData): Proposal[] {
  const index = indexEquipment(data);
  const system = createEquipment('system', SYSTEM_NAME);
  const coveredRouteIds = new Set(data.fatItems.map((item) => item.routeId));
  const routesByOwnerId = groupBy(
    data.routes.filter((route) => !coveredRouteIds.has(route.id)),
    (route) => (findRouteOwner(route, index) ?? system).id,
  );
  const channelsByAmpId = new Map(
    listAmpsWithChannels(data).map(({ amp, channels }) => [amp.id, channels]),
  );
  const itemsByDeviceId = groupBy(data.fatItems, (item) => item.fatDeviceId);

  return [...index.entries, system]
    .map((entry) => {
      const { ampId } = entry.links;
      const channels = ampId ? (channelsByAmpId.get(ampId) ?? []) : [];
      const items = [
        ...listStarterItems(entry),
        ...(routesByOwnerId[entry.id] ?? []).map(createRouteItem),
        ...channels.flatMap(createChannelItems),
      ];
      return { ...entry, items: omitStoredItems(items, itemsByDeviceId[entry.id] ?? []) };
    })
    .filter(({ items }) => items.length > 0);
}

export function isSelectedByDefault({ device, kind }: Equipment): boolean {
  return device !== null || kind !== 'passive';
}

/** Describes "Amplifier · 12 checks" or "On the sheet · 2 new checks". */
export function describeProposal({ name, device, kind, items }: Proposal): string {
  if (device) return joinDetails('On the sheet', formatCount(items.length, 'new check'));
  const kindLabel = kind ? KIND_LABELS[kind] : 'Routes outside the rack';
  return joinDetails(kindLabel !== name && kindLabel, formatCount(items.length, 'check'));
}
