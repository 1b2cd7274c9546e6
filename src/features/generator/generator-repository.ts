import type { SqlExecutor } from '@core/database';

/** Deletes unsaved workouts, except those that History can offer to run again. */
export async function pruneGeneratedWorkouts(executor: SqlExecutor): Promise<void> {
  await executor.runAsync(
    `DELETE FROM workouts WHERE kind = 'generated' AND id NOT IN (SELECT workout_id FROM sessions)`,
    [],
  );
}
