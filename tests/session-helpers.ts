import { screen } from '@testing-library/react-native';

import type { TestServices } from './create-test-services';
import { getFakePlayer } from './expo-audio-fake';
import { advancePastDoubleTap, flushUpdates, pressControl } from './render-app';
import { stallJs } from './stall-js';

/** Presses Start, Pause or Resume. */
export async function pressSessionControl(name: string) {
  await pressControl(name);
  await advancePastDoubleTap();
}

/** Starts the workout that Pre-session shows. */
export function startSession() {
  return pressSessionControl('Start');
}

/** Plays the track up to `positionSec` without running the timers on the way. */
export async function seekSession(positionSec: number) {
  const player = getFakePlayer();
  stallJs((positionSec - player.currentTime) * 1000);
  player.emitStatus();
  await flushUpdates();
}

/** Plays to the end of the track, which opens the Summary. */
export async function completeSession() {
  await seekSession(getFakePlayer().durationMs / 1000);
  await flushUpdates();
}

/** Ends the session early, which opens the Summary. */
export async function abandonSession() {
  await pressControl('End');
  await pressControl('End workout');
}

/** Unmounts the app with no chance to save, as when the OS kills the process. */
export function killApp({ database }: TestServices) {
  const runAsync = jest.spyOn(database, 'runAsync').mockResolvedValue({ changes: 0 });
  screen.unmount();
  runAsync.mockRestore();
}
