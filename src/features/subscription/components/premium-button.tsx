import type { ButtonProps } from '@shared/components';
import type { ReactNode } from 'react';

import { usePremiumGate } from '../hooks/use-premium-gate';
import { LockableButton } from './lockable-button';

interface PremiumButtonProps extends ButtonProps {
  onPress: () => void;
}

/** A button that shows a lock and opens the Paywall unless the athlete has Premium. */
export function PremiumButton({ onPress, ...props }: PremiumButtonProps): ReactNode {
  const { isPremium, runIfPremium } = usePremiumGate();

  return <LockableButton isLocked={!isPremium} onPress={() => runIfPremium(onPress)} {...props} />;
}
