import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { CrashReporter, ErrorCategory } from '../crash-reporting';

type ErrorReportingMeta = {
  /** Defaults to `database`. `null` marks failures as expected, such as an unreachable server. */
  errorCategory?: ErrorCategory | null;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ErrorReportingMeta;
    mutationMeta: ErrorReportingMeta;
  }
}

/** The defaults suit local data, which needs no network and changes only through mutations. */
export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportError(
    error: Error,
    { errorCategory = 'database' }: ErrorReportingMeta = {},
  ): void {
    if (errorCategory) crashReporter.recordError(errorCategory, error);
  }

  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: (error, query) => reportError(error, query.meta) }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => reportError(error, mutation.meta),
    }),
  });
}
