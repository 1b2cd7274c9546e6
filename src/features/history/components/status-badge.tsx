import { Badge } from '@shared/components';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import type { SessionRecord } from '../domain';

export function StatusBadge({ status }: Pick<SessionRecord, 'status'>): ReactNode {
  if (status === 'abandoned') return <Badge label="Abandoned" icon={Square} />;
  return <Badge label="Completed" icon={Check} color="phaseRest" />;
}
