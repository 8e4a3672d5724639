import { and, eq, getTableColumns, getTableName, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { chunk, without } from 'es-toolkit';
import type { DatabaseConnection, SqlValue } from './connection';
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

function encodeValue(column: SQLiteColumn, value: unknown): SqlValue {
  return value === null || value === undefined
    ? null
    : (column.mapToDriverValue(value) as SqlValue);
}

/** Builds the statement directly, because Drizzle's builder allocates several objects per cell. */
async function writeRows(
  connection: DatabaseConnection,
  table: TableName,
  rows: readonly AnyRow[],
  onConflict: 'fail' | 'update',
): Promise<void> {
  const columns = Object.values(getColumns(table));
  const quotedNames = columns.map((column) => `"${column.name}"`);
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;
  const assignments = without(quotedNames, '"id"').map((name) => `${name} = excluded.${name}`);
  const conflictClause =
    onConflict === 'update' ? `on conflict (id) do update set ${assignments.join()}` : '';

  for (const batch of chunk(rows, Math.floor(MAX_STATEMENT_PARAMETERS / columns.length))) {
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(encodeValue(column, row[column.name]));
    }
    const placeholders = batch.map(() => rowPlaceholder).join();
    await connection.runQuery(
      `insert into "${getTableName(getTable(table))}" (${quotedNames.join()}) values ${placeholders} ${conflictClause}`,
      parameters,
    );
  }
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

    insertRows: (table, rows) => writeRows(connection, table, rows, 'fail'),

    replaceRows: (table, rows) => writeRows(connection, table, rows, 'update'),

    async deleteRows(table, filter) {
      await database.delete(getTable(table)).where(buildCondition(table, filter));
    },
  };
}
