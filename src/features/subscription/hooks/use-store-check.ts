import type { StoreEntitlement } from '@core/billing';
import { useServices } from '@core/services';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { saveEntitlement } from '../entitlement-repository';
import { invalidatePremiumStatus } from './use-premium-status';

/** Asks the store for its entitlement and caches it. A failure leaves the cache as it was. */
export function useStoreCheck(): UseMutationResult<StoreEntitlement, Error, void> {
  const { billing, clock, database } = useServices();

  return useMutation({
    // Checks in one scope run in order, so a slow answer cannot overwrite a newer one.
    scope: { id: 'storeCheck' },
    meta: { errorCategory: 'billing' },
    mutationFn: async () => {
      const entitlement = await billing.getEntitlement();
      const lastCheckedAt = clock.getEpochMs();
      await saveEntitlement(database, { ...entitlement, source: 'store', lastCheckedAt });
      return entitlement;
    },
    onSuccess: (_entitlement, _variables, _result, { client }) => invalidatePremiumStatus(client),
  });
}
