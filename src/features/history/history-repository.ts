import type { SqlExecutor } from '@core/database';

import {
  type CampSessionTotals,
  FIRST_WEEK_DATE,
  getLocalDate,
  type SessionRecord,
  type StoredSessionRecord,
  type WeeklyTotals,
} from './domain';

export const HISTORY_PAGE_SIZE = 30;

type SessionRow = Omit<StoredSessionRecord, 'strikeCounts'> & { strikeCountsJson: string };

const SELECT_SESSIONS = `
  SELECT id, workout_id AS workoutId, workout_name AS workoutName, discipline,
    started_at AS startedAt, ended_at AS endedAt, local_date AS localDate,
    duration_sec AS durationSec, rounds_planned AS roundsPlanned,
    rounds_finished AS roundsFinished, work_sec_done AS workSecDone,
    strike_counts_json AS strikeCountsJson, status, camp_session_id AS campSessionId
  FROM sessions`;

const SELECT_NEWEST_SESSIONS = `${SELECT_SESSIONS} ORDER BY started_at DESC, id DESC`;

function parseSessionRow({ strikeCountsJson, ...columns }: SessionRow): StoredSessionRecord {
  return {
    ...columns,
    strikeCounts: JSON.parse(strikeCountsJson) as SessionRecord['strikeCounts'],
  };
}

/** Returns `false`, and changes nothing, if a record with the same id exists. */
export async function insertSessionRecord(
  executor: SqlExecutor,
  record: SessionRecord,
): Promise<boolean> {
  const { changes } = await executor.runAsync(
    `INSERT INTO sessions (
       id, workout_id, workout_name, discipline, started_at, ended_at, local_date, duration_sec,
       rounds_planned, rounds_finished, work_sec_done, strike_counts_json, status, camp_session_id
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [
      record.id,
      record.workoutId,
      record.workoutName,
      record.discipline,
      record.startedAt,
      record.endedAt,
      getLocalDate(record.startedAt),
      record.durationSec,
      record.roundsPlanned,
      record.roundsFinished,
      record.workSecDone,
      JSON.stringify(record.strikeCounts),
      record.status,
      record.campSessionId,
    ],
  );
  return changes > 0;
}

export async function findSessionRecord(
  executor: SqlExecutor,
  sessionId: string,
): Promise<StoredSessionRecord | null> {
  const row = await executor.getFirstAsync<SessionRow>(`${SELECT_SESSIONS} WHERE id = ?`, [
    sessionId,
  ]);
  return row && parseSessionRow(row);
}

/** Returns one page of records, newest first. */
export async function listSessionRecords(
  executor: SqlExecutor,
  pageIndex = 0,
): Promise<StoredSessionRecord[]> {
  const rows = await executor.getAllAsync<SessionRow>(
    `${SELECT_NEWEST_SESSIONS} LIMIT ? OFFSET ?`,
    [HISTORY_PAGE_SIZE, pageIndex * HISTORY_PAGE_SIZE],
  );
  return rows.map(parseSessionRow);
}

export async function findLatestSessionRecord(
  executor: SqlExecutor,
): Promise<StoredSessionRecord | null> {
  const row = await executor.getFirstAsync<SessionRow>(`${SELECT_NEWEST_SESSIONS} LIMIT 1`, []);
  return row && parseSessionRow(row);
}

/** Returns the totals of each week that has a session, newest first. */
export function listWeeklyTotals(executor: SqlExecutor): Promise<WeeklyTotals[]> {
  return executor.getAllAsync<WeeklyTotals>(
    `SELECT CAST(julianday(local_date) - julianday(?) AS INTEGER) / 7 AS weekIndex,
       SUM(status = 'completed') AS completedCount,
       SUM(rounds_finished) AS roundsFinished, SUM(work_sec_done) AS workSec
     FROM sessions GROUP BY weekIndex ORDER BY weekIndex DESC`,
    [FIRST_WEEK_DATE],
  );
}

/** Returns those of `localDates` on which at least one round was finished. */
export async function listTrainedDates(
  executor: SqlExecutor,
  localDates: readonly string[],
): Promise<string[]> {
  const rows = await executor.getAllAsync<{ local_date: string }>(
    `SELECT DISTINCT local_date FROM sessions
     WHERE local_date IN (SELECT value FROM json_each(?)) AND rounds_finished > 0`,
    [JSON.stringify(localDates)],
  );
  return rows.map((row) => row.local_date);
}

export function listCampSessionTotals(executor: SqlExecutor): Promise<CampSessionTotals[]> {
  return executor.getAllAsync<CampSessionTotals>(
    `SELECT camp_session_id AS campSessionId, SUM(status = 'completed') AS completedCount,
       SUM(rounds_finished) AS roundsFinished
     FROM sessions WHERE camp_session_id IS NOT NULL GROUP BY camp_session_id`,
    [],
  );
}
