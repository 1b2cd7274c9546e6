import { Badge } from '@shared/components';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

/** Marks a combination as the adaptation of a finish. */
export function FinishBadge(): ReactNode {
  return <Badge label="Finish" icon={Zap} color="phaseReady" />;
}
