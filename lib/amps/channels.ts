import { groupBy } from 'es-toolkit';
import type { Row, RowSets } from '@/lib/db/tables';
import { compareNaturally } from '@/lib/text/naturalOrder';

export type Amp = Row<'amps'>;
export type Channel = Row<'ampChannels'>;
export type ChannelMode = Channel['mode'];

export interface AmpWithChannels {
  amp: Amp;
  channels: readonly Channel[];
}

/** A "70 V" line is nominally 70.7 V, whose square is 5,000. */
const SQUARED_LINE_VOLTS: Partial<Record<ChannelMode, number>> = { '70V': 5_000, '100V': 10_000 };

export function isConstantVoltage(mode: ChannelMode): boolean {
  return mode in SQUARED_LINE_VOLTS;
}

/** Returns the impedance in ohms that the taps present, or null without taps or a line voltage. */
export function getTapLoad({ mode, tapWatts }: Pick<Channel, 'mode' | 'tapWatts'>): number | null {
  const squaredVolts = SQUARED_LINE_VOLTS[mode];
  return squaredVolts && tapWatts ? squaredVolts / tapWatts : null;
}

/** Returns `loadOhms` where it is set, and otherwise the load of the taps. */
export function getEffectiveLoad(
  channel: Pick<Channel, 'mode' | 'tapWatts' | 'loadOhms'>,
): number | null {
  return channel.loadOhms ?? getTapLoad(channel);
}

/** Each amp's channels are in the natural order of their outputs. */
export function listAmpsWithChannels({
  amps,
  ampChannels,
}: RowSets<'amps' | 'ampChannels'>): AmpWithChannels[] {
  const sortedChannels = [...ampChannels].sort((first, second) =>
    compareNaturally(first.output, second.output),
  );
  const channelsByAmpId = groupBy(sortedChannels, (channel) => channel.ampId);
  return amps.map((amp) => ({ amp, channels: channelsByAmpId[amp.id] ?? [] }));
}
