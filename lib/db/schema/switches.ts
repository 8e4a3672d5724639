import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable, defineReference } from './builders';

export const switches = defineProjectTable('switches', {
  name: text().notNull(),
  mgmtIp: text(),
  programmingNotes: text().notNull(),
  sortOrder: integer().notNull(),
});

export const switchPorts = defineProjectTable('switch_ports', {
  switchId: defineReference(switches, 'cascade').notNull(),
  port: text().notNull(),
  vlan: integer(),
  poe: defineFlag(),
  desc: text(),
  /** The order of creation. Ports are displayed in the natural order of `port`. */
  sortOrder: integer().notNull(),
});
