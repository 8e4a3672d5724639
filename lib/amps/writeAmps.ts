import { range } from 'es-toolkit';
import type { Transaction } from '@/lib/db/repository';
import { appendChildRows, duplicateChildRow } from '@/lib/projects/childRows';
import { parseNumberedName } from '@/lib/text/numberedName';
import type { Amp, Channel, ChannelMode } from './channels';

export const CHANNEL_BATCH_SIZES = [1, 2, 4, 8];

/** Follows the highest numbered output, so "3+4" is followed by 5, and "A" and "B" by 3. */
async function getNextOutputNumber(transaction: Transaction, ampId: string): Promise<number> {
  const channels = await transaction.listRows('ampChannels', { ampId });
  const numbers = channels.map(({ output }) => parseNumberedName(output)?.number ?? 0);
  return Math.max(channels.length, ...numbers) + 1;
}

export async function addChannels(
  transaction: Transaction,
  amp: Amp,
  count: number,
  mode: ChannelMode,
): Promise<void> {
  const firstNumber = await getNextOutputNumber(transaction, amp.id);
  const channels = range(count).map((index) => ({
    ampId: amp.id,
    output: String(firstNumber + index),
    destination: null,
    mode,
    loadOhms: null,
    tapWatts: null,
    gainDb: null,
    limiter: null,
  }));
  await appendChildRows(transaction, 'ampChannels', amp.projectId, channels);
}

/** Copies a channel's settings to the next output of its amp. */
export async function duplicateChannel(transaction: Transaction, channel: Channel): Promise<void> {
  const output = String(await getNextOutputNumber(transaction, channel.ampId));
  await duplicateChildRow(transaction, 'ampChannels', channel, { output });
}
