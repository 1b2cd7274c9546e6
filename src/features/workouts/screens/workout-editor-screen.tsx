import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function WorkoutEditorScreen(): ReactNode {
  return <StackScreen title="WorkoutEditor" />;
}
