import type { JournalEntry, MoodPoint } from '@andante/contract/journal';
import type { Page } from '@andante/contract/paging';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useUser } from '../shared/hooks/useUser';
import type { OutboxItem } from '../shared/redux/reducers/outboxReducer';
import { type RootState, useAppSelector } from '../shared/redux/store';
import type { JournalWork } from '../shared/redux/work/planWork';
import { useClient, useHttp } from './client';
import { applyJournalWork } from './outbox/applyPlanWork';
import { useOutbox } from './outbox/useOutbox';
import { itemsOf, paging } from './queryClient';
import { useSavedIfMember } from './savedCopies';

/** A member's entries as the server has them. A provider gets the shared ones. */
export const useJournal = (memberId: string) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['journal', 'entries', memberId],
    queryFn: ({ pageParam }) =>
      http.get<Page<JournalEntry>>(`/charts/${memberId}/journal`, {
        after: pageParam,
      }),
    ...paging,
    ...useSavedIfMember(),
  });
};

export const useMoods = (memberId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['journal', 'moods', memberId],
    queryFn: () => http.get<MoodPoint[]>(`/charts/${memberId}/moods`),
    ...useSavedIfMember(),
  });
};

const isJournalWork = (item: OutboxItem): item is OutboxItem<JournalWork> =>
  item.work.lane === 'plan' && item.work.kind !== 'tick';

const unsentJournalWork = (state: RootState) =>
  state.unsent.outbox.filter(isJournalWork);

/** The member's own journal, with the work that is still on its way laid over it. */
export const useMyJournal = () => {
  const { id } = useUser();
  const entriesQuery = useJournal(id);
  const moodsQuery = useMoods(id);
  const unsent = useAppSelector(unsentJournalWork, shallowEqual);
  const waiting = unsent.filter(item => !item.failure).map(item => item.work);

  return {
    entriesQuery,
    moodsQuery,
    entries: waiting.reduce(
      applyJournalWork<JournalEntry>,
      itemsOf(entriesQuery.data),
    ),
    moods: waiting.reduce(applyJournalWork<MoodPoint>, moodsQuery.data ?? []),
    waiting,
    refused: unsent.filter(item => item.failure),
  };
};

/** Queues a change to the journal. It succeeds once the change would survive a restart. */
export const useChangeJournal = () => {
  const { store } = useClient();
  const { queue, retry, discard } = useOutbox();

  const unsentFor = (entry: JournalEntry) =>
    unsentJournalWork(store.getState()).filter(
      item => item.work.entry.id === entry.id,
    );

  const dropOutdatedBy = ({ kind, entry }: JournalWork) =>
    unsentFor(entry)
      .filter(item => kind === 'delete' || item.work.kind === kind)
      .forEach(discard);

  // An entry that has not left the phone leaves as it now stands, so one that was unshared offline
  // is never readable. The change still follows it, in case an earlier try arrived unanswered.
  const rewriteIfUnsent = (entry: JournalEntry) => {
    const waiting = unsentFor(entry).filter(item => !item.failure);
    if (waiting[0]?.work.kind === 'write') {
      waiting.forEach(item =>
        retry({ ...item, work: { ...item.work, entry } }),
      );
    }
  };

  return useMutation({
    mutationFn: (change: Omit<JournalWork, 'lane'>) => {
      const work: JournalWork = { lane: 'plan', ...change };

      dropOutdatedBy(work);
      rewriteIfUnsent(work.entry);
      return queue(work);
    },
  });
};
