import { integer, real, text } from 'drizzle-orm/sqlite-core';
import { defineProjectTable, defineReference } from './builders';

export const amps = defineProjectTable('amps', {
  name: text().notNull(),
  sortOrder: integer().notNull(),
});

export const ampChannels = defineProjectTable('amp_channels', {
  ampId: defineReference(amps, 'cascade').notNull(),
  /** As marked on the amplifier: "1", "B" or "3+4". */
  output: text().notNull(),
  /** The speakers or zone that the output drives. */
  destination: text(),
  loadOhms: real(),
  mode: text({ enum: ['lo-Z', '70V', '100V', 'bridged'] }).notNull(),
  gainDb: real(),
  limiter: text(),
  tapWatts: real(),
  sortOrder: integer().notNull(),
});
