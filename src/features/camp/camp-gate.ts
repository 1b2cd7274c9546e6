import type { SqlExecutor } from '@core/database';
import { listCampSessionTotals } from '@features/history';

import { findCampSession, findLockedSession, getCampProgress } from './domain';

export class CampSessionLockedError extends Error {
  override name = 'CampSessionLockedError';
}

/** Rejects if `workoutId` is a locked camp session. Any other workout passes. */
export async function assertCampSessionUnlocked(
  executor: SqlExecutor,
  workoutId: string,
): Promise<void> {
  const campSession = findCampSession(workoutId);
  if (!campSession) return;

  const totals = await listCampSessionTotals(executor);
  const progress = getCampProgress(campSession.workout.discipline, totals);
  if (findLockedSession(progress, workoutId)) {
    throw new CampSessionLockedError(
      `Camp session "${workoutId}" is locked: session ${campSession.order - 1} is not completed`,
    );
  }
}
