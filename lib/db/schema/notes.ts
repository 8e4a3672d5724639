import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineProjectTable } from './builders';

export const notes = defineProjectTable('notes', {
  kind: text({ enum: ['design', 'install'] }).notNull(),
  body: text().notNull(),
  sortOrder: integer().notNull(),
});

export const returnItems = defineProjectTable('return_items', {
  item: text().notNull(),
  qty: integer().notNull(),
  reason: text().notNull(),
  status: text({ enum: ['pending', 'shipped', 'credited'] }).notNull(),
  sortOrder: integer().notNull(),
});
