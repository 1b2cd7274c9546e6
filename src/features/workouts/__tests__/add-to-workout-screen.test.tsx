import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildWorkout } from '@tests/factories';
import { addToRound, listSavedRounds } from '@tests/finish-helpers';
import { advancePastDoubleTap, pressControl, renderRoute } from '@tests/render-app';
import { createServicesWithWorkouts } from '@tests/workout-helpers';
import times from 'lodash/times';

import type { Workout } from '../domain';

const ADDED_ID = 'boxing-one-two-three';
const EXISTING_ID = 'boxing-one-two';

async function openSheet(combinationIdsByRound: string[][], overrides?: Partial<Workout>) {
  const services = await createServicesWithWorkouts([
    buildWorkout(combinationIdsByRound, overrides),
  ]);
  await renderRoute(services, 'AddToWorkout', { combinationId: ADDED_ID });
  return services;
}

it('adds a library combination at the end of the selected round', async () => {
  const services = await openSheet([[EXISTING_ID], [EXISTING_ID]]);

  await addToRound(1);

  expect(await listSavedRounds(services)).toEqual([[[EXISTING_ID, ADDED_ID], [EXISTING_ID]]]);
});

it('cannot submit until a round is selected', async () => {
  await openSheet([[EXISTING_ID]]);

  expect(screen.getByRole('button', { name: 'Pick a round' })).toBeDisabled();
});

it('disables a round that already includes the combination, with a note', async () => {
  await openSheet([[EXISTING_ID], [ADDED_ID]]);

  expect(screen.getByRole('checkbox', { name: 'Round 2, already added' })).toBeDisabled();
  expect(screen.getByText('Already in round 2.')).toBeOnTheScreen();
});

it('disables a full round, and names the limit', async () => {
  await openSheet([times(20, () => EXISTING_ID)]);

  expect(screen.getByRole('checkbox', { name: 'Round 1, full' })).toBeDisabled();
  expect(
    screen.getByText('Round 1 is full. A round holds up to 20 combinations.'),
  ).toBeOnTheScreen();
});

it('selects every round that can take the combination', async () => {
  const services = await openSheet([[], [ADDED_ID], []]);

  await pressControl('Select all');
  await pressControl('Add to 2 rounds');

  expect(await listSavedRounds(services)).toEqual([[[ADDED_ID], [ADDED_ID], [ADDED_ID]]]);
});

it('clears the selected rounds when another workout is selected', async () => {
  await openSheet([[EXISTING_ID]]);
  await pressControl('Round 1', 'checkbox');

  await pressControl(/^New workout with this combination/, 'radio');
  await pressControl(/^Test Workout/, 'radio');

  expect(screen.getByRole('checkbox', { name: 'Round 1' })).not.toBeChecked();
});

it('warns only about a selected round that has no time for every combination', async () => {
  await openSheet([[EXISTING_ID], times(9, () => EXISTING_ID)], { workSec: 30, pace: 'slow' });

  await pressControl('Round 1', 'checkbox');
  expect(screen.queryByText(/time for/)).toBeNull();

  await pressControl('Round 2', 'checkbox');
  expect(screen.getByText(/^Round 2 has time for 4 of its 10 combinations/)).toBeOnTheScreen();
});

it('keeps the selection for a retry when the write fails', async () => {
  const services = await openSheet([[]]);
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await addToRound(1);
  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();

  await advancePastDoubleTap();
  await pressControl('Add to 1 round');
  expect(await listSavedRounds(services)).toEqual([[[ADDED_ID]]]);
});

it('ignores the second tap of a double tap, which lands on Undo', async () => {
  const services = await openSheet([[]]);

  await addToRound(1);
  await pressControl('Undo');

  expect(await listSavedRounds(services)).toEqual([[[ADDED_ID]]]);
});

it('keeps Undo available when it fails', async () => {
  const services = await openSheet([[]]);
  await addToRound(1);
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await advancePastDoubleTap();
  await pressControl('Undo');
  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();

  await advancePastDoubleTap();
  await pressControl('Undo');
  expect(await listSavedRounds(services)).toEqual([[[]]]);
});

it('writes nothing for a guest, and returns from the Paywall to the sheet', async () => {
  const services = await createTestServices();
  await renderRoute(services, 'AddToWorkout', { combinationId: ADDED_ID });

  await pressControl('Create workout');
  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Create workout' })).toBeEnabled();
  expect(await listSavedRounds(services)).toEqual([]);
});

it('shows the not-found state for a deleted combination', async () => {
  await renderRoute(await createServicesWithWorkouts([]), 'AddToWorkout', {
    combinationId: 'deleted',
  });

  expect(screen.getByText('This combination has been deleted.')).toBeOnTheScreen();
});
