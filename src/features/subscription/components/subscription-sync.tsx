import { useServices } from '@core/services';
import { useForegroundEffect } from '@shared/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidatePremiumStatus, usePremiumStatus } from '../hooks/use-premium-status';
import { useStoreCheck } from '../hooks/use-store-check';

/** Keeps the cached entitlements current for as long as the app runs. */
export function SubscriptionSync(): null {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { mutate: checkStore } = useStoreCheck();
  usePremiumStatus();

  useForegroundEffect(() => {
    void invalidatePremiumStatus(queryClient);
    checkStore();
  });
  useEffect(() => billing.addUpdateListener(() => checkStore()), [billing, checkStore]);

  return null;
}
