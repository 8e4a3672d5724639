import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SQLiteColumn, SQLiteColumnBuilderBase } from 'drizzle-orm/sqlite-core';
import { projects } from './projects';

export const defineFlag = () => integer({ mode: 'boolean' }).notNull();

export const defineReference = (
  parent: { id: SQLiteColumn },
  onDelete: 'cascade' | 'set null' | 'restrict',
) => text().references(() => parent.id, { onDelete });

/**
 * Defines a table whose rows belong to one project. A table with one row per project uses the
 * project's id as the row id. Each `*Id` column is indexed, or a delete would scan the table once
 * per deleted parent row.
 */
export function defineProjectTable<Columns extends Record<string, SQLiteColumnBuilderBase>>(
  tableName: string,
  columns: Columns,
) {
  return sqliteTable(
    tableName,
    {
      id: text().primaryKey(),
      projectId: defineReference(projects, 'cascade').notNull(),
      ...columns,
    },
    (table) =>
      Object.entries<SQLiteColumn>(table)
        .filter(([key]) => key.endsWith('Id'))
        .map(([key, column]) => index(`${tableName}_${key}`).on(column)),
  );
}
