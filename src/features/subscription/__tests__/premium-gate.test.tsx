import { screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { pressControl, renderRoute } from '@tests/render-app';
import { completeSession, startSession } from '@tests/session-helpers';
import { millisecondsInDay } from 'date-fns/constants';

import { readPremiumStatus } from '../premium-gate';
import { applyExternalChange, queryHeading, renderMeTab } from './subscription-helpers';

/** Returns the services of a phone on which a subscriber has opened the app once. */
async function createCachedServices() {
  const services = await createTestServices({ isPremium: true });
  await renderMeTab(services);
  screen.unmount();
  return services;
}

function openPremiumWorkout(services: TestServices) {
  return renderRoute(services, 'PreSession', { workoutId: 'structured-boxing-straight-talk' });
}

async function openPremiumWorkoutOffline(elapsedDays: number) {
  const services = await createCachedServices();
  services.billing.state.setState({ isOffline: true });
  // One minute short, so that the test's own duration does not carry day 7 past the limit.
  services.clock.shiftDate(elapsedDays * millisecondsInDay - 60_000);
  await openPremiumWorkout(services);
  return services;
}

it.each([3, 7])('starts a Premium workout offline on day %i', async (elapsedDays) => {
  await openPremiumWorkoutOffline(elapsedDays);

  await startSession();

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it.each([
  ['on day 8', 8],
  ['with the clock set back two days', -2],
])('prompts an offline subscriber to go online %s', async (_description, elapsedDays) => {
  await openPremiumWorkoutOffline(elapsedDays);

  await startSession();

  expect(screen.getByText('Go online to confirm Premium')).toBeOnTheScreen();
});

it('sends no crash report for a store check that fails offline', async () => {
  const { crashReporter } = await openPremiumWorkoutOffline(1);

  expect(crashReporter.recordError).not.toHaveBeenCalled();
});

it('unlocks again once the store is reachable', async () => {
  const { billing } = await openPremiumWorkoutOffline(8);
  await startSession();
  billing.state.setState({ isOffline: false });

  await pressControl('Try again');

  expect(queryHeading('You have Premium')).toBeOnTheScreen();
});

it('shows a cached subscriber no lock while the store check is pending', async () => {
  const services = await createCachedServices();
  services.billing.state.setState({ latencyMs: 60_000 });

  await renderRoute(services, 'Tabs', { screen: 'Train' });

  expect(screen.getByRole('button', { name: /^Generate/ })).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Premium')).toEqual([]);
});

it('shows the locks when Premium ends', async () => {
  const services = await createTestServices({ isPremium: true });
  await renderRoute(services, 'Tabs', { screen: 'Train' });

  await applyExternalChange(services.billing.expirePremium);

  expect(screen.queryAllByLabelText('Premium')).not.toEqual([]);
});

it('refuses a start if the cache expired while the screen was open', async () => {
  const services = await createTestServices({ isPremium: true });
  await openPremiumWorkout(services);
  services.billing.state.setState({ latencyMs: 60_000 });
  services.clock.shiftDate(8 * millisecondsInDay);

  await startSession();

  expect(queryHeading('Roundcall Premium')).toBeOnTheScreen();
});

it('completes a session during which Premium lapses', async () => {
  const services = await createTestServices({ isPremium: true });
  await openPremiumWorkout(services);
  await startSession();

  await applyExternalChange(services.billing.expirePremium);
  await completeSession();

  expect(await readPremiumStatus(services)).toEqual({ kind: 'inactive' });
  expect(queryHeading('Workout complete')).toBeOnTheScreen();
});
