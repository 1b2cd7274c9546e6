import type { BillingService } from '@core/billing';
import type { Clock } from '@core/clock';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeBilling extends BillingService {
  state: StoreApi<{ expiresAt: number; isOffline: boolean }>;
  grantPremium: () => void;
}

// SCAFFOLD
export function createFakeBilling(clock: Clock): FakeBilling {
  const state = createStore(() => ({ expiresAt: 0, isOffline: false }));
  return {
    state,
    grantPremium: () => state.setState({ expiresAt: Number.MAX_SAFE_INTEGER }),
    getEntitlement: () =>
      Promise.resolve({ premium: state.getState().expiresAt > clock.getEpochMs() }),
  };
}
