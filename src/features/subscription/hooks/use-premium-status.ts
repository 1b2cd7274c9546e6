import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import {
  type QueryClient,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';

import type { PremiumStatus } from '../domain/premium-status';
import { type GateServices, readPremiumStatus } from '../premium-gate';

const STATUS_QUERY_KEY = [...QUERY_KEYS.subscription, 'status'];

function createStatusQuery(services: GateServices): UseSuspenseQueryOptions<PremiumStatus> {
  return {
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => readPremiumStatus(services),
    gcTime: Infinity,
  };
}

/** Runs at startup, so that a subscriber's first frame has no locks. */
export async function preloadPremiumStatus(
  queryClient: QueryClient,
  services: GateServices,
): Promise<void> {
  await queryClient.fetchQuery(createStatusQuery(services));
}

/** Call after a cached entitlement changes, or when time may have invalidated one. */
export function invalidatePremiumStatus(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
}

export function usePremiumStatus(): PremiumStatus {
  const services = useServices();
  return useSuspenseQuery(createStatusQuery(services)).data;
}

export function useIsPremium(): boolean {
  return usePremiumStatus().kind === 'active';
}
