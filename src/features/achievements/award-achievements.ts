import type { SqlExecutor } from '@core/database';
import { listWeeklyTotals } from '@features/history';
import { countStreakWeeks, getLocalDate, type SessionRecord } from '@features/history/domain';
import sumBy from 'lodash/sumBy';

import { insertUnlock } from './achievement-repository';
import { listEarnedAchievements } from './domain';

/** Call after inserting `record`. `campOrder` is 1 to 9 for a camp session, otherwise `null`. */
export async function awardAchievements(
  executor: SqlExecutor,
  record: SessionRecord,
  campOrder: number | null,
): Promise<void> {
  const weeks = await listWeeklyTotals(executor);
  const achievements = listEarnedAchievements({
    discipline: record.discipline,
    campOrder: record.status === 'completed' ? (campOrder ?? 0) : 0,
    roundsFinished: sumBy(weeks, 'roundsFinished'),
    streakWeeks: countStreakWeeks(weeks, getLocalDate(record.startedAt)),
  });
  for (const { id } of achievements) {
    await insertUnlock(executor, {
      achievementId: id,
      sessionId: record.id,
      unlockedAt: record.endedAt,
    });
  }
}
