import { TabScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function MeScreen(): ReactNode {
  return <TabScreen title="Me" />;
}
