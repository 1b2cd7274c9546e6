import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function FinishDetailScreen(): ReactNode {
  return <StackScreen title="FinishDetail" />;
}
