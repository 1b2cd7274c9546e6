import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function HistoryScreen(): ReactNode {
  return <StackScreen title="History" />;
}
