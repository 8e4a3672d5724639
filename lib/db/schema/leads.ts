import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineReference } from './builders';
import type { cableEnds } from './cables';
import { cableSpecs } from './catalog';

type LeadEnd = Omit<typeof cableEnds.$inferSelect, 'id' | 'projectId'>;

export const savedLeads = sqliteTable('saved_leads', {
  id: text().primaryKey(),
  name: text().notNull(),
  cableSpecId: defineReference(cableSpecs, 'restrict').notNull(),
  endA: text({ mode: 'json' }).$type<LeadEnd>().notNull(),
  endB: text({ mode: 'json' }).$type<LeadEnd>().notNull(),
  collar: text(),
  jacketColour: text().notNull(),
  bought: defineFlag(),
  sortOrder: integer().notNull(),
});
