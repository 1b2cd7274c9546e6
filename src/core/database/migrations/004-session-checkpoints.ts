export const CREATE_SESSION_CHECKPOINTS = `
  CREATE TABLE session_checkpoints (
    session_id TEXT PRIMARY KEY,
    snapshot_json TEXT NOT NULL,
    elapsed_ms INTEGER NOT NULL,
    saved_at INTEGER NOT NULL
  ) STRICT;
`;
