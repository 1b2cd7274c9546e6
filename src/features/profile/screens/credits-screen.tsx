import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function CreditsScreen(): ReactNode {
  return <StackScreen title="Credits" />;
}
