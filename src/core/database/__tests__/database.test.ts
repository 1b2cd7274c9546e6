import { createEmptyDatabase } from '@tests/create-test-database';

import { createDatabase } from '../database';

async function createNumbersDatabase() {
  const database = await createEmptyDatabase();
  await database.execAsync('CREATE TABLE numbers (value INTEGER PRIMARY KEY)');
  return database;
}

it('rolls back a transaction whose task throws', async () => {
  const database = await createNumbersDatabase();

  const transaction = database.runTransaction(async (executor) => {
    await executor.runAsync('INSERT INTO numbers VALUES (?)', [1]);
    throw new Error('task failed');
  });

  await expect(transaction).rejects.toThrow('task failed');
  expect(await database.getAllAsync('SELECT value FROM numbers', [])).toEqual([]);
});

it('keeps a write that is issued during a failing transaction', async () => {
  const database = await createNumbersDatabase();

  await Promise.allSettled([
    database.runTransaction((executor) =>
      executor.execAsync('INSERT INTO numbers VALUES (1), (1)'),
    ),
    database.runAsync('INSERT INTO numbers VALUES (?)', [2]),
  ]);

  expect(await database.getAllAsync('SELECT value FROM numbers', [])).toEqual([{ value: 2 }]);
});

it('enables foreign keys', async () => {
  const database = await createEmptyDatabase();

  expect(await database.getFirstAsync('PRAGMA foreign_keys', [])).toEqual({ foreign_keys: 1 });
});

it('opens the connection again after a failed attempt', async () => {
  const openConnection = jest.fn(createEmptyDatabase);
  openConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  const database = createDatabase(openConnection);
  await expect(database.execAsync('SELECT 1')).rejects.toThrow('SQLITE_CANTOPEN');

  expect(await database.getFirstAsync('SELECT 1 AS value', [])).toEqual({ value: 1 });
});
