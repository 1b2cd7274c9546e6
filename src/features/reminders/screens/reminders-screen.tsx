import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function RemindersScreen(): ReactNode {
  return <StackScreen title="Reminders" />;
}
