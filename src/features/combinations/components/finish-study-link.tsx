import { useAppNavigation } from '@core/routes';
import { Icon, Pressable, Text } from '@shared/components';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { FinishBadge } from './finish-badge';

export function FinishStudyLink({ finishId }: { finishId: string }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Pressable
      role="link"
      aria-label="Open the finish study"
      className="min-h-11 flex-row items-center gap-1.5 self-start"
      onPress={() => navigation.push('FinishDetail', { finishId })}
    >
      <FinishBadge />
      <Text variant="chip" color="textSecondary">
        Study
      </Text>
      <Icon icon={ChevronRight} size={14} color="textSecondary" />
    </Pressable>
  );
}
