import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function HistoryDetailScreen(): ReactNode {
  return <StackScreen title="HistoryDetail" />;
}
