export const CREATE_SETTINGS = `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) STRICT;
`;
