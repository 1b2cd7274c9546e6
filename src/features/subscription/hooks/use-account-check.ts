import { useApiClient } from '@core/api';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { type Account, useAccountRequest } from '@features/account';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { fetchAccountEntitlement, submitPurchaseProof } from '../entitlement-api';
import {
  deleteEntitlement,
  hasUnlinkedPurchase,
  saveEntitlement,
  setPurchaseLinked,
} from '../entitlement-repository';
import { invalidatePremiumStatus } from './use-premium-status';

/**
 * Links an unlinked purchase and caches the account's entitlement; for a guest, drops that cache
 * without a request. Resolves to whether the account has Premium.
 */
export function useAccountCheck(): UseMutationResult<boolean, Error, void> {
  const { billing, clock, database } = useServices();
  const api = useApiClient();
  const queryClient = useQueryClient();
  const requestAsAccount = useAccountRequest();

  async function linkPurchase(account: Account): Promise<void> {
    const { purchaseProof } = await billing.getEntitlement();
    if (!purchaseProof) return;
    await requestAsAccount(account, (headers) => submitPurchaseProof(api, headers, purchaseProof));
    await setPurchaseLinked(database, true);
  }

  async function checkAccount(): Promise<boolean> {
    // Read when the check runs, because it may have been queued before a sign-in or sign-out.
    const account = queryClient.getQueryData<Account | null>(QUERY_KEYS.account);
    if (account === undefined) throw new Error('The stored account has not been loaded');
    if (account === null) {
      await deleteEntitlement(database, 'account');
      await setPurchaseLinked(database, false);
      return false;
    }

    // A failed link is retried by the next check, and must not block the entitlement request.
    if (await hasUnlinkedPurchase(database)) await Promise.allSettled([linkPurchase(account)]);

    const entitlement = await requestAsAccount(account, (headers) =>
      fetchAccountEntitlement(api, headers),
    );
    const lastCheckedAt = clock.getEpochMs();
    await saveEntitlement(database, { ...entitlement, source: 'account', lastCheckedAt });
    return entitlement.premium;
  }

  return useMutation({
    // Checks run in order, so a late response cannot restore Premium after a sign-out.
    scope: { id: 'accountEntitlement' },
    meta: { errorCategory: null },
    mutationFn: checkAccount,
    onSuccess: () => invalidatePremiumStatus(queryClient),
  });
}
