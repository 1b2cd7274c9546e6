import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function SummaryScreen(): ReactNode {
  return <StackScreen title="Summary" />;
}
