import type { AnyRow, Row, TableName } from './tables';

/** Matches rows whose columns equal the given values. An array matches any of its values. */
export type RowFilter<Name extends TableName> = {
  [Column in keyof Row<Name>]?: Row<Name>[Column] | readonly string[];
};

export type Change =
  | { kind: 'insert' | 'delete'; table: TableName; rows: readonly AnyRow[] }
  | { kind: 'update'; table: TableName; rows: readonly AnyRow[]; previousRows: readonly AnyRow[] };

export interface RowReader {
  /** Returns rows by `sortOrder` where the table has one, otherwise in insertion order. */
  listRows<Name extends TableName>(table: Name, filter?: RowFilter<Name>): Promise<Row<Name>[]>;
}

export interface Transaction extends RowReader {
  createId(): string;
  /** Returns the `sortOrder` that follows the last matching row. */
  getNextSortOrder<Name extends TableName>(table: Name, filter?: RowFilter<Name>): Promise<number>;
  insertRows<Name extends TableName>(table: Name, rows: readonly Row<Name>[]): Promise<void>;
  /** Inserts the rows whose id is new and replaces the others. */
  saveRows<Name extends TableName>(table: Name, rows: readonly Row<Name>[]): Promise<void>;
  updateRows<Name extends TableName>(
    table: Name,
    ids: readonly string[],
    patch: Partial<Row<Name>>,
  ): Promise<void>;
  /** Also deletes or unlinks dependent rows, as the schema's foreign keys specify. */
  deleteRows(table: TableName, ids: readonly string[]): Promise<void>;
}

export type WriteOperation = (transaction: Transaction) => Promise<unknown>;

export interface WriteOptions {
  /** Of the queued writes that share a key, only the last one runs. */
  collapseKey?: string;
}

export interface Repository extends RowReader {
  sumColumn<Name extends TableName>(
    table: Name,
    column: keyof Row<Name> & string,
    filter: RowFilter<Name>,
  ): Promise<number>;
  /** Runs several reads with no write between them. */
  read<Result>(operation: (reader: RowReader) => Promise<Result>): Promise<Result>;
  /**
   * Runs `operation` in one transaction and returns its changes, which `revertChanges` undoes.
   * Inside `operation`, use only `transaction`: a repository call would wait for it forever.
   */
  write(operation: WriteOperation, options?: WriteOptions): Promise<readonly Change[]>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: (changes: readonly Change[]) => void): () => void;
}
