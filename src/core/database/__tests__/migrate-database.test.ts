import { createEmptyDatabase } from '@tests/create-test-database';

import type { Database } from '../database';
import { migrateDatabase, NewerSchemaError } from '../migrate-database';

const FIRST_MIGRATION = 'CREATE TABLE first (value INTEGER)';
const SECOND_MIGRATION = 'CREATE TABLE second (value INTEGER)';

async function listTableNames(database: Database) {
  const rows = await database.getAllAsync<{ name: string }>('SELECT name FROM sqlite_schema', []);
  return rows.map((row) => row.name);
}

it('applies only the pending migrations', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await listTableNames(database)).toEqual(['first', 'second']);
});

it('leaves the schema unchanged when a migration fails', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  const migration = migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION, 'INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await listTableNames(database)).toEqual(['first']);
});

it('rejects a database from a newer app version', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateDatabase(database, [FIRST_MIGRATION])).rejects.toThrow(NewerSchemaError);
});
