import type { UseQueryResult } from '@tanstack/react-query';

/** Several queries as one, for `NotLoaded`. */
export const progressOf = (queries: UseQueryResult[]) => ({
  error: queries.find(query => query.error)?.error ?? null,
  isPaused: queries.some(query => query.isPaused),
  isFetching: queries.some(query => query.isFetching),
  refetch: () => queries.forEach(query => query.refetch()),
});
