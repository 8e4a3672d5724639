import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { memoize } from 'es-toolkit';
import { TABLE_NAMES, TABLES } from './tables';
import type { TableName } from './tables';

export interface Reference {
  table: TableName;
  columnKey: string;
  onDelete: string | undefined;
}

/** Lists the foreign keys that point at `parentTable`, children before their parents. */
export const listReferences = memoize((parentTable: TableName): Reference[] =>
  TABLE_NAMES.flatMap((table) =>
    getTableConfig(TABLES[table]).foreignKeys.flatMap((foreignKey) => {
      const { columns, foreignTable } = foreignKey.reference();
      if (foreignTable !== TABLES[parentTable]) return [];
      return columns.map(({ name }) => ({ table, columnKey: name, onDelete: foreignKey.onDelete }));
    }),
  ).reverse(),
);
