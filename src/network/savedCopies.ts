import type { Clock } from '@andante/contract/time';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  copySaved,
  serverAnswered,
} from '../shared/redux/reducers/savedCopiesReducer';
import type { AppStore } from '../shared/redux/store';

/** Spread into a query's options to keep its answer on the phone, for reading offline. */
export const savedOnPhone = { meta: { savedOnPhone: true }, gcTime: Infinity };

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPageOnly = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

/** Seeds the query cache with the phone's saved copies, and saves each new answer. */
export const keepSavedCopies = (
  queryClient: QueryClient,
  store: AppStore,
  clock: Clock,
): void => {
  for (const { queryKey, data } of store.getState().saved.copies) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }

  queryClient.getQueryCache().subscribe(event => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      meta?.savedOnPhone
    ) {
      store.dispatch(
        copySaved({ queryHash, queryKey, data: firstPageOnly(state.data) }),
      );
      if (!event.action.manual) {
        store.dispatch(serverAnswered(clock.now().toISOString()));
      }
    }
  });
};
