import { useServices } from '@core/services';
import { useAccount } from '@features/account';
import { useForegroundEffect } from '@shared/hooks';
import { useEffect } from 'react';

import { connectEntitlementSocket } from '../entitlement-socket';
import { useAccountCheck } from '../hooks/use-account-check';
import { useRefreshEntitlements } from '../hooks/use-store-mutations';

/** Neither store announces an expiry, and a failed check or link needs another attempt. */
const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Keeps the cached entitlements current for as long as the app runs. */
export function SubscriptionSync(): null {
  const { apiBaseUrl, billing } = useServices();
  const { data: account } = useAccount();
  const refreshEntitlements = useRefreshEntitlements();
  const { mutate: checkAccount } = useAccountCheck();

  useForegroundEffect(refreshEntitlements);

  useEffect(() => billing.addUpdateListener(refreshEntitlements), [billing, refreshEntitlements]);

  useEffect(() => {
    const intervalId = setInterval(refreshEntitlements, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshEntitlements]);

  useEffect(() => {
    if (account === undefined) return;
    checkAccount();
    if (account) return connectEntitlementSocket(apiBaseUrl, account.token, checkAccount);
  }, [account, apiBaseUrl, checkAccount]);

  return null;
}
