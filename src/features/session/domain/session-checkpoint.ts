import { findCampSession } from '@features/camp/domain';
import type { SessionRecord } from '@features/history/domain';

import type { SessionProgress } from './session-progress';
import type { SessionSnapshot } from './session-snapshot';

const MAX_RESUMABLE_AGE_MS = 60 * 60_000;

/** Enough to resume a session, or to record it without loading its voice. */
export interface SessionCheckpoint {
  snapshot: SessionSnapshot;
  progress: SessionProgress;
  /** Epoch milliseconds. */
  savedAt: number;
}

function isCompleted({ snapshot, progress }: SessionCheckpoint): boolean {
  return progress.roundsFinished === snapshot.workout.rounds;
}

export function isResumable(checkpoint: SessionCheckpoint, nowEpochMs: number): boolean {
  return !isCompleted(checkpoint) && nowEpochMs - checkpoint.savedAt <= MAX_RESUMABLE_AGE_MS;
}

/** Returns the record of a session that ends at `checkpoint`. */
export function createSessionRecord(checkpoint: SessionCheckpoint): SessionRecord {
  const { id, startedAt, workout } = checkpoint.snapshot;
  const { elapsedMs, skippedMs, ...totals } = checkpoint.progress;

  return {
    id,
    workoutId: workout.id,
    workoutName: workout.name,
    discipline: workout.discipline,
    startedAt,
    endedAt: checkpoint.savedAt,
    durationSec: Math.floor((elapsedMs - skippedMs) / 1000),
    roundsPlanned: workout.rounds,
    ...totals,
    status: isCompleted(checkpoint) ? 'completed' : 'abandoned',
    campSessionId: findCampSession(workout.id)?.id ?? null,
  };
}
