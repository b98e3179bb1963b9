import type { HoursOutcome } from '@andante/contract/schedule';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Saves a form that changes hours, and leaves. If that would strand visits, they
 * are `affected` instead, and saving again while they are shown keeps them.
 */
export const useCarefulSave = <Input extends { keepsVisits: boolean }>(
  send: (input: Input) => Promise<HoursOutcome>,
) => {
  const navigation = useNavigation();
  const [affected, setAffected] = useState<Visit[]>([]);
  const dismiss = () => setAffected([]);

  const save = async (input: Input) => {
    const keepsVisits = affected.length > 0;
    dismiss();

    const outcome = await send({ ...input, keepsVisits });
    if (outcome.isSaved) {
      navigation.goBack();
    } else {
      setAffected(outcome.affected);
    }
  };

  return { save, affected, dismiss };
};
