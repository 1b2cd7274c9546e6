import { type Database, migrateDatabase } from '@core/database';
import { MIGRATIONS } from '@core/database/migrations';
import { listCombinations, upsertCombinations } from '@features/combinations';
import { insertSessionRecord, listSessionRecords } from '@features/history/history-repository';
import { getSettings, saveSettings } from '@features/settings';
import { findWorkout, listWorkouts, upsertWorkouts } from '@features/workouts';
import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildCombination, buildSessionRecord, buildWorkout } from '@tests/factories';
import { pressControl, renderApp } from '@tests/render-app';

import { installBundledContent } from '../install-bundled-content';

/** Renames one combination, rewrites the Starter and omits all other bundled content. */
const UPDATED_CONTENT = {
  combinations: [buildCombination({ id: 'boxing-one-two', name: 'Renamed', source: 'bundled' })],
  workouts: [
    buildWorkout([['boxing-one-two']], { id: 'starter', kind: 'starter', name: 'New Starter' }),
  ],
};

async function createUsedDatabase() {
  const { database } = await createTestServices();
  await upsertCombinations(database, [buildCombination({ id: 'own' })]);
  await upsertWorkouts(database, [
    buildWorkout([['boxing-one-two', 'own'], ['boxing-one-two-three']]),
  ]);
  await insertSessionRecord(database, buildSessionRecord());
  await saveSettings(database, { stance: 'southpaw' });
  return database;
}

async function readUserData(database: Database) {
  return {
    combinations: (await listCombinations(database)).filter(({ source }) => source === 'user'),
    workouts: await listWorkouts(database, 'saved'),
    records: await listSessionRecords(database),
    settings: await getSettings(database),
  };
}

it('keeps all user data when the schema and the bundled content change', async () => {
  const database = await createUsedDatabase();
  const expected = await readUserData(database);

  await migrateDatabase(database, [...MIGRATIONS, 'ALTER TABLE workouts ADD COLUMN note TEXT']);
  await installBundledContent(database, UPDATED_CONTENT);

  expect(await readUserData(database)).toEqual(expected);
});

it('applies changed bundled content', async () => {
  const database = await createUsedDatabase();

  await installBundledContent(database, UPDATED_CONTENT);

  expect(await findWorkout(database, 'starter')).toEqual(UPDATED_CONTENT.workouts[0]);
});

it('writes nothing when the bundled content is unchanged', async () => {
  const database = await createUsedDatabase();
  await database.execAsync('PRAGMA query_only = ON');

  await expect(installBundledContent(database)).resolves.toBeUndefined();
});

it('asks for an app update when the database is from a newer version', async () => {
  const services = await createTestServices();
  await services.database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Update Roundcall' })).toBeOnTheScreen();
});

it('starts on a retry after a failed migration', async () => {
  const services = await createTestServices();
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));
  await renderApp(services);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
