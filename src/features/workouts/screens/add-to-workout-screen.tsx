import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function AddToWorkoutScreen(): ReactNode {
  return <StackScreen title="AddToWorkout" />;
}
