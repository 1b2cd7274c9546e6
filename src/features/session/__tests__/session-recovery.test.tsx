import { listSessionRecords } from '@features/history/history-repository';
import { screen } from '@testing-library/react-native';
import type { TestServices } from '@tests/create-test-services';
import { getFakePlayer } from '@tests/expo-audio-fake';
import { advanceTime, pressControl, renderApp, renderRoute } from '@tests/render-app';
import {
  abandonSession,
  completeSession,
  killApp,
  pressSessionControl,
  seekSession,
  startSession,
} from '@tests/session-helpers';

import { createSessionServices } from './session-fixtures';

const TRACK_FILE = { directory: 'cache', name: 'track.wav' } as const;

/** Kills the process 22 s into round 2 of 3, 2 s after a checkpoint. */
async function killInSecondRound() {
  const services = await createSessionServices();
  await renderRoute(services, 'PreSession', { workoutId: 'test-workout' });
  await startSession();
  await seekSession(120);
  await advanceTime(2000);
  const trackBytes = await services.fileStore.readFile(TRACK_FILE);
  killApp(services);
  return { services, trackBytes };
}

async function relaunchApp(services: TestServices) {
  await renderApp(services);
  await pressControl('I understand');
}

it('offers to resume from the last checkpoint', async () => {
  const { services } = await killInSecondRound();

  await relaunchApp(services);
  expect(screen.getByText('Roundcall closed mid-workout')).toBeOnTheScreen();
  await pressSessionControl('Resume');

  expect(screen.getByText('Round 2/3')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:40');
  expect(getFakePlayer().isAudible).toBe(true);
});

it('renders the same track again', async () => {
  const { services, trackBytes } = await killInSecondRound();

  await relaunchApp(services);
  await pressSessionControl('Resume');

  expect(Buffer.compare(await services.fileStore.readFile(TRACK_FILE), trackBytes)).toBe(0);
});

it('records 1/3, abandoned, when the athlete ends there', async () => {
  const { services } = await killInSecondRound();
  await relaunchApp(services);

  await abandonSession();

  expect(await listSessionRecords(services.database)).toMatchObject([
    { roundsFinished: 1, roundsPlanned: 3, status: 'abandoned' },
  ]);
});

it('records the session as abandoned, without asking, after 60 minutes', async () => {
  const { services } = await killInSecondRound();
  services.clock.shiftDate(60 * 60_000);

  await relaunchApp(services);

  expect(screen.queryByRole('timer')).toBeNull();
  expect(await listSessionRecords(services.database)).toMatchObject([{ status: 'abandoned' }]);
});

it('completes although Premium lapsed and the workout was deleted', async () => {
  const { services } = await killInSecondRound();
  services.billing.expirePremium();
  await services.database.runAsync('DELETE FROM workouts WHERE id = ?', ['test-workout']);
  await relaunchApp(services);

  await pressSessionControl('Resume');
  await completeSession();

  expect(await listSessionRecords(services.database)).toMatchObject([
    { workoutName: 'Test Workout', status: 'completed' },
  ]);
});

it('deletes the track file that a killed process left', async () => {
  const services = await createSessionServices();
  services.fileStore.createFile(TRACK_FILE).close();

  await relaunchApp(services);

  await expect(services.fileStore.readFile(TRACK_FILE)).rejects.toThrow('does not exist');
});
