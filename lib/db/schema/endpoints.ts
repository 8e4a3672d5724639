import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineProjectTable, defineReference } from './builders';
import { connectors } from './catalog';
import { rooms } from './rooms';

export const endpoints = defineProjectTable('endpoints', {
  kind: text({ enum: ['input', 'plate', 'device'] }).notNull(),
  name: text().notNull(),
  roomId: defineReference(rooms, 'set null'),
  /** The position within the room. */
  location: text(),
  /** Free text, for connectors that are not picked from the catalogue. */
  connectors: text(),
  sortOrder: integer().notNull(),
});

export const endpointConnectors = defineProjectTable('endpoint_connectors', {
  endpointId: defineReference(endpoints, 'cascade').notNull(),
  connectorId: defineReference(connectors, 'restrict').notNull(),
  gender: text({ enum: ['m', 'f', 'none'] }).notNull(),
  count: integer().notNull(),
  sortOrder: integer().notNull(),
});
