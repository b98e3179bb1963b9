import type { Clock } from '@andante/contract/time';
import {
  type InfiniteData,
  partialMatchKey,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { Buffer } from 'buffer';
import moment from 'moment-timezone';
import { useIsMember } from '../shared/hooks/useUser';
import { copySaved } from '../shared/redux/reducers/savedCopiesReducer';
import { serverAnswered } from '../shared/redux/reducers/sessionReducer';
import type { AppStore } from '../shared/redux/store';

/** Spread into a query's options to keep its answer on the phone, for reading offline. */
export const savedOnPhone = { meta: { savedOnPhone: true }, gcTime: Infinity };

/** For a query that providers make too. Their phones keep nothing about a member. */
export const useSavedIfMember = () => (useIsMember() ? savedOnPhone : {});

/** What a member can always read offline. SavedCopiesListener keeps these current. */
const ESSENTIAL_KEYS = [
  ['catalog'],
  ['visits', 'list'],
  ['records'],
  ['plan'],
  ['journal'],
];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPageOnly = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

// Any change encrypts all the copies again, so an answer that brings no news must change nothing.
const saveIfChanged = (
  store: AppStore,
  { queryHash, queryKey, state }: Query,
) => {
  const data = firstPageOnly(state.data);
  const text = JSON.stringify(data);
  const before = store
    .getState()
    .saved.copies.find(copy => copy.queryHash === queryHash);
  if (before && JSON.stringify(before.data) === text) {
    return;
  }

  store.dispatch(
    copySaved({
      queryHash,
      queryKey: [...queryKey],
      data,
      bytes: Buffer.byteLength(text),
      isEssential: ESSENTIAL_KEYS.some(key => partialMatchKey(queryKey, key)),
    }),
  );
};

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
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.query.meta?.savedOnPhone
    ) {
      saveIfChanged(store, event.query);
      if (!event.action.manual) {
        const thisMinute = moment(clock.now()).startOf('minute');
        store.dispatch(serverAnswered(thisMinute.toISOString()));
      }
    }
  });
};
