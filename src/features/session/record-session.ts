import type { Database } from '@core/database';
import { QUERY_KEYS } from '@core/query';
import { awardAchievements } from '@features/achievements';
import { findCampSession } from '@features/camp/domain';
import { insertSessionRecord } from '@features/history';
import { saveSettings } from '@features/settings';
import type { QueryClient } from '@tanstack/react-query';

import { deleteCheckpoint } from './checkpoint-repository';
import { createSessionRecord, type SessionCheckpoint } from './domain/session-checkpoint';

/**
 * Ends a session at `checkpoint` in one idempotent transaction. It awaits no JS timer, because it
 * can run while Android has stopped them.
 */
export async function recordSession(
  database: Database,
  queryClient: QueryClient,
  checkpoint: SessionCheckpoint,
): Promise<void> {
  const record = createSessionRecord(checkpoint);
  const isStarter = checkpoint.snapshot.workout.kind === 'starter';

  await database.runTransaction(async (executor) => {
    await deleteCheckpoint(executor, record.id);
    if (!(await insertSessionRecord(executor, record))) return;
    if (isStarter && record.status === 'completed') {
      await saveSettings(executor, { starterUsed: true });
    }
    await awardAchievements(executor, record, findCampSession(record.workoutId)?.order ?? null);
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.history }),
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.settings }),
  ]);
}
