import type { QueryState } from '@core/query';
import { useWorkouts } from '@features/workouts';
import { findRoundIndexes, type Workout } from '@features/workouts/domain';

import type { Finish } from '../domain';

interface FinishUsage {
  workout: Workout;
  roundIndexes: number[];
}

/** Returns the saved workouts that include the finish's adaptation, and in which rounds. */
export function useFinishUsages({ adaptation }: Finish): QueryState<FinishUsage[]> {
  const { data: workouts, isError, refetch } = useWorkouts('saved');
  const data = workouts?.flatMap((workout) => {
    const roundIndexes = findRoundIndexes(workout, adaptation.id, 'included');
    return roundIndexes.length > 0 ? { workout, roundIndexes } : [];
  });

  return { data, isError, refetch };
}
