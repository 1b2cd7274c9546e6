import { BUNDLED_WORKOUTS } from '@features/workouts/domain';
import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildWorkout, getCombinationIdsByRound } from '@tests/factories';
import { FINISH_COMPATIBILITY_CASES } from '@tests/finish-compatibility-cases';
import { addToRound, listSavedRounds, openImportSheet } from '@tests/finish-helpers';
import { advancePastDoubleTap, pressControl } from '@tests/render-app';
import { createServicesWithWorkouts } from '@tests/workout-helpers';

import { findFinish, FINISHES } from '../domain';

const FINISH = findFinish('ali-foreman-1974')!;
const ADAPTATION_ID = FINISH.adaptation.id;
const ONE_TWO_ID = 'boxing-one-two';
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function openSheetWithWorkout() {
  const services = await createServicesWithWorkouts([buildWorkout([[ONE_TWO_ID], [ONE_TWO_ID]])]);
  await openImportSheet(services, FINISH.id);
  return services;
}

it('opens the Paywall for a guest', async () => {
  await openImportSheet(await createTestServices(), FINISH.id);

  expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
});

it('opens the Paywall and writes nothing when Premium lapses in the open sheet', async () => {
  const services = await openSheetWithWorkout();
  act(() => services.billing.state.setState({ isOffline: true }));
  jest.setSystemTime(Date.now() + EIGHT_DAYS_MS);

  await addToRound(1);

  expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
  expect(await listSavedRounds(services)).toEqual([[[ONE_TWO_ID], [ONE_TWO_ID]]]);
});

it.each(FINISH_COMPATIBILITY_CASES)(
  'offers a $workoutDiscipline workout for a $finishDiscipline finish: $isCompatible',
  async ({ finishDiscipline, workoutDiscipline: discipline, isCompatible }) => {
    const services = await createServicesWithWorkouts([
      buildWorkout([[]], { discipline }),
      buildWorkout([[]], { discipline, id: 'test-structured', kind: 'structured' }),
    ]);
    const finish = FINISHES.find((candidate) => candidate.discipline === finishDiscipline)!;

    await openImportSheet(services, finish.id);

    expect(screen.getByText('New workout with this finish')).toBeOnTheScreen();
    expect(screen.queryAllByText('Test Workout')).toHaveLength(isCompatible ? 2 : 0);
  },
);

it('puts the adaptation first in the selected round', async () => {
  const services = await openSheetWithWorkout();

  await addToRound(2);

  expect(screen.getByText('It’s the first callout in round 2.')).toBeOnTheScreen();
  expect(await listSavedRounds(services)).toEqual([[[ONE_TWO_ID], [ADAPTATION_ID, ONE_TWO_ID]]]);
});

it('shows the import on the study once the sheet closes', async () => {
  await openSheetWithWorkout();
  await addToRound(2);

  await pressControl('Close');

  expect(screen.getByRole('button', { name: /Test Workout/ })).toHaveTextContent(/In round 2/);
});

it('reverts the import on Undo', async () => {
  const services = await openSheetWithWorkout();
  await addToRound(2);

  await advancePastDoubleTap();
  await pressControl('Undo');

  expect(screen.getByText('Your workouts are as they were.')).toBeOnTheScreen();
  expect(await listSavedRounds(services)).toEqual([[[ONE_TWO_ID], [ONE_TWO_ID]]]);
});

it('imports into a saved copy of a structured workout', async () => {
  const workout = BUNDLED_WORKOUTS.find(
    ({ kind, discipline }) => kind === 'structured' && discipline === 'boxing',
  )!;
  const services = await createServicesWithWorkouts([]);
  await openImportSheet(services, FINISH.id);

  await pressControl(new RegExp(`^${workout.name},`), 'radio');
  await addToRound(1);

  const [firstRound, ...laterRounds] = getCombinationIdsByRound(workout);
  expect(await listSavedRounds(services)).toEqual([
    [[ADAPTATION_ID, ...firstRound!], ...laterRounds],
  ]);
});

describe('without a compatible saved workout', () => {
  it('explains why none is listed', async () => {
    const services = await createServicesWithWorkouts([
      buildWorkout([[]], { discipline: 'karate' }),
    ]);

    await openImportSheet(services, FINISH.id);

    expect(screen.getByText('None of your workouts fit')).toBeOnTheScreen();
    expect(screen.getByText(/This finish fits Boxing workouts only/)).toBeOnTheScreen();
  });

  it('creates a workout that builds up to the finish', async () => {
    const services = await createServicesWithWorkouts([]);
    await openImportSheet(services, FINISH.id);

    await pressControl('Create workout');

    const [rounds] = await listSavedRounds(services);
    expect(rounds!.map((round) => round.indexOf(ADAPTATION_ID))).toEqual([-1, -1, -1, 0, 0]);
  });

  it('deletes the created workout on Undo', async () => {
    const services = await createServicesWithWorkouts([]);
    await openImportSheet(services, FINISH.id);
    await pressControl('Create workout');

    await advancePastDoubleTap();
    await pressControl('Undo');

    expect(await listSavedRounds(services)).toEqual([]);
  });
});
