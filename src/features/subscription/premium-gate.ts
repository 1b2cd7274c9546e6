import type { Clock } from '@core/clock';
import type { SqlExecutor } from '@core/database';

import { getPremiumStatus, type PremiumStatus } from './domain/premium-status';
import { listEntitlements } from './entitlement-repository';

export interface GateServices {
  clock: Clock;
  database: SqlExecutor;
}

export class PremiumRequiredError extends Error {
  override name = 'PremiumRequiredError';
}

export async function readPremiumStatus({ clock, database }: GateServices): Promise<PremiumStatus> {
  return getPremiumStatus(await listEntitlements(database), clock.getEpochMs());
}

/** Rejects with `PremiumRequiredError` unless a cached entitlement grants Premium at this time. */
export async function assertPremium(services: GateServices): Promise<void> {
  const { kind } = await readPremiumStatus(services);
  if (kind !== 'active') throw new PremiumRequiredError(`Premium status is ${kind}, not active`);
}
