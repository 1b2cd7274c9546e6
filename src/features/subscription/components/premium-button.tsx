import { Button, type ButtonProps } from '@shared/components';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { usePremiumGate } from '../hooks/use-premium-gate';

interface PremiumButtonProps extends ButtonProps {
  onPress: () => void;
}

/** A button that shows a lock and opens the Paywall unless the athlete has Premium. */
export function PremiumButton({ icon, onPress, ...props }: PremiumButtonProps): ReactNode {
  const { isPremium, runIfPremium } = usePremiumGate();

  return (
    <Button
      icon={isPremium ? icon : Lock}
      accessibilityHint={isPremium ? undefined : 'Needs Premium'}
      onPress={() => runIfPremium(onPress)}
      {...props}
    />
  );
}
