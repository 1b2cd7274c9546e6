import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function PaywallScreen(): ReactNode {
  return <StackScreen title="Paywall" />;
}
