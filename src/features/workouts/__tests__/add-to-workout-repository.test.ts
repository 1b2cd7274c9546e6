import type { Database } from '@core/database';
import { upsertCombinations } from '@features/combinations/combination-repository';
import { createTestDatabase } from '@tests/create-test-database';
import { buildCombination, buildWorkout, getCombinationIdsByRound } from '@tests/factories';
import { FINISH_COMPATIBILITY_CASES } from '@tests/finish-compatibility-cases';
import partition from 'lodash/partition';
import times from 'lodash/times';

import { addDrillWorkout, addToWorkout, undoAddition } from '../add-to-workout-repository';
import { createDrillWorkout, needsEdits, type Workout } from '../domain';
import { findWorkout, listWorkouts, upsertWorkouts } from '../workout-repository';

const ADAPTATION = buildCombination({ id: 'adaptation', finishId: 'test-finish' });
const ORDINARY_COMBINATION = buildCombination({ id: 'ordinary' });
const WRITE_FIELDS = { id: 'new-workout', updatedAt: 500 };
const [COMPATIBLE_CASES, INCOMPATIBLE_CASES] = partition(
  FINISH_COMPATIBILITY_CASES,
  'isCompatible',
);

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await upsertCombinations(database, [
    ADAPTATION,
    ORDINARY_COMBINATION,
    buildCombination({ id: 'a' }),
  ]);
});

async function saveWorkout(combinationIdsByRound: string[][], overrides?: Partial<Workout>) {
  const workout = buildWorkout(combinationIdsByRound, overrides);
  await upsertWorkouts(database, [workout]);
  return workout;
}

function addCombination(roundIndexes: number[], combination = ADAPTATION) {
  return database.runTransaction((executor) =>
    addToWorkout(executor, { combination, workoutId: 'test-workout', roundIndexes }, WRITE_FIELDS),
  );
}

function addNewWorkout() {
  const drillWorkout = createDrillWorkout(ADAPTATION, []);
  return addDrillWorkout(database, { combination: ADAPTATION, drillWorkout }, WRITE_FIELDS);
}

async function readStoredRounds() {
  const workout = await findWorkout(database, 'test-workout');
  return getCombinationIdsByRound(workout!);
}

describe('a saved workout', () => {
  it.each(COMPATIBLE_CASES)(
    'of $workoutDiscipline accepts a $finishDiscipline finish',
    async ({ finishDiscipline, workoutDiscipline }) => {
      await saveWorkout([['a']], { discipline: workoutDiscipline });

      await addCombination([0], { ...ADAPTATION, discipline: finishDiscipline });

      expect(await readStoredRounds()).toEqual([['adaptation', 'a']]);
    },
  );

  it.each(INCOMPATIBLE_CASES)(
    'of $workoutDiscipline rejects a $finishDiscipline finish',
    async ({ finishDiscipline, workoutDiscipline }) => {
      await saveWorkout([['a']], { discipline: workoutDiscipline });

      const addition = addCombination([0], { ...ADAPTATION, discipline: finishDiscipline });

      await expect(addition).rejects.toThrow('incompatible');
      expect(await readStoredRounds()).toEqual([['a']]);
    },
  );

  it('gets an adaptation first in the selected rounds only', async () => {
    await saveWorkout([['a'], ['a'], ['a']]);

    await addCombination([2, 0]);

    expect(await readStoredRounds()).toEqual([['adaptation', 'a'], ['a'], ['adaptation', 'a']]);
  });

  it('gets an ordinary combination last', async () => {
    await saveWorkout([['a']]);

    await addCombination([0], ORDINARY_COMBINATION);

    expect(await readStoredRounds()).toEqual([['a', 'ordinary']]);
  });

  it('no longer needs edits once its empty round has the adaptation', async () => {
    await saveWorkout([['a'], []]);

    await addCombination([1]);

    expect(needsEdits((await findWorkout(database, 'test-workout'))!)).toBe(false);
  });

  it.each([
    { reason: 'already includes the adaptation', rounds: [['a'], ['a', 'adaptation']] },
    { reason: 'has 20 combinations', rounds: [['a'], times(20, () => 'a')] },
    { reason: 'does not exist', rounds: [['a']] },
  ])('is unchanged when one selected round $reason', async ({ rounds }) => {
    await saveWorkout(rounds);

    await expect(addCombination([0, 1])).rejects.toThrow('roundIndex 1 is not available');
    expect(await readStoredRounds()).toEqual(rounds);
  });

  it('is unchanged when the last statement of the write fails', async () => {
    const workout = await saveWorkout([['a']]);

    const addition = addCombination([0], buildCombination({ id: 'deleted' }));

    await expect(addition).rejects.toThrow('FOREIGN KEY');
    expect(await findWorkout(database, workout.id)).toEqual(workout);
  });

  it('rejects an empty round selection', async () => {
    await saveWorkout([['a']]);

    await expect(addCombination([])).rejects.toThrow('roundIndexes is empty');
  });
});

describe('a structured workout', () => {
  it('is copied, and the copy gets the adaptation', async () => {
    await saveWorkout([['a']], { kind: 'structured' });

    await addCombination([0]);

    expect(await listWorkouts(database, 'saved')).toEqual([
      buildWorkout([['adaptation', 'a']], WRITE_FIELDS),
    ]);
  });

  it('is itself unchanged', async () => {
    const workout = await saveWorkout([['a']], { kind: 'structured' });

    await addCombination([0]);

    expect(await findWorkout(database, workout.id)).toEqual(workout);
  });

  it('is copied under another name when a saved workout has its name', async () => {
    await saveWorkout([['a']], { kind: 'structured' });
    await saveWorkout([['a']], { id: 'earlier-copy' });

    const { workout } = await addCombination([0]);

    expect(workout.name).toBe('Test Workout copy');
  });
});

it.each(['starter', 'camp', 'generated'] as const)('rejects a %s workout', async (kind) => {
  await saveWorkout([['a']], { kind });

  await expect(addCombination([0])).rejects.toThrow('not a saved or structured workout');
});

it('saves a drill workout to My Workouts', async () => {
  await addNewWorkout();

  expect(await listWorkouts(database, 'saved')).toMatchObject([
    { ...WRITE_FIELDS, name: ADAPTATION.name },
  ]);
});

describe('undo', () => {
  it('restores a saved workout, with an earlier import and its update time', async () => {
    const workout = await saveWorkout([['a', 'adaptation'], ['a'], []]);

    await undoAddition(database, await addCombination([1, 2]));

    expect(await listWorkouts(database, 'saved')).toEqual([workout]);
  });

  it('deletes the copy of a structured workout', async () => {
    await saveWorkout([['a']], { kind: 'structured' });

    await undoAddition(database, await addCombination([0]));

    expect(await listWorkouts(database, 'saved')).toEqual([]);
  });

  it('deletes a drill workout and no other', async () => {
    const workout = await saveWorkout([['adaptation']]);

    await undoAddition(database, await addNewWorkout());

    expect(await listWorkouts(database, 'saved')).toEqual([workout]);
  });
});
