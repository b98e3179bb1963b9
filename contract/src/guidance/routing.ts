import { ADULT_AGE } from '../age';
import type { ServiceId } from '../services';
import { type CheckedServiceId, SHORT_CHECKS, UNDER_18 } from './shortChecks';
import { URGENCIES, URGENT_NEEDS, type UrgentNeedId } from './urgentNeeds';

const rankOf = (id: UrgentNeedId) =>
  URGENCIES.indexOf(URGENT_NEEDS[id].urgency);

/** Nothing is dropped: a deadline still runs while something worse is seen to. */
export const mostUrgentFirst = (needs: UrgentNeedId[]): UrgentNeedId[] =>
  [...needs].sort((a, b) => rankOf(a) - rankOf(b));

export const hasShortCheck = (id: ServiceId): id is CheckedServiceId =>
  id in SHORT_CHECKS;

/** `age` is null when a coordinator books, as they don't see birth dates. */
export const reasonsToAsk = (
  id: CheckedServiceId,
  age: number | null,
): string[] =>
  SHORT_CHECKS[id].inPersonIf.filter(
    reason => reason !== UNDER_18 || age === null,
  );

export interface CheckAnswers {
  needs: UrgentNeedId[];
  reasons: string[];
  age: number | null;
}

export type CheckOutcome = 'urgent' | 'inPerson' | 'eitherMode';

export const checkOutcome = (
  id: CheckedServiceId,
  { needs, reasons, age }: CheckAnswers,
): CheckOutcome => {
  if (needs.length > 0) {
    return 'urgent';
  }

  const isMinor = age !== null && age < ADULT_AGE;
  const isTooYoungForVideo =
    isMinor && SHORT_CHECKS[id].inPersonIf.includes(UNDER_18);

  return reasons.length > 0 || isTooYoungForVideo ? 'inPerson' : 'eitherMode';
};
