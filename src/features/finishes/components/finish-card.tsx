import { DISCIPLINE_LABELS, LEVEL_LABELS } from '@core/training';
import { StrikeFigure } from '@features/strikes';
import { getFinishingStrike } from '@features/strikes/domain';
import { Badge, PressableCard, Text } from '@shared/components';
import { formatCount, joinMetadata } from '@shared/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Finish } from '../domain';
import { useFinishUsages } from '../hooks/use-finish-usages';

export interface FinishCardProps {
  finish: Finish;
  onPress: () => void;
}

export function FinishCard({ finish, onPress }: FinishCardProps): ReactNode {
  const workoutCount = useFinishUsages(finish).data?.length ?? 0;
  const { level, strikes } = finish.adaptation;

  return (
    <PressableCard className="flex-row items-center gap-2 pr-3" onPress={onPress}>
      <View className="flex-1 gap-1">
        <Text variant="label">
          {joinMetadata(DISCIPLINE_LABELS[finish.discipline], String(finish.year))}
        </Text>
        <Text variant="heading">{finish.title}</Text>
        <Text variant="secondary">{finish.matchup}</Text>
        <View className="flex-row flex-wrap gap-1.5 pt-1.5">
          <Badge label={LEVEL_LABELS[level]} />
          {workoutCount > 0 && (
            <Badge
              label={`In ${formatCount(workoutCount, 'workout')}`}
              icon={Check}
              color="phaseRest"
            />
          )}
        </View>
      </View>
      <StrikeFigure strikeCode={getFinishingStrike(strikes)} size={92} backgroundColor="card" />
    </PressableCard>
  );
}
