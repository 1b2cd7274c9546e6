import { insertSessionRecord } from '@features/history/history-repository';
import { findWorkout, upsertWorkouts } from '@features/workouts/workout-repository';
import { createTestDatabase } from '@tests/create-test-database';
import { buildSessionRecord, buildWorkout } from '@tests/factories';

import { pruneGeneratedWorkouts } from '../generator-repository';

async function createPrunedDatabase() {
  const database = await createTestDatabase();
  await upsertWorkouts(database, [
    buildWorkout([[]], { id: 'unused', kind: 'generated' }),
    buildWorkout([[]], { id: 'recorded', kind: 'generated' }),
    buildWorkout([[]], { id: 'saved' }),
  ]);
  await insertSessionRecord(database, buildSessionRecord({ workoutId: 'recorded' }));
  await pruneGeneratedWorkouts(database);
  return database;
}

it('deletes a generated workout that was never run', async () => {
  expect(await findWorkout(await createPrunedDatabase(), 'unused')).toBeNull();
});

it('keeps a generated workout that a session record refers to', async () => {
  expect(await findWorkout(await createPrunedDatabase(), 'recorded')).not.toBeNull();
});

it('keeps a saved workout', async () => {
  expect(await findWorkout(await createPrunedDatabase(), 'saved')).not.toBeNull();
});
