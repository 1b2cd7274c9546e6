import type { SqlExecutor } from '@core/database';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CampSessionTotals, StoredSessionRecord, WeeklyTotals } from '../domain';
import {
  findLatestSessionRecord,
  findSessionRecord,
  HISTORY_PAGE_SIZE,
  listCampSessionTotals,
  listSessionRecords,
  listTrainedDates,
  listWeeklyTotals,
} from '../history-repository';

function useHistoryQuery<Data>(
  key: unknown[],
  readData: (executor: SqlExecutor) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({ queryKey: [...QUERY_KEYS.history, ...key], queryFn: () => readData(database) });
}

/** The data holds the records of all loaded pages, newest first. */
export function useSessionRecords(): UseInfiniteQueryResult<StoredSessionRecord[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.history, 'records'],
    queryFn: ({ pageParam }) => listSessionRecords(database, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === HISTORY_PAGE_SIZE ? pages.length : null,
    select: ({ pages }) => pages.flat(),
  });
}

export function useSessionRecord(sessionId: string): UseQueryResult<StoredSessionRecord | null> {
  return useHistoryQuery(['record', sessionId], (executor) =>
    findSessionRecord(executor, sessionId),
  );
}

function createLatestRecordQuery(
  executor: SqlExecutor,
): UseQueryOptions<StoredSessionRecord | null> {
  return {
    queryKey: [...QUERY_KEYS.history, 'latestRecord'],
    queryFn: () => findLatestSessionRecord(executor),
  };
}

/** Runs at startup, so that the first frame of the Train tab can choose its hero. */
export function preloadLatestSessionRecord(
  queryClient: QueryClient,
  executor: SqlExecutor,
): Promise<void> {
  return queryClient.prefetchQuery(createLatestRecordQuery(executor));
}

export function useLatestSessionRecord(): UseQueryResult<StoredSessionRecord | null> {
  return useQuery(createLatestRecordQuery(useServices().database));
}

export function useWeeklyTotals(): UseQueryResult<WeeklyTotals[]> {
  return useHistoryQuery(['weeklyTotals'], listWeeklyTotals);
}

export function useTrainedDates(localDates: readonly string[]): UseQueryResult<string[]> {
  return useHistoryQuery(['trainedDates', localDates], (executor) =>
    listTrainedDates(executor, localDates),
  );
}

export function useCampSessionTotals(): UseQueryResult<CampSessionTotals[]> {
  return useHistoryQuery(['campSessionTotals'], listCampSessionTotals);
}
