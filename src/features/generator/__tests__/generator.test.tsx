import { upsertCombinations } from '@features/combinations';
import { insertSessionRecord } from '@features/history';
import { findWorkout, listWorkouts } from '@features/workouts';
import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildCombination, buildSessionRecord, buildWorkout } from '@tests/factories';
import { enterText, pressControl, renderRoute } from '@tests/render-app';
import { createServicesWithWorkouts, submitTiming } from '@tests/workout-helpers';
import isEqual from 'lodash/isEqual';

async function openGenerator() {
  const services = await createTestServices({ isPremium: true });
  await renderRoute(services, 'Generator');
  return services;
}

async function openPreview() {
  const { database } = await openGenerator();
  await pressControl('Generate');
  const [workout] = await listWorkouts(database, 'generated');
  return { database, workout: workout! };
}

async function createServicesWithEmptyLibrary() {
  const services = await createTestServices({ isPremium: true });
  await services.database.execAsync('DELETE FROM combinations');
  return services;
}

it.each([
  ['60', '8:10'],
  ['30', '7:10'],
])('previews 3 rounds of 120 s with %s s of rest as %s', async (restSec, expectedTotal) => {
  await openGenerator();
  await submitTiming('Rounds', '3');
  await submitTiming('Work', '120');
  await submitTiming('Rest', restSec);

  await pressControl('Generate');

  expect(screen.getAllByRole('heading', { name: /^Round \d+$/ })).toHaveLength(3);
  expect(screen.getByLabelText(`Total: ${expectedTotal}`)).toBeVisible();
});

it('restores its last values after a restart', async () => {
  const options = ['Karate', 'Advanced', 'Footwork', 'Fast'];
  const services = await openGenerator();
  for (const option of options) await pressControl(option, 'radio');
  await submitTiming('Rounds', '5');
  await submitTiming('Tempo', '1,5');

  screen.unmount();
  await renderRoute(services, 'Generator');

  for (const name of options) expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(screen.getByLabelText('Rounds: 5')).toBeVisible();
  expect(screen.getByLabelText('Tempo: 1.5×')).toBeVisible();
});

it('draws the athlete’s own combinations', async () => {
  const services = await createServicesWithEmptyLibrary();
  await upsertCombinations(services.database, [buildCombination()]);
  await renderRoute(services, 'Generator');

  await pressControl('Generate');

  expect(screen.getAllByText('Test Combination')).toHaveLength(3);
});

it('explains that no combination matches', async () => {
  await renderRoute(await createServicesWithEmptyLibrary(), 'Generator');

  expect(screen.getByText('Not enough combinations for this filter')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

describe('preview', () => {
  it.each([
    ['Redraw round 2', [false, true, false]],
    ['Redraw all', [true, true, true]],
  ])('changes the matching rounds on "%s"', async (buttonName, expectedChanges) => {
    const { database, workout } = await openPreview();

    await pressControl(buttonName);

    const [redrawn] = await listWorkouts(database, 'generated');
    const changes = redrawn!.roundPlans.map(
      (roundPlan, index) => !isEqual(roundPlan, workout.roundPlans[index]),
    );
    expect(changes).toEqual(expectedChanges);
  });

  it('keeps one unsaved workout across redraws', async () => {
    const { database } = await openPreview();

    await pressControl('Redraw all');

    expect(await listWorkouts(database, 'generated')).toHaveLength(1);
  });

  it('leaves a workout that was run unchanged by a redraw', async () => {
    const { database, workout } = await openPreview();
    await insertSessionRecord(database, buildSessionRecord({ workoutId: workout.id }));

    await pressControl('Redraw all');

    expect(await findWorkout(database, workout.id)).toEqual(workout);
  });

  it('opens Pre-session on Start', async () => {
    await openPreview();

    await pressControl('Start');

    expect(screen.getByText('Throw each strike as it’s called')).toBeVisible();
  });

  it('saves the previewed rounds under the entered name', async () => {
    const { database, workout } = await openPreview();
    await pressControl('Save');
    await enterText('Name', ' Пятница 100% ');

    await pressControl('Save workout');

    expect(screen.getByText('Saved')).toBeVisible();
    expect(await listWorkouts(database, 'saved')).toMatchObject([
      { name: 'Пятница 100%', roundPlans: workout.roundPlans },
    ]);
  });

  it('refuses to save a blank name', async () => {
    await openPreview();
    await pressControl('Save');
    await enterText('Name', '  ');

    await pressControl('Save workout');

    expect(screen.getByRole('alert')).toHaveTextContent('A name needs 1–40 characters');
  });
});

describe('without Premium', () => {
  it('opens the Paywall from the Generator', async () => {
    await renderRoute(await createTestServices(), 'Generator');

    await pressControl('Generate');

    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeVisible();
  });

  it.each(['Save', 'Start', 'Redraw all', 'Redraw round 1'])(
    'opens the Paywall from "%s" in the preview',
    async (buttonName) => {
      const workout = buildWorkout([['boxing-one-two']], { kind: 'generated' });
      const services = await createServicesWithWorkouts([workout], { isPremium: false });
      await renderRoute(services, 'GeneratorPreview', { workoutId: workout.id });

      await pressControl(buttonName);

      expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeVisible();
    },
  );
});
