import type { PurchaseOutcome } from '@core/billing';
import type { ErrorCategory } from '@core/crash-reporting';
import { type AppServices, useServices } from '@core/services';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { saveEntitlement, setPurchaseLinked } from '../entitlement-repository';
import { useAccountCheck } from './use-account-check';
import { invalidatePremiumStatus } from './use-premium-status';

type RestoreOutcome = 'restored' | 'cancelled' | 'nothingToRestore' | 'accountUnreachable';

export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, string>;
export type RestoreMutation = UseMutationResult<RestoreOutcome, Error, void>;

/** Caches the store's entitlement and returns whether it is Premium. A failure changes nothing. */
async function checkStore({ billing, clock, database }: AppServices): Promise<boolean> {
  const entitlement = await billing.getEntitlement();
  const lastCheckedAt = clock.getEpochMs();
  await saveEntitlement(database, { ...entitlement, source: 'store', lastCheckedAt });
  return entitlement.premium;
}

/** Runs a store operation, then updates the gate and starts an account check. */
function useStoreMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
  { errorCategory }: { errorCategory: ErrorCategory | null } = { errorCategory: 'billing' },
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const accountCheck = useAccountCheck();

  return useMutation({
    // Operations run in order, so a slow check cannot overwrite the result of a purchase.
    scope: { id: 'storeEntitlement' },
    meta: { errorCategory },
    mutationFn,
    onSettled: async () => {
      await invalidatePremiumStatus(queryClient);
      accountCheck.mutate();
    },
  });
}

/** Returns a function that checks the store, then the account. */
export function useRefreshEntitlements(): () => void {
  const services = useServices();
  // Not reported: it repeats unattended, and fails each time that the phone is offline.
  return useStoreMutation(() => checkStore(services), { errorCategory: null }).mutate;
}

/** The mutation takes a plan id. */
export function usePurchase(): PurchaseMutation {
  const services = useServices();

  return useStoreMutation(async (planId: string) => {
    const outcome = await services.billing.purchase(planId);
    if (outcome !== 'purchased') return outcome;
    try {
      return (await checkStore(services)) ? 'purchased' : 'pending';
    } catch (error) {
      // The athlete has paid, so a failed check is not a failed purchase. A later check unlocks.
      services.crashReporter.recordError('billing', error);
      return 'pending';
    }
  });
}

export function useRestore(): RestoreMutation {
  const services = useServices();
  const accountCheck = useAccountCheck();

  return useStoreMutation(async (): Promise<RestoreOutcome> => {
    if ((await services.billing.restore()) === 'cancelled') return 'cancelled';
    await setPurchaseLinked(services.database, false);
    if (await checkStore(services)) return 'restored';
    try {
      return (await accountCheck.mutateAsync()) ? 'restored' : 'nothingToRestore';
    } catch {
      return 'accountUnreachable';
    }
  });
}
