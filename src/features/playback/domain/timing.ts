import type { Pace } from '@core/training';
import { DEFAULT_SETTINGS } from '@features/settings/domain';

/** The spoken countdown at the end of Get ready and Rest. */
export const COUNTDOWN_MS = 3000;

const BASE_INTERVAL_MS: Record<Pace, number> = { slow: 6000, medium: 4000, fast: 2500 };

/** Returns the interval between the end of one callout and the start of the next. */
export function getCalloutIntervalMs(pace: Pace, tempo: number): number {
  return BASE_INTERVAL_MS[pace] / tempo;
}

export function getTotalDurationSec(
  { rounds, workSec, restSec }: { rounds: number; workSec: number; restSec: number },
  getReadySec = DEFAULT_SETTINGS.getReadySec,
): number {
  return getReadySec + rounds * workSec + (rounds - 1) * restSec;
}
