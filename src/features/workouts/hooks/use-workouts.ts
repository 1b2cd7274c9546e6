import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Workout } from '../domain';
import { findWorkout, listWorkouts } from '../workout-repository';

export function useWorkouts(kind: Workout['kind']): UseQueryResult<Workout[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.workouts, 'list', kind],
    queryFn: () => listWorkouts(database, kind),
  });
}

/** The data is `null` when the workout does not exist. */
export function useWorkout(workoutId: string): UseQueryResult<Workout | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.workouts, 'detail', workoutId],
    queryFn: () => findWorkout(database, workoutId),
  });
}
