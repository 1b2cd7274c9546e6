import type { Entitlement } from '@core/billing';
import { millisecondsInDay } from 'date-fns/constants';

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;
/** Tolerates a corrected clock, without letting a clock set back extend the cache for long. */
const MAX_CLOCK_ROLLBACK_MS = millisecondsInDay;

export type EntitlementSource = 'store' | 'account';

export interface CachedEntitlement extends Entitlement {
  source: EntitlementSource;
  lastCheckedAt: number;
}

export type PremiumStatus =
  /** `expiresAt` is `null` when it is unknown or has passed. */
  | { kind: 'active'; source: EntitlementSource; expiresAt: number | null }
  /** The cached entitlement is Premium, but the cache entry has expired. */
  | { kind: 'unconfirmed' }
  | { kind: 'inactive' };

function isCacheValid({ lastCheckedAt }: CachedEntitlement, nowMs: number): boolean {
  const ageMs = nowMs - lastCheckedAt;
  return ageMs >= -MAX_CLOCK_ROLLBACK_MS && ageMs <= CACHE_LIFETIME_MS;
}

/** A cache entry is valid past `expiresAt`, because the subscription may have renewed offline. */
export function getPremiumStatus(entitlements: CachedEntitlement[], nowMs: number): PremiumStatus {
  const premiumEntitlements = entitlements.filter(({ premium }) => premium);
  if (premiumEntitlements.length === 0) return { kind: 'inactive' };

  const validEntitlements = premiumEntitlements.filter((entitlement) =>
    isCacheValid(entitlement, nowMs),
  );
  const activeEntitlement =
    validEntitlements.find(({ source }) => source === 'store') ?? validEntitlements[0];
  if (!activeEntitlement) return { kind: 'unconfirmed' };

  const { source, expiresAt } = activeEntitlement;
  return { kind: 'active', source, expiresAt: expiresAt && expiresAt > nowMs ? expiresAt : null };
}
