import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { usePremiumMutation } from '@features/subscription';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  addDrillWorkout,
  type Addition,
  addToWorkout,
  undoAddition,
} from '../add-to-workout-repository';
import type { Workout } from '../domain';
import type { AdditionOptions } from './use-addition-options';

export interface AdditionSelection {
  workout: Workout;
  roundIndexes: number[];
}

interface AdditionMutations {
  addMutation: UseMutationResult<Addition, Error, AdditionSelection>;
  /** Not gated, because an athlete may always remove their own content. */
  undoMutation: UseMutationResult<void, Error, Addition>;
}

export function useAddToWorkout(
  { combination, drillWorkout }: AdditionOptions,
  onPremiumRequired: () => void,
): AdditionMutations {
  const { clock, database } = useServices();
  const queryClient = useQueryClient();
  const invalidateWorkouts = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.workouts });

  const addMutation = usePremiumMutation({
    mutationFn: ({ workout, roundIndexes }: AdditionSelection) => {
      const writeFields = { id: randomUUID(), updatedAt: clock.getEpochMs() };
      return database.runTransaction((executor) =>
        workout.id === drillWorkout.id
          ? addDrillWorkout(executor, { combination, drillWorkout }, writeFields)
          : addToWorkout(
              executor,
              { combination, workoutId: workout.id, roundIndexes },
              writeFields,
            ),
      );
    },
    // The result is rendered from the addition, so it does not wait for the refetch.
    onSuccess: () => void invalidateWorkouts(),
    onPremiumRequired,
  });
  const undoMutation = useMutation({
    mutationFn: (addition: Addition) =>
      database.runTransaction((executor) => undoAddition(executor, addition)),
    onSuccess: async () => {
      await invalidateWorkouts();
      addMutation.reset();
    },
  });

  return { addMutation, undoMutation };
}
