import { upsertCombinations } from '@features/combinations';
import { FINISH_ADAPTATIONS } from '@features/finishes/domain';
import { insertSessionRecord } from '@features/history';
import { screen } from '@testing-library/react-native';
import { buildCombination, buildSessionRecord, buildWorkout } from '@tests/factories';
import { pressControl, renderRoute } from '@tests/render-app';
import { createServicesWithWorkouts } from '@tests/workout-helpers';

import type { Workout } from '../domain';
import { listWorkouts, upsertWorkouts } from '../workout-repository';

const WORKOUT = buildWorkout([[FINISH_ADAPTATIONS[0]!.id, 'boxing-one-two']]);

async function openMyWorkouts(workouts: Workout[], options?: { isPremium: boolean }) {
  const services = await createServicesWithWorkouts(workouts, options);
  await renderRoute(services, 'MyWorkouts');
  return services;
}

async function selectAction(action: string) {
  await pressControl('Options for Test Workout');
  await pressControl(action);
}

it.each([
  ['Generate', 'Generate'],
  ['Build', 'New workout'],
])('offers %s in the empty state', async (buttonName, expectedHeading) => {
  await openMyWorkouts([{ ...WORKOUT, kind: 'generated' }]);
  expect(screen.getByText('No saved workouts yet')).toBeVisible();

  await pressControl(buttonName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

it('opens a workout in the editor', async () => {
  await openMyWorkouts([WORKOUT]);

  await selectAction('Edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test Workout');
});

it('duplicates a workout with its finish adaptation', async () => {
  const { database } = await openMyWorkouts([WORKOUT]);

  await selectAction('Duplicate');

  expect(screen.getByText('Test Workout copy')).toBeVisible();
  expect(await listWorkouts(database, 'saved')).toMatchObject([
    { roundPlans: WORKOUT.roundPlans },
    WORKOUT,
  ]);
});

it('keeps a workout when its deletion is cancelled', async () => {
  await openMyWorkouts([WORKOUT]);
  await selectAction('Delete');

  await pressControl('Cancel');

  expect(screen.getByText('Test Workout')).toBeVisible();
});

it('keeps the history of a deleted workout', async () => {
  const { database } = await openMyWorkouts([WORKOUT]);
  await insertSessionRecord(database, buildSessionRecord({ workoutId: WORKOUT.id }));
  await selectAction('Delete');

  await pressControl('Delete workout');

  expect(await listWorkouts(database, 'saved')).toEqual([]);
  expect(await database.getAllAsync('SELECT id FROM sessions', [])).toHaveLength(1);
});

it('shows "Needs edits" and disables Start after the only combination of a round is deleted', async () => {
  const services = await createServicesWithWorkouts([]);
  const combination = buildCombination();
  await upsertCombinations(services.database, [combination]);
  await upsertWorkouts(services.database, [buildWorkout([['boxing-one-two'], [combination.id]])]);
  await renderRoute(services, 'CombinationDetail', { combinationId: combination.id });

  await pressControl('Delete combination');
  await pressControl('Delete');

  await pressControl('Train');
  await pressControl(/^My Workouts/);
  await pressControl('Needs edits');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

describe('without Premium', () => {
  it.each(['Generate', 'Build'])('opens the Paywall for %s', async (buttonName) => {
    await openMyWorkouts([], { isPremium: false });

    await pressControl(buttonName);

    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeVisible();
  });

  it.each(['Edit', 'Duplicate'])('opens the Paywall for %s', async (action) => {
    const { database } = await openMyWorkouts([WORKOUT], { isPremium: false });

    await selectAction(action);

    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeVisible();
    expect(await listWorkouts(database, 'saved')).toEqual([WORKOUT]);
  });

  it('shows the rounds of a saved workout', async () => {
    await openMyWorkouts([WORKOUT], { isPremium: false });

    await pressControl('Test Workout');

    expect(screen.getByText('The One-Two')).toBeVisible();
  });

  it('deletes a saved workout', async () => {
    await openMyWorkouts([WORKOUT], { isPremium: false });
    await selectAction('Delete');

    await pressControl('Delete workout');

    expect(screen.getByText('No saved workouts yet')).toBeVisible();
  });
});
