import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function PreSessionScreen(): ReactNode {
  return <StackScreen title="PreSession" />;
}
