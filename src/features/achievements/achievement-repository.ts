import type { SqlExecutor } from '@core/database';

export interface AchievementUnlock {
  achievementId: string;
  sessionId: string;
  unlockedAt: number;
}

export function listUnlocks(executor: SqlExecutor): Promise<AchievementUnlock[]> {
  return executor.getAllAsync<AchievementUnlock>(
    `SELECT achievement_id AS achievementId, session_id AS sessionId, unlocked_at AS unlockedAt
     FROM unlocked_achievements`,
    [],
  );
}

/** Keeps the earlier unlock if the achievement already has one. */
export async function insertUnlock(
  executor: SqlExecutor,
  unlock: AchievementUnlock,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO unlocked_achievements (achievement_id, session_id, unlocked_at) VALUES (?, ?, ?)
     ON CONFLICT (achievement_id) DO NOTHING`,
    [unlock.achievementId, unlock.sessionId, unlock.unlockedAt],
  );
}
