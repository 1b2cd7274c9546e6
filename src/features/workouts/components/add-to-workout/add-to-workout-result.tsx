import { Card, IconCircle, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Addition } from '../../add-to-workout-repository';
import { formatRoundList, formatWorkoutLength } from '../../domain';
import type { AdditionOptions } from '../../hooks/use-addition-options';
import { AddToWorkoutOutline } from './add-to-workout-outline';

interface AddToWorkoutResultProps {
  addition: Addition;
  options: AdditionOptions;
}

export function AddToWorkoutResult({ addition, options }: AddToWorkoutResultProps): ReactNode {
  const { workout, roundIndexes, previousWorkout } = addition;
  const title = previousWorkout ? 'Added to your workout' : 'Saved to My Workouts';
  const rounds = formatRoundList(roundIndexes);
  const message = options.combination.finishId
    ? `It’s the first callout in ${rounds}.`
    : `It’s now in ${rounds}.`;
  useAnnouncement(`${title}. ${message}`);

  return (
    <View className="gap-4 pb-3">
      <View className="items-center gap-1 pt-2">
        <IconCircle icon={Check} size={64} color="background" backgroundColor="phaseRest" />
        <Text variant="stat" role="heading" className="pt-2 text-center uppercase">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
      </View>
      <Card>
        <View className="gap-0.5">
          <Text variant="strong">{workout.name}</Text>
          <Text variant="secondary">{formatWorkoutLength(workout)}</Text>
        </View>
        <AddToWorkoutOutline
          library={options.library}
          workout={workout}
          highlightedIndexes={roundIndexes}
        />
      </Card>
    </View>
  );
}
