import { useAppNavigation } from '@core/routes';

import { useIsPremium } from './use-premium-status';

interface PremiumGate {
  isPremium: boolean;
  /** Calls `action` for a subscriber, and opens the Paywall for anyone else. */
  runIfPremium: (action: () => void) => void;
}

/** Gates navigation. A write or a session start goes through `usePremiumMutation` as well. */
export function usePremiumGate(): PremiumGate {
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();

  return {
    isPremium,
    runIfPremium: (action) => (isPremium ? action() : navigation.navigate('Paywall')),
  };
}
