import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineReference } from './builders';
import { projects } from './projects';

export const drafts = sqliteTable('drafts', {
  /** Identifies the form and its record. */
  id: text().primaryKey(),
  projectId: defineReference(projects, 'cascade'),
  values: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
});
