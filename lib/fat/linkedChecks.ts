// The items that are generated from a route or an amp channel, and keep a link to it.
import { getEffectiveLoad } from '@/lib/amps/channels';
import type { Channel } from '@/lib/amps/channels';
import { describeChannel, describeChannelSettings, formatOhms } from '@/lib/amps/wording';
import { describeRoute } from '@/lib/routing/routeGroups';
import type { Route } from '@/lib/routing/routeGroups';
import { SIGNAL_LABELS } from '@/lib/routing/signals';
import { joinDetails } from '@/lib/text/phrases';
import { createItemValues } from './fat';
import type { FatItem, Heading, ItemValues } from './fat';

const IMPEDANCE_KEY = 'channelImpedance';

const CHANNEL_CHECKS: [templateKey: string, heading: Heading, text: string][] = [
  ['channelOutput', 'ampOutputs', 'set as listed, and feeds the right zone'],
  [IMPEDANCE_KEY, 'speakerImpedance', 'impedance is right, with the amp disconnected'],
];

export function createRouteItem(route: Route): ItemValues {
  const details = joinDetails(SIGNAL_LABELS[route.signal], route.note);
  return createItemValues({
    heading: 'routing',
    text: `Signal passes from ${describeRoute(route)} (${details})`,
    templateKey: 'route',
    routeId: route.id,
  });
}

function formatChannelValue(templateKey: string | null, channel: Channel): string | null {
  if (templateKey !== IMPEDANCE_KEY) return describeChannelSettings(channel);
  const loadOhms = getEffectiveLoad(channel);
  return loadOhms === null ? null : formatOhms(loadOhms);
}

export function createChannelItems(channel: Channel): ItemValues[] {
  return CHANNEL_CHECKS.map(([templateKey, heading, text]) =>
    createItemValues({
      heading,
      text: `${describeChannel(channel)}: ${text}`,
      templateKey,
      ampChannelId: channel.id,
      expectedValue: formatChannelValue(templateKey, channel),
    }),
  );
}

export type ChannelsById = ReadonlyMap<string, Channel>;

/** Returns the current value of the item's channel, or the stored value if it has no channel. */
export function getExpectedValue(item: FatItem, channelsById: ChannelsById): string | null {
  const channel = item.ampChannelId && channelsById.get(item.ampChannelId);
  return channel ? formatChannelValue(item.templateKey, channel) : item.expectedValue;
}

/** True when the item's channel has changed since its result was recorded. */
export function isOutdated(item: FatItem, channelsById: ChannelsById): boolean {
  return item.result !== 'untested' && getExpectedValue(item, channelsById) !== item.expectedValue;
}

export function needsRetest(item: FatItem, channelsById: ChannelsById): boolean {
  return item.result === 'pass' && isOutdated(item, channelsById);
}

/** An untested item follows its channel. A result keeps the value that it was tested against. */
export function describeExpectedValue(item: FatItem, channelsById: ChannelsById): string | null {
  const currentValue = getExpectedValue(item, channelsById);
  if (!isOutdated(item, channelsById)) return currentValue && `Expected ${currentValue}`;
  return `Tested against ${item.expectedValue ?? 'no value'}, since changed to ${currentValue ?? 'no value'}`;
}
