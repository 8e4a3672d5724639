import type { Channel } from './channels';
import { getChannelReadings } from './wording';

/** The window widths from which four strips fit in a row. */
const MIN_WINDOW_WIDTHS = { narrowStrips: 360, wideStrips: 600 };

/** The longest texts, in characters, that a narrow strip shows on one line. */
const MAX_LENGTHS = { output: 3, reading: 7, word: 10 };

function fitsNarrowStrip(channel: Channel): boolean {
  const { load, gain } = getChannelReadings(channel);
  const words = [channel.destination, channel.limiter].join(' ').split(/\s+/);
  return (
    channel.output.length <= MAX_LENGTHS.output &&
    [load, gain].every((reading) => (reading ?? '').length <= MAX_LENGTHS.reading) &&
    words.every((word) => word.length <= MAX_LENGTHS.word)
  );
}

/** Returns how many of an amp's channel strips stand side by side on screen. */
export function getStripColumnCount(channels: readonly Channel[], windowWidth: number): number {
  if (channels.length <= 2) return 2;
  const { narrowStrips, wideStrips } = MIN_WINDOW_WIDTHS;
  const minWindowWidth = channels.every(fitsNarrowStrip) ? narrowStrips : wideStrips;
  return windowWidth >= minWindowWidth ? 4 : 2;
}
