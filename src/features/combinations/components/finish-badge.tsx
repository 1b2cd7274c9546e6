import { useAppNavigation } from '@core/routes';
import { Badge, Icon, Pressable, Text } from '@shared/components';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

/** Marks a combination as the adaptation of a finish. */
export function FinishBadge(): ReactNode {
  return <Badge label="Finish" icon={Zap} color="phaseReady" />;
}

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
