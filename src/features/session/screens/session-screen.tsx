import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function SessionScreen(): ReactNode {
  return <StackScreen title="Session" />;
}
