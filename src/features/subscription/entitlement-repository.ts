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

export async function saveEntitlement(
  executor: SqlExecutor,
  { source, premium, expiresAt, lastCheckedAt }: CachedEntitlement,
): Promise<void> {
  await executor.runAsync(
    `INSERT OR REPLACE INTO entitlements (source, premium, expires_at, last_checked_at)
     VALUES (?, ?, ?, ?)`,
    [source, Number(premium), expiresAt, lastCheckedAt],
  );
}

export async function deleteEntitlement(
  executor: SqlExecutor,
  source: EntitlementSource,
): Promise<void> {
  await executor.runAsync('DELETE FROM entitlements WHERE source = ?', [source]);
}
