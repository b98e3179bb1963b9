import { useCallback } from 'react';
import { useClient } from '../../../network/client';
import { useDraft } from '../../../shared/hooks/useDraft';
import { draftChanged } from '../../../shared/redux/reducers/draftsReducer';

const draftKey = (memberId: string) => `message:${memberId}`;

export const useMessageDraft = (memberId: string) =>
  useDraft(draftKey(memberId));

/** Adds words after whatever is already typed. Its caller isn't redrawn by typing. */
export const useAddToMessageDraft = (memberId: string) => {
  const { store } = useClient();

  return useCallback(
    (words: string) => {
      const key = draftKey(memberId);
      const typed = store.getState().unsent.drafts[key] ?? '';
      if (!typed.includes(words.trim())) {
        const text = typed.trim() ? `${typed}\n\n${words}` : words;
        store.dispatch(draftChanged({ key, text }));
      }
    },
    [store, memberId],
  );
};
