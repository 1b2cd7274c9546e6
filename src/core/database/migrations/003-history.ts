// sessions.workout_id has no foreign key: a session record outlives its workout.
export const CREATE_HISTORY = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    workout_id TEXT NOT NULL,
    workout_name TEXT NOT NULL,
    discipline TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    duration_sec INTEGER NOT NULL,
    rounds_planned INTEGER NOT NULL,
    rounds_finished INTEGER NOT NULL,
    work_sec_done INTEGER NOT NULL,
    strike_counts_json TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('completed', 'abandoned')),
    camp_session_id TEXT
  ) STRICT;
  CREATE INDEX sessions_started_at ON sessions (started_at, id);
  CREATE INDEX sessions_daily_totals ON sessions (local_date, status, work_sec_done, rounds_finished);
  CREATE INDEX sessions_camp_session_id ON sessions (camp_session_id)
    WHERE camp_session_id IS NOT NULL;

  CREATE TABLE unlocked_achievements (
    achievement_id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id),
    unlocked_at INTEGER NOT NULL
  ) STRICT;
`;
