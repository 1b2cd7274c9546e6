import type { Combination } from '@features/combinations/domain';
import { useCalledCombinationCounter } from '@features/playback';
import { RoundCard } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import { Badge, Section, Text } from '@shared/components';
import type { ReactNode } from 'react';

interface RoundListProps {
  workout: Workout;
  combinationsByRound: Combination[][];
}

export function RoundList({ workout, combinationsByRound }: RoundListProps): ReactNode {
  const countCalledCombinations = useCalledCombinationCounter();

  function renderOverflowBadge(roundCombinations: Combination[]): ReactNode {
    const combinations = roundCombinations.map(({ strikes }) => strikes);
    const calledCount = countCalledCombinations?.({ ...workout, combinations }) ?? Infinity;
    if (calledCount >= combinations.length) return null;
    return <Badge label={`${combinations.length - calledCount} won’t fit`} color="phaseReady" />;
  }

  return (
    <Section label="Round by round">
      <Text variant="secondary">Tap a strike to see how it’s thrown.</Text>
      {combinationsByRound.map((combinations, roundIndex) => (
        <RoundCard
          key={roundIndex}
          roundIndex={roundIndex}
          theme={workout.roundPlans[roundIndex]?.theme ?? null}
          combinations={combinations}
          accessory={renderOverflowBadge(combinations)}
        />
      ))}
    </Section>
  );
}
