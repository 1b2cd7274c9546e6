import type { QueryState } from '@core/query';
import type { Discipline } from '@core/training';
import { useCampSessionTotals } from '@features/history';

import { type CampProgress, getCampProgress } from '../domain';

export function useCampProgress(discipline: Discipline): QueryState<CampProgress> {
  const { data: totals, isError, refetch } = useCampSessionTotals();
  return { data: totals && getCampProgress(discipline, totals), isError, refetch };
}
