import { DISCIPLINE_LABELS, FOCUS_LABELS } from '@core/training';
import { useCombinations } from '@features/combinations';
import { getTotalDurationSec } from '@features/playback/domain';
import { StrikeThumbnail } from '@features/strikes';
import { getSignatureStrike } from '@features/strikes/domain';
import { Badge, Text } from '@shared/components';
import { formatDuration, joinMetadata } from '@shared/format';
import { useIsLargeText } from '@shared/hooks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { needsEdits, type Workout } from '../domain';

/** The thumbnail, name and metadata of a workout. Its parent lays them out in a row. */
export function WorkoutSummary({ workout }: { workout: Workout }): ReactNode {
  const isLargeText = useIsLargeText();
  // Rounds build on each other, so the last combination shows best what a workout leads to.
  const lastCombinationId = workout.roundPlans.flatMap((plan) => plan.combinationIds).at(-1);
  const lastCombination = useCombinations().data?.find(({ id }) => id === lastCombinationId);

  return (
    <>
      {!isLargeText && (
        <StrikeThumbnail strikeCode={getSignatureStrike(lastCombination?.strikes ?? [])} />
      )}
      <View className="flex-1 gap-1">
        <Text variant="strong">{workout.name}</Text>
        <Text variant="secondary">
          {joinMetadata(
            DISCIPLINE_LABELS[workout.discipline],
            FOCUS_LABELS[workout.focus],
            formatDuration(getTotalDurationSec(workout)),
          )}
        </Text>
        {needsEdits(workout) && (
          <Badge label="Needs edits" icon={TriangleAlert} color="phaseReady" />
        )}
      </View>
    </>
  );
}
