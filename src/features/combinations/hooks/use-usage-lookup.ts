import { useServices } from '@core/services';
import { useShowToast } from '@shared/components';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listCombinationUsages } from '../combination-repository';
import type { CombinationUsage } from '../domain';

/** Reads a combination's usages on demand, so that a confirmation never shows a cached count. */
export function useUsageLookup(): UseMutationResult<CombinationUsage[], Error, string> {
  const { database } = useServices();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (combinationId) => listCombinationUsages(database, combinationId),
    onError: () =>
      showToast({
        tone: 'error',
        title: 'Your workouts didn’t load',
        message: 'Nothing was changed. Try again.',
      }),
  });
}
