import type { Plan } from './plan';

export interface Entitlement {
  premium: boolean;
  /** Epoch milliseconds. `null` without a subscription, and on Android, where Play omits it. */
  expiresAt: number | null;
}

/** What the server needs to verify a purchase with its store. */
export interface PurchaseProof {
  store: 'app_store' | 'play_store';
  /** Apple's signed transaction, or Google's purchase token. */
  proof: string;
}

export interface StoreEntitlement extends Entitlement {
  purchaseProof: PurchaseProof | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every asynchronous call rejects when the store is unreachable or refuses the request. */
export interface BillingService {
  /** The store's page for changing or cancelling the subscription. */
  manageSubscriptionUrl: string;
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: string) => Promise<PurchaseOutcome>;
  /** Synchronizes with the store account. It may prompt for credentials, so only a tap calls it. */
  restore: () => Promise<'restored' | 'cancelled'>;
  getEntitlement: () => Promise<StoreEntitlement>;
  /** Reports renewals, refunds and approved pending purchases. Returns the unsubscribe function. */
  addUpdateListener: (listener: () => void) => () => void;
}
