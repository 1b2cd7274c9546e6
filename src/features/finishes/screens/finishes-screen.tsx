import { TabScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function FinishesScreen(): ReactNode {
  return <TabScreen title="Finishes" />;
}
