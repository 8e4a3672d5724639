import { integer, real, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable, defineReference } from './builders';
import { rooms } from './rooms';

export const gear = defineProjectTable('gear', {
  name: text().notNull(),
  ru: integer().notNull(),
  /** Micrometres. */
  depth: integer().notNull(),
  depthUnit: text({ enum: ['in', 'mm'] }).notNull(),
  plug: text({
    enum: [
      'none',
      'NEMA5-15',
      'NEMA5-20',
      'C13',
      'C19',
      'IEC-other',
      'PowerCON',
      'Schuko',
      'Europlug',
      'BS1363',
      'AS3112',
    ],
  }).notNull(),
  plugCount: integer().notNull(),
  rackScrews: defineFlag(),
  /** Milliamps. */
  drawA: integer(),
  sortOrder: integer().notNull(),
});

export const rackSettings = defineProjectTable('rack_settings', {
  screwsPerRu: integer().notNull(),
  /** Milliamps. */
  circuitCapacityA: integer().notNull(),
  circuitLoadFactor: real().notNull(),
  roomId: defineReference(rooms, 'set null'),
});
