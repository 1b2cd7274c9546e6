import { TabScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function CampScreen(): ReactNode {
  return <TabScreen title="Camp" />;
}
