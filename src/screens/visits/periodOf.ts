import { addDays } from '@andante/contract/time';
import type { VisitListQuery } from '@andante/contract/visits';
import { formatDay } from '../../utils/dates';

const monthOf = (day: string) => formatDay(day, 'MMMM YYYY');

/** The heading that a visit on this day is listed under. */
export const periodOf = (
  day: string,
  today: string,
  when: VisitListQuery['when'],
): string => {
  if (when === 'past') {
    return monthOf(day);
  }
  if (day <= today) {
    return 'Today';
  }
  if (day === addDays(today, 1)) {
    return 'Tomorrow';
  }
  return monthOf(day) === monthOf(today) ? 'Later this month' : monthOf(day);
};
