import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { getTotalDurationSec } from '@features/playback/domain';
import { RoundCard } from '@features/workouts';
import { getCombinationsByRound, type Workout } from '@features/workouts/domain';
import { SheetScrollView, StatTile, Text } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function CampSessionDetails({ workout }: { workout: Workout }): ReactNode {
  const { purpose, rounds, workSec, restSec, roundPlans } = workout;

  return (
    <SheetScrollView>
      <Text>{purpose}</Text>
      <View className="flex-row gap-2">
        <StatTile
          label="Rounds"
          value={`${rounds} × ${formatDuration(workSec)}`}
          className="basis-[92px]"
        />
        <StatTile label="Rest" value={formatDuration(restSec)} />
        <StatTile label="Total" value={formatDuration(getTotalDurationSec(workout))} />
      </View>
      {getCombinationsByRound(roundPlans, BUNDLED_COMBINATIONS).map((combinations, roundIndex) => (
        <RoundCard
          key={roundIndex}
          roundIndex={roundIndex}
          theme={roundPlans[roundIndex]?.theme ?? null}
          combinations={combinations}
        />
      ))}
    </SheetScrollView>
  );
}
