import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useNewId } from '../../shared/hooks/useNewId';
import {
  type OutboxItem,
  type Work,
  workQueued,
  workRemoved,
} from '../../shared/redux/reducers/outboxReducer';
import { useAppSelector } from '../../shared/redux/store';
import type { ChatWork } from '../../shared/redux/work/chatWork';
import { useServices } from '../../shared/services/services';
import { ApiError } from '../../utils/apiError';
import { useClient } from '../client';

const isChat = (item: OutboxItem): item is OutboxItem<ChatWork> =>
  item.work.lane === 'chat';

export const useUnsentChatWork = () =>
  useAppSelector(state => state.unsent.outbox.filter(isChat), shallowEqual);

const notStored = () =>
  new ApiError(0, {
    code: 'not_stored',
    message:
      'Your phone couldn’t store this. Keep Andante open until it has been sent.',
  });

export const useOutbox = () => {
  const { store, saveNow } = useClient();
  const { clock } = useServices();
  const newId = useNewId();

  return useMemo(
    () => ({
      /** Shows at once, and resolves when the work would survive a restart. */
      queue: async (work: Work) => {
        store.dispatch(
          workQueued({
            id: newId(),
            work,
            queuedAt: clock.now().toISOString(),
            failure: null,
          }),
        );
        await saveNow().catch(() => Promise.reject(notStored()));
      },
      retry: (item: OutboxItem) => {
        store.dispatch(workQueued({ ...item, failure: null }));
      },
      discard: (item: OutboxItem) => {
        store.dispatch(workRemoved(item.id));
      },
    }),
    [store, saveNow, clock, newId],
  );
};
