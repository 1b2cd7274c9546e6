import type { SqlExecutor } from '@core/database';

import type { SessionCheckpoint } from './domain/session-checkpoint';

export async function saveCheckpoint(
  executor: SqlExecutor,
  { snapshot, progress, savedAt }: SessionCheckpoint,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO session_checkpoints (session_id, snapshot_json, progress_json, saved_at)
     VALUES (?, ?, ?, ?)
     ON CONFLICT (session_id) DO UPDATE SET
       progress_json = excluded.progress_json, saved_at = excluded.saved_at`,
    [snapshot.id, JSON.stringify(snapshot), JSON.stringify(progress), savedAt],
  );
}

/** Returns the checkpoint of every session that has no record yet, newest first. */
export async function listCheckpoints(executor: SqlExecutor): Promise<SessionCheckpoint[]> {
  const rows = await executor.getAllAsync<{ json: string }>(
    `SELECT json_object(
       'snapshot', json(snapshot_json), 'progress', json(progress_json), 'savedAt', saved_at
     ) AS json
     FROM session_checkpoints ORDER BY saved_at DESC`,
    [],
  );
  return rows.map((row) => JSON.parse(row.json) as SessionCheckpoint);
}

export async function deleteCheckpoint(executor: SqlExecutor, sessionId: string): Promise<void> {
  await executor.runAsync('DELETE FROM session_checkpoints WHERE session_id = ?', [sessionId]);
}
