import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { usePremiumMutation } from '@features/subscription';
import { DELETE_FAILED_NOTICE, SAVE_FAILED_NOTICE, useShowToast } from '@shared/components';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createSavedCopy, type Workout, type WorkoutDraft } from '../domain';
import { deleteSavedWorkout, upsertWorkouts } from '../workout-repository';
import { getWorkoutQueryKey } from './use-workouts';

interface SaveWorkoutVariables {
  draft: WorkoutDraft;
  /** Defaults to a new id. A workout that already has this id is overwritten. */
  workoutId?: string;
}

export function useSaveWorkout(): UseMutationResult<Workout, Error, SaveWorkoutVariables> {
  const { clock, database } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return usePremiumMutation({
    mutationFn: async ({ draft, workoutId = randomUUID() }: SaveWorkoutVariables) => {
      const workout = createSavedCopy(draft, { id: workoutId, updatedAt: clock.getEpochMs() });
      await database.runTransaction((executor) => upsertWorkouts(executor, [workout]));
      return workout;
    },
    onSuccess: (workout) => {
      queryClient.setQueryData(getWorkoutQueryKey(workout.id), workout);
      return queryClient.invalidateQueries({ queryKey: QUERY_KEYS.workouts });
    },
    onError: () => showToast(SAVE_FAILED_NOTICE),
  });
}

/** Not gated: the athlete's workouts stay deletable after Premium ends. */
export function useDeleteWorkout(): UseMutationResult<void, Error, string> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (workoutId: string) => deleteSavedWorkout(database, workoutId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.workouts }),
    onError: () => showToast(DELETE_FAILED_NOTICE),
  });
}
