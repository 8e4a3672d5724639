import type { DatabaseConnection } from '@/lib/db/connection';
import { STORAGE_FULL_TEXT } from '@/lib/errors';

/** Fails each statement that could grow the database while `isFull` returns true. */
export function withStorageFault(
  connection: DatabaseConnection,
  isFull: () => boolean,
): DatabaseConnection {
  return {
    ...connection,
    async runQuery(sql, parameters) {
      if (isFull() && /^(insert|update)/i.test(sql)) throw new Error(STORAGE_FULL_TEXT);
      return connection.runQuery(sql, parameters);
    },
  };
}
