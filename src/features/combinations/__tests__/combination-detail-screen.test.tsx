import { FINISH_ADAPTATIONS } from '@features/finishes/domain';
import { upsertWorkouts } from '@features/workouts/workout-repository';
import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildCombination, buildWorkout } from '@tests/factories';
import { pressControl, renderRoute } from '@tests/render-app';

import { listCombinations, upsertCombinations } from '../combination-repository';

const userCombination = buildCombination();
const bundledCombination = buildCombination({ source: 'bundled' });

async function renderDetail(combination = userCombination, { isPremium = false } = {}) {
  const services = await createTestServices({ isPremium });
  await upsertCombinations(services.database, [combination]);
  await renderRoute(services, 'CombinationDetail', { combinationId: combination.id });
  return services;
}

it('shows the technique note of each strike', async () => {
  await renderDetail();

  expect(screen.getByText('Snap your left hand straight out from the guard.')).toBeOnTheScreen();
  expect(
    screen.getByText('Turn your right hip and heel, and send the hand straight.'),
  ).toBeOnTheScreen();
});

it('shows Japanese names in karate', async () => {
  await renderDetail(buildCombination({ discipline: 'karate', strikes: ['jab', 'reverse_punch'] }));

  expect(screen.getByText(/Gyaku-zuki/)).toBeOnTheScreen();
});

it('links an adaptation to its study', async () => {
  await renderDetail(FINISH_ADAPTATIONS[0]);

  await pressControl('Open the finish study', 'link');

  expect(screen.getByRole('button', { name: 'Import to workout' })).toBeOnTheScreen();
});

it('opens the Add to workout sheet with Premium', async () => {
  await renderDetail(userCombination, { isPremium: true });

  await pressControl('Add to workout');

  expect(screen.getByRole('heading', { name: 'Add to workout' })).toBeOnTheScreen();
});

it('offers neither edit nor delete for a bundled combination', async () => {
  await renderDetail(bundledCombination, { isPremium: true });

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});

it('shows the not-found state for a deleted combination', async () => {
  await renderRoute(await createTestServices(), 'CombinationDetail', { combinationId: 'deleted' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

it.each([
  ['Add to workout', bundledCombination],
  ['Make a copy', bundledCombination],
  ['Edit', userCombination],
])('opens the Paywall when a guest presses %s', async (buttonName, combination) => {
  await renderDetail(combination);

  await pressControl(buttonName);

  expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
});

describe('deletion', () => {
  it('states how many workouts use the combination', async () => {
    const { database } = await renderDetail();
    await upsertWorkouts(database, [
      buildWorkout([[userCombination.id]], { id: 'first' }),
      buildWorkout([[userCombination.id]], { id: 'second' }),
    ]);

    await pressControl('Delete combination');

    expect(screen.getByText(/is used in 2 workouts/)).toBeOnTheScreen();
  });

  it('needs no Premium', async () => {
    const { database } = await renderDetail();

    await pressControl('Delete combination');
    await pressControl('Delete');

    expect(await listCombinations(database)).not.toContainEqual(userCombination);
  });

  it('keeps the combination when cancelled', async () => {
    const { database } = await renderDetail();

    await pressControl('Delete combination');
    await pressControl('Cancel');

    expect(await listCombinations(database)).toContainEqual(userCombination);
  });

  it('shows a failed write', async () => {
    const { database } = await renderDetail();
    jest.spyOn(database, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressControl('Delete combination');
    await pressControl('Delete');

    expect(screen.getByText('That wasn’t deleted')).toBeOnTheScreen();
  });
});
