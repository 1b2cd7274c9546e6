import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function CombinationDetailScreen(): ReactNode {
  return <StackScreen title="CombinationDetail" />;
}
