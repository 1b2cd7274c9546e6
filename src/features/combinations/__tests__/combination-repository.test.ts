import type { Database } from '@core/database';
import type { Workout } from '@features/workouts/domain';
import { findWorkout, upsertWorkouts } from '@features/workouts/workout-repository';
import { createTestDatabase } from '@tests/create-test-database';
import { buildCombination, buildWorkout, getCombinationIdsByRound } from '@tests/factories';

import {
  deleteCombination,
  listCombinations,
  listCombinationUsages,
  saveCombination,
  upsertCombinations,
} from '../combination-repository';

const userCombination = buildCombination({ id: 'user', discipline: 'kickboxing' });
const bundledCombination = buildCombination({ id: 'bundled', source: 'bundled', createdAt: 0 });

async function createPopulatedDatabase(workouts: Workout[] = []) {
  const database = await createTestDatabase();
  await upsertCombinations(database, [userCombination, bundledCombination]);
  await upsertWorkouts(database, workouts);
  return database;
}

async function readStoredRounds(database: Database) {
  const workout = await findWorkout(database, 'test-workout');
  return getCombinationIdsByRound(workout!);
}

describe('saveCombination', () => {
  it.each([
    `Ali's "Big" One`,
    '100% _power_',
    '🥊🔥',
    'หมัดหนัก',
    '必殺の連打',
    'لكمة',
    '007',
    'null',
  ])('stores the name %j unchanged', async (name) => {
    const database = await createTestDatabase();

    await saveCombination(database, buildCombination({ name }));

    expect(await listCombinations(database)).toEqual([buildCombination({ name })]);
  });

  it('keeps the creation time of an edited combination', async () => {
    const database = await createPopulatedDatabase();

    await saveCombination(database, { ...userCombination, name: 'Renamed', createdAt: 99 });

    expect(await listCombinations(database)).toContainEqual({
      ...userCombination,
      name: 'Renamed',
    });
  });

  it.each([
    ['removes it from', 'kickboxing', []],
    ['keeps it in', 'muay_thai', ['user']],
  ] as const)(
    '%s a %s workout after a change to Muay Thai',
    async (_outcome, discipline, expectedIds) => {
      const database = await createPopulatedDatabase([buildWorkout([['user']], { discipline })]);

      await saveCombination(database, { ...userCombination, discipline: 'muay_thai' });

      expect(await readStoredRounds(database)).toEqual([expectedIds]);
    },
  );
});

describe('deleteCombination', () => {
  it('removes the combination from every round', async () => {
    const database = await createPopulatedDatabase([buildWorkout([['user', 'bundled'], ['user']])]);

    await deleteCombination(database, 'user');

    expect(await readStoredRounds(database)).toEqual([['bundled'], []]);
  });

  it('leaves a bundled combination in place', async () => {
    const database = await createPopulatedDatabase();

    await deleteCombination(database, 'bundled');

    expect(await listCombinations(database)).toContainEqual(bundledCombination);
  });
});

describe('listCombinationUsages', () => {
  it('counts a workout once, however many rounds use the combination', async () => {
    const database = await createPopulatedDatabase([
      buildWorkout([
        ['user', 'bundled'],
        ['bundled', 'user'],
      ]),
    ]);

    expect(await listCombinationUsages(database, 'user')).toEqual([
      { workoutName: 'Test Workout', workoutDiscipline: 'boxing', isAloneInRound: false },
    ]);
  });

  it('flags a workout with a round that holds nothing else', async () => {
    const database = await createPopulatedDatabase([buildWorkout([['user', 'bundled'], ['user']])]);

    expect(await listCombinationUsages(database, 'user')).toMatchObject([{ isAloneInRound: true }]);
  });

  it('ignores an unsaved generated workout', async () => {
    const database = await createPopulatedDatabase([
      buildWorkout([['user']], { kind: 'generated' }),
    ]);

    expect(await listCombinationUsages(database, 'user')).toEqual([]);
  });
});
