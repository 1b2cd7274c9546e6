import type { Discipline, Movement } from '@core/training';

export interface SessionRecord {
  id: string;
  workoutId: string;
  /** The name when the session started. A later rename or deletion does not change it. */
  workoutName: string;
  discipline: Discipline;
  /** Epoch milliseconds. */
  startedAt: number;
  endedAt: number;
  /** Whole seconds on the session clock, which excludes pauses. */
  durationSec: number;
  roundsPlanned: number;
  roundsFinished: number;
  workSecDone: number;
  strikeCounts: Partial<Record<Movement, number>>;
  status: 'completed' | 'abandoned';
  campSessionId: string | null;
}

export interface StoredSessionRecord extends SessionRecord {
  /** The date of `startedAt` in the time zone where it was recorded, so travel cannot move it. */
  localDate: string;
}

export interface CampSessionTotals {
  campSessionId: string;
  completedCount: number;
  roundsFinished: number;
}
