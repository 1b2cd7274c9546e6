export const CREATE_ENTITLEMENTS = `
  CREATE TABLE entitlements (
    source TEXT PRIMARY KEY CHECK (source IN ('store', 'account')),
    premium INTEGER NOT NULL,
    expires_at INTEGER,
    last_checked_at INTEGER NOT NULL,
    -- Store row only: whether the purchase has been sent to the signed-in account.
    is_linked INTEGER NOT NULL DEFAULT 0
  ) STRICT;
`;
