import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Workout } from '../domain';
import { findWorkout, listWorkouts } from '../workout-repository';

export function useWorkouts(kind: Workout['kind']): UseQueryResult<Workout[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.workouts, 'list', kind],
    queryFn: () => listWorkouts(database, kind),
  });
}

export function getWorkoutQueryKey(workoutId: string): QueryKey {
  return [...QUERY_KEYS.workouts, 'detail', workoutId];
}

/** The data is `null` when the workout does not exist. */
export function useWorkout(workoutId: string): UseQueryResult<Workout | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: getWorkoutQueryKey(workoutId),
    queryFn: () => findWorkout(database, workoutId),
  });
}
