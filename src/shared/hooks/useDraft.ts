import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { draftChanged } from '../redux/reducers/draftsReducer';
import { useAppSelector } from '../redux/store';

/** Typed text that survives leaving the screen and restarting. Set it to '' once it is sent. */
export const useDraft = (key: string) => {
  const dispatch = useDispatch();
  const draft = useAppSelector(state => state.unsent.drafts[key] ?? '');
  const setDraft = useCallback(
    (text: string) => {
      dispatch(draftChanged({ key, text }));
    },
    [dispatch, key],
  );

  return [draft, setDraft] as const;
};
