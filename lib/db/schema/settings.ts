import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Exactly one row. */
export const settings = sqliteTable('settings', {
  id: text().primaryKey(),
  appearance: text({ enum: ['system', 'light', 'dark'] }).notNull(),
  defaultLengthUnit: text({ enum: ['ft', 'm'] }).notNull(),
  defaultPaper: text({ enum: ['letter', 'a4'] }).notNull(),
  lastBackupAt: text(),
  catalogVersion: integer().notNull(),
});
