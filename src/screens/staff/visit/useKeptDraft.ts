import type { Draft } from '@andante/contract/summaries';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSaveDraft } from '../../../network/summaries';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useDraft } from '../../../shared/hooks/useDraft';

const TYPING_PAUSE_MS = 1500;

/** Keeps each keystroke on the phone, until a pause in the typing has saved it to the server. */
export const useKeptDraft = (visitId: string, saved: Draft) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [unsaved, setUnsaved] = useDraft(`summary:${visitId}`);
  const [initialValues] = useState<Partial<Draft>>(() =>
    unsaved ? JSON.parse(unsaved) : saved,
  );
  const lastTyped = useRef(JSON.stringify(initialValues));

  const { mutate: save, error } = useSaveDraft(visitId, draft => {
    if (JSON.stringify(draft) === lastTyped.current) {
      setUnsaved('');
    }
  });

  const keep = (values: Partial<Draft>) => {
    const typed = JSON.stringify(values);
    if (typed !== lastTyped.current) {
      lastTyped.current = typed;
      setUnsaved(typed);
    }
  };

  const saveNow = useCallback(() => {
    if (unsaved && isOnline) {
      save(JSON.parse(unsaved));
    }
  }, [unsaved, isOnline, save]);

  useEffect(() => {
    const timer = setTimeout(saveNow, TYPING_PAUSE_MS);
    const stopListening = navigation.addListener('beforeRemove', saveNow);

    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [navigation, saveNow]);

  return { initialValues, keep, saveNow, isSaved: unsaved === '', error };
};

export type KeptDraft = ReturnType<typeof useKeptDraft>;
