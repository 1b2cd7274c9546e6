import { type BillingService, createPlan, type Plan } from '@core/billing';
import type { Clock } from '@core/clock';
import { add } from 'date-fns/add';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { simulateLatency } from './simulate-latency';

export const FAKE_PURCHASE_OUTCOMES = ['success', 'cancel', 'pending', 'failure'] as const;

const YEARLY_PLAN = createPlan({
  id: 'yearly',
  price: '$59.99',
  priceAmount: 59.99,
  period: { unit: 'year', count: 1 },
  introPhases: [{ price: null, period: { unit: 'day', count: 7 }, cycleCount: 1 }],
});
const MONTHLY_PLAN = createPlan({
  id: 'monthly',
  price: '$9.99',
  priceAmount: 9.99,
  period: { unit: 'month', count: 1 },
  introPhases: [],
});
const PLANS = [MONTHLY_PLAN, YEARLY_PLAN];

interface FakeBillingState {
  /** `null` until the first purchase. */
  subscription: { id: string; expiresAt: number } | null;
  /** The result of the next purchase. */
  outcome: (typeof FAKE_PURCHASE_OUTCOMES)[number];
  isOffline: boolean;
  latencyMs: number;
}

interface FakeBilling extends BillingService {
  state: StoreApi<FakeBillingState>;
  /** Starts a subscription outside the Paywall, as an approved pending purchase does. */
  grantPremium: () => void;
  expirePremium: () => void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const state = createStore<FakeBillingState>(() => ({
    subscription: null,
    outcome: 'success',
    isOffline: false,
    latencyMs: 0,
  }));

  async function simulateRequest(): Promise<FakeBillingState> {
    const { latencyMs } = state.getState();
    await simulateLatency(latencyMs);
    if (state.getState().isOffline) throw new Error('The fake store is offline');
    return state.getState();
  }

  function startSubscription({ period }: Plan): void {
    const expiresAt = add(clock.getEpochMs(), { [`${period.unit}s`]: period.count }).getTime();
    state.setState({ subscription: { id: Math.random().toString(36).slice(2), expiresAt } });
  }

  return {
    state,
    grantPremium: () => startSubscription(YEARLY_PLAN),
    expirePremium: () => state.setState({ subscription: null }),
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
    async getPlans() {
      await simulateRequest();
      return PLANS;
    },
    async purchase(planId) {
      const { outcome } = await simulateRequest();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan || outcome === 'failure') throw new Error(`The fake store declined plan ${planId}`);
      if (outcome === 'cancel') return 'cancelled';
      if (outcome === 'pending') return 'pending';
      startSubscription(plan);
      return 'purchased';
    },
    async restore() {
      await simulateRequest();
      return 'restored';
    },
    async getEntitlement() {
      const { subscription } = await simulateRequest();
      if (!subscription || subscription.expiresAt <= clock.getEpochMs()) {
        return { premium: false, expiresAt: null, purchaseProof: null };
      }
      const { id, expiresAt } = subscription;
      // The format that the server's development verifier accepts.
      const proof = JSON.stringify({ purchaseId: id, expiresAt: new Date(expiresAt) });
      return { premium: true, expiresAt, purchaseProof: { store: 'app_store', proof } };
    },
    addUpdateListener: (listener) =>
      state.subscribe(({ subscription }, previousState) => {
        if (subscription !== previousState.subscription) listener();
      }),
  };
}
