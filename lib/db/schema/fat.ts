import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineProjectTable, defineReference } from './builders';

export const fatDevices = defineProjectTable('fat_devices', {
  name: text().notNull(),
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
  sortOrder: integer().notNull(),
});
