import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function MyWorkoutsScreen(): ReactNode {
  return <StackScreen title="MyWorkouts" />;
}
