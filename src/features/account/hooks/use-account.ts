import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { clearAccount, getAccount, saveAccount } from '../account-repository';
import type { Account } from '../domain';

/** The query's data is null for a guest. */
export function useAccount(): UseQueryResult<Account | null> {
  const { tokenStore } = useServices();
  return useQuery({ queryKey: QUERY_KEYS.account, queryFn: () => getAccount(tokenStore) });
}

/** Returns a function that stores the account on the device, or clears it when given null. */
export function useSetAccount(): (account: Account | null) => Promise<void> {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();

  return async (account) => {
    await (account ? saveAccount(tokenStore, account) : clearAccount(tokenStore));
    queryClient.setQueryData(QUERY_KEYS.account, account);
  };
}
