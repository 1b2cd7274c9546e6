import type { Discipline } from '@core/training';
import { useCampSessionTotals } from '@features/history';

import { type CampProgress, getCampProgress } from '../domain';

interface CampProgressQuery {
  data: CampProgress | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function useCampProgress(discipline: Discipline): CampProgressQuery {
  const { data: totals, isError, refetch } = useCampSessionTotals();
  return { data: totals && getCampProgress(discipline, totals), isError, refetch };
}
