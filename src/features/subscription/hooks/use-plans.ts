import type { Plan } from '@core/billing';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sortPlansByValue } from '../domain/plan-display';

/** Lists the store's plans, best value first. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();

  return useQuery({
    queryKey: [...QUERY_KEYS.subscription, 'plans'],
    queryFn: async () => sortPlansByValue(await billing.getPlans()),
    // Prices and trial eligibility change, so the Paywall queries the store each time it opens.
    gcTime: 0,
    meta: { errorCategory: 'billing' },
  });
}
