export const CREATE_CONTENT = `
  CREATE TABLE combinations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    discipline TEXT NOT NULL,
    level TEXT NOT NULL,
    strikes_json TEXT NOT NULL,
    focus_tags_json TEXT NOT NULL,
    coaching_note TEXT,
    source TEXT NOT NULL CHECK (source IN ('bundled', 'user')),
    finish_id TEXT,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    discipline TEXT NOT NULL,
    level TEXT NOT NULL,
    focus TEXT NOT NULL,
    pace TEXT NOT NULL,
    rounds INTEGER NOT NULL,
    work_sec INTEGER NOT NULL,
    rest_sec INTEGER NOT NULL,
    tempo REAL NOT NULL,
    premium INTEGER NOT NULL,
    purpose TEXT,
    round_themes_json TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE round_combinations (
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    round_index INTEGER NOT NULL,
    position INTEGER NOT NULL,
    combination_id TEXT NOT NULL REFERENCES combinations (id) ON DELETE CASCADE,
    PRIMARY KEY (workout_id, round_index, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX round_combinations_combination_id ON round_combinations (combination_id);

  CREATE TABLE installed_content (content_hash TEXT NOT NULL) STRICT;
`;
