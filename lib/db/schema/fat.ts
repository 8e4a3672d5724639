import { integer, text } from 'drizzle-orm/sqlite-core';
import { ampChannels, amps } from './amps';
import { defineProjectTable, defineReference } from './builders';
import { gear } from './rack';
import { routes } from './routing';
import { switches } from './switches';

export const fatDevices = defineProjectTable('fat_devices', {
  name: text().notNull(),
  gearId: defineReference(gear, 'set null'),
  ampId: defineReference(amps, 'set null'),
  switchId: defineReference(switches, 'set null'),
  sortOrder: integer().notNull(),
});

export const fatItems = defineProjectTable('fat_items', {
  fatDeviceId: defineReference(fatDevices, 'cascade').notNull(),
  heading: text({
    enum: [
      'grounding',
      'network',
      'firmware',
      'programFiles',
      'redundancy',
      'paging',
      'routing',
      'deviceOutputs',
      'ampOutputs',
      'speakerImpedance',
    ],
  }).notNull(),
  programBlock: text(),
  text: text().notNull(),
  result: text({ enum: ['untested', 'pass', 'fail', 'na'] }).notNull(),
  note: text(),
  testedAt: text(),
  /** Identifies a generated item after its text is edited. Null for an item that the user wrote. */
  templateKey: text(),
  routeId: defineReference(routes, 'set null'),
  ampChannelId: defineReference(ampChannels, 'set null'),
  /** The amp channel's settings or load when the item was generated or last given a result. */
  expectedValue: text(),
  sortOrder: integer().notNull(),
});
