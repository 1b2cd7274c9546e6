import { PremiumLock } from '@features/subscription';
import { Card, IconButton, Pressable } from '@shared/components';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import type { Workout } from '../domain';
import { WorkoutSummary } from './workout-summary';

interface SavedWorkoutCardProps {
  workout: Workout;
  onPress: () => void;
  onPressOptions: () => void;
}

/** The two buttons are siblings, because a screen reader cannot reach a nested one. */
export function SavedWorkoutCard({
  workout,
  onPress,
  onPressOptions,
}: SavedWorkoutCardProps): ReactNode {
  return (
    <Card className="flex-row items-center gap-0 p-0 pr-1.5">
      <Pressable className="flex-1 flex-row items-center gap-3 p-2.5 pr-0" onPress={onPress}>
        <WorkoutSummary workout={workout} />
        <PremiumLock />
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${workout.name}`}
        backgroundColor="card"
        onPress={onPressOptions}
      />
    </Card>
  );
}
