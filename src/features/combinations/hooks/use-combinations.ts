import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCombinations } from '../combination-repository';
import type { Combination } from '../domain';

export function useCombinations(): UseQueryResult<Combination[]> {
  const { database } = useServices();
  return useQuery({ queryKey: QUERY_KEYS.combinations, queryFn: () => listCombinations(database) });
}
