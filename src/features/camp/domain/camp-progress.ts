import type { Discipline } from '@core/training';
import type { CampSessionTotals } from '@features/history/domain';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';

import { type CampSession, listCampSessions } from './camp-sessions';

type CampSessionStatus = 'locked' | 'available' | 'completed';

export interface CampSessionProgress extends CampSession {
  status: CampSessionStatus;
  /** Summed over every run of the session, including abandoned and repeated ones. */
  roundsFinished: number;
}

export interface CampProgress {
  sessions: CampSessionProgress[];
  /** `null` once every session is completed. */
  nextSession: CampSessionProgress | null;
  completedCount: number;
  roundsFinished: number;
}

export function getCampProgress(
  discipline: Discipline,
  totals: readonly CampSessionTotals[],
): CampProgress {
  const totalsById = keyBy(totals, 'campSessionId');
  const isCompleted = ({ id }: CampSession): boolean => (totalsById[id]?.completedCount ?? 0) > 0;

  function getStatus(session: CampSession, previousSession?: CampSession): CampSessionStatus {
    if (isCompleted(session)) return 'completed';
    return !previousSession || isCompleted(previousSession) ? 'available' : 'locked';
  }

  const sessions = listCampSessions(discipline).map((session, index, allSessions) => ({
    ...session,
    status: getStatus(session, allSessions[index - 1]),
    roundsFinished: totalsById[session.id]?.roundsFinished ?? 0,
  }));

  return {
    sessions,
    nextSession: sessions.find((session) => session.status === 'available') ?? null,
    completedCount: sessions.filter(isCompleted).length,
    roundsFinished: sumBy(sessions, 'roundsFinished'),
  };
}

export function findLockedSession(
  { sessions }: CampProgress,
  workoutId: string,
): CampSessionProgress | undefined {
  return sessions.find(({ id, status }) => id === workoutId && status === 'locked');
}
