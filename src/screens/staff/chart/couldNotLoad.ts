import type { UseQueryResult } from '@tanstack/react-query';

/** There is nothing to show and nothing on its way: the request failed, or the phone is offline. */
export const couldNotLoad = (query: UseQueryResult): boolean =>
  query.data === undefined && (query.isError || query.isPaused);
