import { ApiError, type AuthHeaders, createAuthHeaders } from '@core/api';
import { useServices } from '@core/services';
import { useShowToast } from '@shared/components';

import type { Account } from '../domain';
import { useSetAccount } from './use-account';

type RequestAsAccount = <Result>(
  account: Account,
  sendRequest: (headers: AuthHeaders) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that sends an authenticated request, and signs out if its token is revoked. */
export function useAccountRequest(): RequestAsAccount {
  const { tokenStore } = useServices();
  const setAccount = useSetAccount();
  const showToast = useShowToast();

  return async ({ token }, sendRequest) => {
    try {
      return await sendRequest(createAuthHeaders(token));
    } catch (error) {
      const isRevoked = error instanceof ApiError && error.code === 'not_authenticated';
      // A late response to an earlier token must not end a newer sign-in.
      if (isRevoked && token === (await tokenStore.getToken())) {
        await setAccount(null);
        showToast({
          tone: 'warning',
          title: 'You’ve been signed out',
          message: 'Sign in again from Me. Your workouts are still here.',
        });
      }
      throw error;
    }
  };
}
