import { Icon, PressableCard } from '@shared/components';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { Workout } from '../domain';
import { WorkoutSummary } from './workout-summary';

interface WorkoutCardProps {
  workout: Workout;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function WorkoutCard({ workout, accessory, onPress }: WorkoutCardProps): ReactNode {
  return (
    <PressableCard className="flex-row items-center p-2.5 pr-4" onPress={onPress}>
      <WorkoutSummary workout={workout} />
      {accessory ?? <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </PressableCard>
  );
}
