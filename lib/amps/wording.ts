import { sumBy } from 'es-toolkit';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';
import { getEffectiveLoad } from './channels';
import type { Channel, ChannelMode } from './channels';

export const MODE_LABELS: Record<ChannelMode, string> = {
  'lo-Z': 'Lo-Z',
  '70V': '70 V',
  '100V': '100 V',
  bridged: 'Bridged',
};

/** Formats "55.6 Ω", with a second decimal for a low impedance such as 2.67 Ω. */
export function formatOhms(ohms: number): string {
  return `${formatNumber(ohms, ohms < 10 ? 2 : 1)} Ω`;
}

export function formatWatts(watts: number): string {
  return `${formatNumber(watts)} W`;
}

/** Formats "+3 dB", "0 dB" or "−4.5 dB". */
export function formatGain(gainDb: number): string {
  const magnitude = `${formatNumber(Math.abs(gainDb))} dB`;
  if (gainDb === 0) return magnitude;
  return `${gainDb > 0 ? '+' : '−'}${magnitude}`;
}

/** Describes "Output 1 · Main left". */
export function describeChannel({ output, destination }: Channel): string {
  return joinDetails(`Output ${output}`, destination);
}

/** The texts of a channel strip. A setting that is not entered is null. */
interface ChannelReadings {
  mode: string;
  load: string | null;
  taps: string | null;
  gain: string | null;
}

export function getChannelReadings(channel: Channel): ChannelReadings {
  const { mode, tapWatts, gainDb } = channel;
  const loadOhms = getEffectiveLoad(channel);
  return {
    mode: MODE_LABELS[mode],
    load: loadOhms === null ? null : formatOhms(loadOhms),
    taps: tapWatts === null ? null : `${formatWatts(tapWatts)} of taps`,
    gain: gainDb === null ? null : formatGain(gainDb),
  };
}

/** Describes "70 V · 55.6 Ω · 90 W of taps · −6 dB · Limiter 100 W". */
export function describeChannelSettings(channel: Channel): string {
  const { mode, load, taps, gain } = getChannelReadings(channel);
  return joinDetails(mode, load, taps, gain, channel.limiter && `Limiter ${channel.limiter}`);
}

/** Describes "2 channels · 90 W of taps". */
export function describeChannelTotals(channels: readonly Channel[]): string {
  const tapWatts = sumBy(channels, (channel) => channel.tapWatts ?? 0);
  return joinDetails(
    formatCount(channels.length, 'channel'),
    tapWatts > 0 && `${formatWatts(tapWatts)} of taps`,
  );
}
