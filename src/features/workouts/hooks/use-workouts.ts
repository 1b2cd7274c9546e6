import type { Database } from '@core/database';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import {
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Workout } from '../domain';
import { findWorkout, listWorkouts } from '../workout-repository';

function createListQuery(database: Database, kind: Workout['kind']): UseQueryOptions<Workout[]> {
  return {
    queryKey: [...QUERY_KEYS.workouts, 'list', kind],
    queryFn: () => listWorkouts(database, kind),
  };
}

/** Runs at startup, so that the first frame of the Train tab has its lists. */
export async function preloadWorkouts(queryClient: QueryClient, database: Database): Promise<void> {
  for (const kind of ['starter', 'structured', 'saved'] as const) {
    await queryClient.prefetchQuery(createListQuery(database, kind));
  }
}

export function useWorkouts(kind: Workout['kind']): UseQueryResult<Workout[]> {
  return useQuery(createListQuery(useServices().database, kind));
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
