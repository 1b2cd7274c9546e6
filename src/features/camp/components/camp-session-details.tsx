import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { RoundList, TimingStats } from '@features/workouts';
import { getCombinationsByRound, type Workout } from '@features/workouts/domain';
import { Text } from '@shared/components';
import type { ReactNode } from 'react';

export function CampSessionDetails({ workout }: { workout: Workout }): ReactNode {
  const { purpose, roundPlans } = workout;

  return (
    <RoundList
      roundPlans={roundPlans}
      combinationsByRound={getCombinationsByRound(roundPlans, BUNDLED_COMBINATIONS)}
    >
      <Text>{purpose}</Text>
      <TimingStats timing={workout} hasTotal />
    </RoundList>
  );
}
