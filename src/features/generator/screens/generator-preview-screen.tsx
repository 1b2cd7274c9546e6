import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function GeneratorPreviewScreen(): ReactNode {
  return <StackScreen title="GeneratorPreview" />;
}
