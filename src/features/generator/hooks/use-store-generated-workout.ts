import { useServices } from '@core/services';
import { usePremiumMutation } from '@features/subscription';
import { getWorkoutQueryKey, upsertWorkouts } from '@features/workouts';
import type { Workout, WorkoutDraft } from '@features/workouts/domain';
import { SAVE_FAILED_NOTICE, useShowToast } from '@shared/components';
import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { pruneGeneratedWorkouts } from '../generator-repository';

/** Every draw gets a new row, so a redraw never changes the workout that a session refers to. */
export function useStoreGeneratedWorkout(): UseMutationResult<Workout, Error, WorkoutDraft> {
  const { clock, database } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return usePremiumMutation({
    mutationFn: async (draft: WorkoutDraft) => {
      const workout: Workout = {
        ...draft,
        id: randomUUID(),
        kind: 'generated',
        premium: true,
        updatedAt: clock.getEpochMs(),
      };
      await database.runTransaction(async (executor) => {
        await pruneGeneratedWorkouts(executor);
        await upsertWorkouts(executor, [workout]);
      });
      return workout;
    },
    onSuccess: (workout) => queryClient.setQueryData(getWorkoutQueryKey(workout.id), workout),
    onError: () => showToast(SAVE_FAILED_NOTICE),
  });
}
