import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  client: text(),
  site: text(),
  jobNo: text(),
  lengthUnit: text({ enum: ['ft', 'm'] }).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});
