export const CREATE_SESSION_CHECKPOINTS = `
  CREATE TABLE session_checkpoints (
    session_id TEXT PRIMARY KEY,
    snapshot_json TEXT NOT NULL,
    progress_json TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  ) STRICT;
`;
