export const CREATE_ENTITLEMENTS = `
  CREATE TABLE entitlements (
    source TEXT PRIMARY KEY CHECK (source IN ('store', 'account')),
    premium INTEGER NOT NULL,
    expires_at INTEGER,
    last_checked_at INTEGER NOT NULL
  ) STRICT;
`;
