import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '@/device/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), backupDatabaseAsync: jest.fn() }));

async function openMockedDatabase() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['Hall']] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  const database = { prepareAsync: jest.fn(async () => statement) };
  const snapshot = { closeAsync: jest.fn() };
  openDatabaseAsync.mockReset().mockResolvedValueOnce(database).mockResolvedValueOnce(snapshot);
  return { connection: await openDatabase(), database, statement, snapshot };
}

test('a query binds its parameters and returns raw rows', async () => {
  const { connection, statement } = await openMockedDatabase();

  const rows = await connection.runQuery('select name from rooms where id = ?', ['a']);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a']);
  expect(rows).toEqual([['Hall']]);
});

test('a repeated query reuses its prepared statement', async () => {
  const { connection, database } = await openMockedDatabase();

  await connection.runQuery('select 1', []);
  await connection.runQuery('select 1', []);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent queries never share a statement', async () => {
  const { connection, database } = await openMockedDatabase();
  await connection.runQuery('select 1', []);

  await Promise.all([connection.runQuery('select 1', []), connection.runQuery('select 1', [])]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

test('a failed statement is finalized, and its own error is the one thrown', async () => {
  const { connection, statement } = await openMockedDatabase();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));

  await expect(connection.runQuery('insert', [])).rejects.toThrow('database or disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalled();
});

test('a snapshot is copied from the live database, never into it', async () => {
  const { connection, database, snapshot } = await openMockedDatabase();

  await connection.saveSnapshot();

  expect(backupDatabaseAsync).toHaveBeenCalledWith({
    sourceDatabase: database,
    destDatabase: snapshot,
  });
});

test('a snapshot that fails is closed and reported', async () => {
  const { connection, snapshot } = await openMockedDatabase();
  backupDatabaseAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(connection.saveSnapshot()).rejects.toThrow('database or disk is full');

  expect(snapshot.closeAsync).toHaveBeenCalled();
});
