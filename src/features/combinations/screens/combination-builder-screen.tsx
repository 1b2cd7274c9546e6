import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function CombinationBuilderScreen(): ReactNode {
  return <StackScreen title="CombinationBuilder" />;
}
