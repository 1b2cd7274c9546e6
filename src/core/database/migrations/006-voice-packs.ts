export const CREATE_VOICE_PACKS = `
  CREATE TABLE voice_packs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    version INTEGER NOT NULL,
    size INTEGER NOT NULL,
    local_path TEXT NOT NULL
  ) STRICT;
`;
