import type { Combination } from '@features/combinations/domain';
import { useUncalledCounter } from '@features/playback';
import { RoundCard } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import { Badge, Section, Text } from '@shared/components';
import type { ReactNode } from 'react';

interface RoundListProps {
  workout: Workout;
  combinationsByRound: Combination[][];
}

export function RoundList({ workout, combinationsByRound }: RoundListProps): ReactNode {
  const countUncalled = useUncalledCounter();

  function renderOverflowBadge(combinations: Combination[]): ReactNode {
    const uncalledCount = countUncalled?.(combinations, workout) ?? 0;
    return uncalledCount > 0 && <Badge label={`${uncalledCount} won’t fit`} color="phaseReady" />;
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
