import { TabScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function TrainScreen(): ReactNode {
  return <TabScreen title="Train" />;
}
