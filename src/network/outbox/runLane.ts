import {
  type OutboxItem,
  type Work,
  workFailed,
  workRemoved,
} from '../../shared/redux/reducers/outboxReducer';
import type { AppStore } from '../../shared/redux/store';
import { isRefusal } from '../../utils/apiError';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Sends one lane's work in order, one item at a time, while `isOnline`. */
export const runLane = (
  store: AppStore,
  lane: Work['lane'],
  isOnline: () => boolean,
  send: (item: OutboxItem) => Promise<void>,
) => {
  let isSending = false;
  let isStopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  const sendNext = async () => {
    const item = store
      .getState()
      .unsent.outbox.find(
        ({ work, failure }) => work.lane === lane && failure === null,
      );
    if (!item || isSending || isStopped || retry !== undefined || !isOnline()) {
      return;
    }

    isSending = true;
    try {
      await send(item);
      store.dispatch(workRemoved(item.id));
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      if (isRefusal(error)) {
        store.dispatch(workFailed({ id: item.id, failure: error.message }));
      } else if (!isStopped) {
        retry = setTimeout(tryNow, retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
      }
    }
    isSending = false;
    sendNext();
  };

  const tryNow = () => {
    clearTimeout(retry);
    retry = undefined;
    sendNext();
  };

  const unsubscribe = store.subscribe(sendNext);
  sendNext();

  return {
    tryNow,
    stop: () => {
      isStopped = true;
      clearTimeout(retry);
      unsubscribe();
    },
  };
};
