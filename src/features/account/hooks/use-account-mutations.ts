import { createAuthHeaders, readResponse, useApiClient } from '@core/api';
import { SAVE_FAILED_NOTICE, useShowToast } from '@shared/components';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Account } from '../domain';
import { useSetAccount } from './use-account';
import { useAccountRequest } from './use-account-request';

export function useVerifyCode(): UseMutationResult<void, Error, { email: string; code: string }> {
  const api = useApiClient();
  const setAccount = useSetAccount();

  return useMutation({
    mutationFn: async (body) => {
      const { token, user } = await readResponse(api.POST('/auth/verify', { body }));
      await setAccount({ ...user, token });
    },
    meta: { errorCategory: null },
  });
}

export function useSignOut(): (account: Account) => void {
  const api = useApiClient();
  const setAccount = useSetAccount();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: async ({ token }: Account) => {
      await setAccount(null);
      showToast({ tone: 'success', title: 'Signed out' });
      // Sign-out must work offline. The only copy of the token is deleted even if revocation fails.
      await Promise.allSettled([api.POST('/auth/signout', { headers: createAuthHeaders(token) })]);
    },
    onError: () => showToast(SAVE_FAILED_NOTICE),
  }).mutate;
}

export function useDeleteAccount(): UseMutationResult<void, Error, Account> {
  const api = useApiClient();
  const requestAsAccount = useAccountRequest();
  const setAccount = useSetAccount();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: async (account) => {
      await requestAsAccount(account, (headers) =>
        readResponse(api.DELETE('/account', { headers })),
      );
      await setAccount(null);
    },
    onSuccess: () => showToast({ tone: 'success', title: 'Account deleted' }),
    meta: { errorCategory: null },
  });
}
