import { insertSessionRecord } from '@features/history';
import { getSettings, saveSettings } from '@features/settings';
import { upsertWorkouts } from '@features/workouts';
import { BUNDLED_WORKOUTS } from '@features/workouts/domain';
import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildSessionRecord, buildWorkout } from '@tests/factories';
import { pressControl, renderRoute } from '@tests/render-app';

const structuredName = BUNDLED_WORKOUTS.find(
  ({ kind, level }) => kind === 'structured' && level === 'beginner',
)!.name;

it.each(['Generate', 'My Workouts', structuredName])(
  'opens the Paywall when a guest presses %s',
  async (name) => {
    await renderRoute(await createTestServices(), 'Tabs');

    await pressControl(new RegExp(`^${name}`));

    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
  },
);

it('opens a structured workout for a subscriber', async () => {
  await renderRoute(await createTestServices({ isPremium: true }), 'Tabs');

  await pressControl(new RegExp(`^${structuredName}`));

  expect(screen.getByRole('heading', { name: structuredName })).toBeOnTheScreen();
});

it('opens My Workouts without Premium when it is not empty', async () => {
  const services = await createTestServices();
  await upsertWorkouts(services.database, [buildWorkout([['boxing-one-two']])]);
  await renderRoute(services, 'Tabs');

  await pressControl(/^My Workouts/);

  expect(screen.getByText('Test Workout')).toBeOnTheScreen();
});

it('marks the Starter as used', async () => {
  const services = await createTestServices();
  await saveSettings(services.database, { starterUsed: true });

  await renderRoute(services, 'Tabs');

  expect(screen.getByRole('button', { name: /^Starter Workout/ })).toHaveTextContent(/Used/);
});

it('selects the camp of the session that the hero starts', async () => {
  const services = await createTestServices({ isPremium: true });
  await saveSettings(services.database, { starterUsed: true });
  await insertSessionRecord(services.database, buildSessionRecord({ discipline: 'karate' }));
  await renderRoute(services, 'Tabs');

  await pressControl(/^Start /);

  expect((await getSettings(services.database)).campDiscipline).toBe('karate');
});

it('keeps the Starter variant of the discipline filter after a restart', async () => {
  const services = await createTestServices();
  await renderRoute(services, 'Tabs');
  await pressControl('Karate', 'radio');

  screen.unmount();
  await renderRoute(services, 'Tabs');

  expect(screen.getByText('Free · Karate')).toBeOnTheScreen();
});

it('lists only workouts of the selected discipline', async () => {
  await renderRoute(await createTestServices(), 'Tabs');

  await pressControl('Karate', 'radio');

  expect(screen.queryAllByText(/^Karate · /)).not.toHaveLength(0);
  expect(screen.queryAllByText(/^Boxing · /)).toHaveLength(0);
});
