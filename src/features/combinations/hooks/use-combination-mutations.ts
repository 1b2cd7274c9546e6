import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { usePremiumMutation } from '@features/subscription';
import { DELETE_FAILED_NOTICE, SAVE_FAILED_NOTICE, useShowToast } from '@shared/components';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { deleteCombination, saveCombination } from '../combination-repository';
import { type CombinationFormValues, createUserCombination } from '../domain';

/** A change to a combination also changes the rounds that use it. */
function invalidateContent(queryClient: QueryClient): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.combinations }),
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.workouts }),
  ]);
}

export function useSaveCombination(
  combinationId: string,
): UseMutationResult<void, Error, CombinationFormValues> {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return usePremiumMutation({
    mutationFn: (values: CombinationFormValues) => {
      const combination = createUserCombination(values, {
        id: combinationId,
        createdAt: clock.getEpochMs(),
      });
      return database.runTransaction((executor) => saveCombination(executor, combination));
    },
    onSuccess: () => invalidateContent(queryClient),
    onError: () => showToast(SAVE_FAILED_NOTICE),
  });
}

/** Needs no Premium: the athlete's own content stays deletable after a subscription ends. */
export function useDeleteCombination(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (combinationId) => deleteCombination(database, combinationId),
    onSuccess: () => {
      onDeleted();
      showToast({ tone: 'success', title: 'Combination deleted' });
      return invalidateContent(queryClient);
    },
    onError: () => showToast(DELETE_FAILED_NOTICE),
  });
}
