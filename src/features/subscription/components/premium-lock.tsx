import type { ColorToken } from '@core/theme';
import { Icon } from '@shared/components';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsPremium } from '../hooks/use-premium-status';

/** Marks a Premium action. Renders nothing for a subscriber. */
export function PremiumLock({ color = 'textSecondary' }: { color?: ColorToken }): ReactNode {
  if (useIsPremium()) return null;

  return (
    <View role="img" aria-label="Premium">
      <Icon icon={Lock} size={16} color={color} />
    </View>
  );
}
