import { upsertCombinations } from '@features/combinations/combination-repository';
import { createTestDatabase } from '@tests/create-test-database';
import { buildCombination, buildWorkout } from '@tests/factories';

import { deleteSavedWorkout, findWorkout, upsertWorkouts } from '../workout-repository';

it('reads back every field of a saved workout', async () => {
  const database = await createTestDatabase();
  await upsertCombinations(database, [
    buildCombination({ id: 'a' }),
    buildCombination({ id: 'b' }),
  ]);
  const workout = buildWorkout([['b', 'a', 'b'], [], ['a']], {
    name: `100% "Ali's" 🥊 ムエタイ`,
    tempo: 1.5,
  });

  await upsertWorkouts(database, [workout]);

  expect(await findWorkout(database, workout.id)).toEqual(workout);
});

it('does not delete a bundled workout', async () => {
  const database = await createTestDatabase();
  const workout = buildWorkout([[]], { kind: 'structured' });
  await upsertWorkouts(database, [workout]);

  await deleteSavedWorkout(database, workout.id);

  expect(await findWorkout(database, workout.id)).toEqual(workout);
});
