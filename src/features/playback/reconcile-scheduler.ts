import type { Clock } from '@core/clock';
import { addForegroundListener } from '@shared/app-state';
import sortedLastIndex from 'lodash/sortedLastIndex';

import { getClockPositionMs, type PlaybackState } from './domain/playback-state';
import { listDisplayChangeTimesMs, type Timeline } from './domain/timeline';

const START_POLL_INTERVAL_MS = 20;
const SECOND_MS = 1000;

interface ReconcileScheduler {
  /** Replaces the pending call with the next one that `state` needs. */
  schedule: (state: PlaybackState) => void;
  cancel: () => void;
}

/**
 * Calls `reconcile` when the display next changes, and when the app returns to the foreground.
 * No sound depends on these calls.
 */
export function createReconcileScheduler(
  timeline: Timeline,
  clock: Clock,
  reconcile: () => void,
): ReconcileScheduler {
  const changeTimesMs = listDisplayChangeTimesMs(timeline);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let removeForegroundListener: (() => void) | undefined;

  function getDelayMs(state: PlaybackState): number {
    if (state.status === 'starting') return START_POLL_INTERVAL_MS;
    if (state.status !== 'running') return SECOND_MS;
    const nextSecondMs = (Math.floor(state.elapsedMs / SECOND_MS) + 1) * SECOND_MS;
    const nextChangeMs = changeTimesMs[sortedLastIndex(changeTimesMs, state.elapsedMs)] ?? Infinity;
    const positionMs = getClockPositionMs(state, clock.getMonotonicMs());
    return Math.ceil(Math.min(nextSecondMs, nextChangeMs) - positionMs);
  }

  return {
    schedule(state) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(reconcile, getDelayMs(state));
      removeForegroundListener ??= addForegroundListener(reconcile);
    },
    cancel() {
      clearTimeout(timeoutId);
      removeForegroundListener?.();
      removeForegroundListener = undefined;
    },
  };
}
