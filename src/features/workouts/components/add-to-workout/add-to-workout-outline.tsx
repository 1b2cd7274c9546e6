import type { Combination } from '@features/combinations/domain';
import { Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCombinationsByRound, type Workout } from '../../domain';

interface AddToWorkoutOutlineProps {
  library: readonly Combination[];
  workout: Workout;
  highlightedIndexes: readonly number[];
}

/** One line per round, with the rounds that receive the combination highlighted. */
export function AddToWorkoutOutline({
  library,
  workout,
  highlightedIndexes,
}: AddToWorkoutOutlineProps): ReactNode {
  return (
    <View className="gap-2.5">
      {getCombinationsByRound(workout.roundPlans, library).map((combinations, roundIndex) => {
        const isHighlighted = highlightedIndexes.includes(roundIndex);
        return (
          <View key={roundIndex} accessible className="flex-row items-center gap-3">
            <View
              className={`min-h-10 min-w-10 items-center justify-center rounded-xl ${isHighlighted ? 'bg-accent' : 'bg-control-background'}`}
            >
              <Text variant="heading" color={isHighlighted ? 'onAccent' : 'textSecondary'}>
                {roundIndex + 1}
              </Text>
            </View>
            <View className="flex-1">
              <Text variant="chip">
                {workout.roundPlans[roundIndex]?.theme ?? `Round ${roundIndex + 1}`}
              </Text>
              <Text variant="secondary" numberOfLines={1}>
                {joinMetadata(...combinations.map(({ name }) => name)) ||
                  'Still needs a combination'}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
