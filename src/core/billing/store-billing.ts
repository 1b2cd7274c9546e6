import type { BillingService } from '.';

// SCAFFOLD
export function createStoreBilling(): BillingService {
  throw new Error('createStoreBilling is not implemented');
}
