import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function GeneratorScreen(): ReactNode {
  return <StackScreen title="Generator" />;
}
