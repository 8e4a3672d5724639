import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { chunk, mapValues, omit } from 'es-toolkit';
import type { DatabaseConnection } from './connection';
import { TABLES } from './tables';
import type { AnyRow, TableName } from './tables';

const MAX_STATEMENT_PARAMETERS = 32_766;

type Filter = Record<string, unknown>;

/** The SQL behind the repository. It neither queues nor records changes. */
export interface TableQueries {
  selectRows(table: TableName, filter?: Filter): Promise<AnyRow[]>;
  selectAggregate(
    table: TableName,
    aggregate: 'sum' | 'max',
    columnKey: string,
    filter?: Filter,
  ): Promise<number | null>;
  insertRows(table: TableName, rows: readonly AnyRow[]): Promise<void>;
  replaceRows(table: TableName, rows: readonly AnyRow[]): Promise<void>;
  deleteRows(table: TableName, filter: Filter): Promise<void>;
}

const getTable = (table: TableName): SQLiteTable => TABLES[table];
const getColumns = (table: TableName): Record<string, SQLiteColumn> =>
  getTableColumns(getTable(table));

function getColumn(table: TableName, columnKey: string): SQLiteColumn {
  const column = getColumns(table)[columnKey];
  if (!column) throw new Error(`Table "${table}" has no column "${columnKey}"`);
  return column;
}

function buildCondition(table: TableName, filter: Filter = {}): SQL | undefined {
  const conditions = Object.entries(filter).map(([columnKey, value]) => {
    const column = getColumn(table, columnKey);
    if (value === null) return isNull(column);
    // One JSON parameter holds any number of values, unlike IN (?, ?, ...).
    if (Array.isArray(value)) {
      return sql`${column} in (select value from json_each(${JSON.stringify(value)}))`;
    }
    return eq(column, value);
  });
  return and(...conditions);
}

/** Drizzle's own result mapper inspects the column's class for each cell, which is far slower. */
function decodeRows(table: TableName, valueLists: unknown[][]): AnyRow[] {
  const columns = Object.entries(getColumns(table)).map(([key, column]) => ({ key, column }));
  return valueLists.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ key, column }, index) => {
      const value = values[index];
      row[key] = value === null ? null : column.mapFromDriverValue(value);
    });
    return row as AnyRow;
  });
}

function splitIntoBatches(table: TableName, rows: readonly AnyRow[]): AnyRow[][] {
  const columnCount = Object.keys(getColumns(table)).length;
  return chunk(rows, Math.floor(MAX_STATEMENT_PARAMETERS / columnCount));
}

export function createTableQueries(connection: DatabaseConnection): TableQueries {
  const database = drizzle(async (statement, parameters) => ({
    rows: await connection.runQuery(statement, parameters),
  }));

  return {
    async selectRows(table, filter) {
      const { sortOrder } = getColumns(table);
      const valueLists = await database
        .select()
        .from(getTable(table))
        .where(buildCondition(table, filter))
        .orderBy(...(sortOrder ? [sortOrder] : []), sql`rowid`)
        .values();
      return decodeRows(table, valueLists);
    },

    async selectAggregate(table, aggregate, columnKey, filter) {
      const [result] = await database
        .select({
          value: sql<number | null>`${sql.raw(aggregate)}(${getColumn(table, columnKey)})`,
        })
        .from(getTable(table))
        .where(buildCondition(table, filter));
      return result?.value ?? null;
    },

    async insertRows(table, rows) {
      for (const batch of splitIntoBatches(table, rows)) {
        await database.insert(getTable(table)).values(batch);
      }
    },

    async replaceRows(table, rows) {
      const set = mapValues(
        omit(getColumns(table), ['id']),
        (column) => sql`excluded.${sql.identifier(column.name)}`,
      );
      for (const batch of splitIntoBatches(table, rows)) {
        await database
          .insert(getTable(table))
          .values(batch)
          .onConflictDoUpdate({ target: getColumn(table, 'id'), set });
      }
    },

    async deleteRows(table, filter) {
      await database.delete(getTable(table)).where(buildCondition(table, filter));
    },
  };
}
