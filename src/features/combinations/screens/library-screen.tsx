import { TabScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function LibraryScreen(): ReactNode {
  return <TabScreen title="Library" />;
}
