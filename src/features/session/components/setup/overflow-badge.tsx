import type { Combination } from '@features/combinations/domain';
import { useUncalledCounter } from '@features/playback';
import type { Workout } from '@features/workouts/domain';
import { Badge } from '@shared/components';
import type { ReactNode } from 'react';

interface OverflowBadgeProps {
  workout: Workout;
  combinations: readonly Combination[];
}

/** Renders only if the round's work time is too short to call all of `combinations`. */
export function OverflowBadge({ workout, combinations }: OverflowBadgeProps): ReactNode {
  const countUncalled = useUncalledCounter();
  const uncalledCount = countUncalled?.(combinations, workout);
  if (!uncalledCount) return null;

  return <Badge label={`${uncalledCount} won’t fit`} color="phaseReady" />;
}
