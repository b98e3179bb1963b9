import { useState } from 'react';
import { useCards } from '../../../network/payments';
import { useToday } from '../../../shared/hooks/useNow';
import { hasExpired } from '../payments/cardRules';

/** The card for this booking: the member's default, until another is chosen. */
export const useCardChoice = (memberId: string | undefined) => {
  const today = useToday();
  const query = useCards(memberId);
  const [chosenId, choose] = useState<string | null>(null);

  const usable = (query.data ?? []).filter(card => !hasExpired(card, today));
  const chosen = usable.find(({ id }) => id === chosenId) ?? usable.at(0);

  return { query, usable, chosen, choose };
};

export type CardChoice = ReturnType<typeof useCardChoice>;
