import type { SqlExecutor } from '@core/database';

import type { CachedEntitlement, EntitlementSource } from './domain/premium-status';

interface EntitlementRow {
  source: EntitlementSource;
  premium: number;
  expires_at: number | null;
  last_checked_at: number;
}

export async function listEntitlements(executor: SqlExecutor): Promise<CachedEntitlement[]> {
  const rows = await executor.getAllAsync<EntitlementRow>('SELECT * FROM entitlements', []);
  return rows.map((row) => ({
    source: row.source,
    premium: row.premium === 1,
    expiresAt: row.expires_at,
    lastCheckedAt: row.last_checked_at,
  }));
}

/** A lapse clears the link, so that the next purchase is sent to the account. */
export async function saveEntitlement(
  executor: SqlExecutor,
  { source, premium, expiresAt, lastCheckedAt }: CachedEntitlement,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO entitlements (source, premium, expires_at, last_checked_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (source) DO UPDATE SET
       premium = excluded.premium,
       expires_at = excluded.expires_at,
       last_checked_at = excluded.last_checked_at,
       is_linked = is_linked AND excluded.premium`,
    [source, Number(premium), expiresAt, lastCheckedAt],
  );
}

export async function deleteEntitlement(
  executor: SqlExecutor,
  source: EntitlementSource,
): Promise<void> {
  await executor.runAsync('DELETE FROM entitlements WHERE source = ?', [source]);
}

export async function hasUnlinkedPurchase(executor: SqlExecutor): Promise<boolean> {
  const row = await executor.getFirstAsync(
    "SELECT 1 FROM entitlements WHERE source = 'store' AND premium AND NOT is_linked",
    [],
  );
  return row !== null;
}

export async function setPurchaseLinked(executor: SqlExecutor, isLinked: boolean): Promise<void> {
  await executor.runAsync("UPDATE entitlements SET is_linked = ? WHERE source = 'store'", [
    Number(isLinked),
  ]);
}
