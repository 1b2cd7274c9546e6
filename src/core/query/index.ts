export { createQueryClient } from './create-query-client';
export { QUERY_KEYS } from './query-keys';
export type { QueryState } from './query-state';
