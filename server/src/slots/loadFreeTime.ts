import { BOOK_AHEAD_DAYS } from '@andante/contract/booking';
import { DAY_MINUTES } from '@andante/contract/time';
import type { Db } from '../database/connect';
import type { Source } from '../database/keepInMemory';
import { type FreeTime, freeTimeOf } from './freeTimeOf';
import { type CalendarFilter, loadCalendars } from './loadCalendars';
import type { Span } from './openStarts';
import { toMinutes } from './wallClock';

/** One day more than can be booked, so that a copy still reaches far enough as it ages. */
const DAYS_LOADED = BOOK_AHEAD_DAYS + 1;

type Filter = Omit<CalendarFilter, 'period'>;

const loadFreeTime = async (db: Db, filter: Filter) => {
  const start = toMinutes(filter.now);
  const period: Span = [start, start + DAYS_LOADED * DAY_MINUTES];
  const calendars = await loadCalendars(db, { ...filter, period });

  return calendars.map(calendar => freeTimeOf(calendar, period));
};

/** Everyone's free time, with that of some providers read again. */
export const reloadSome = async (
  db: Db,
  everyone: FreeTime[],
  filter: Filter & { providerIds: string[] },
): Promise<FreeTime[]> => {
  if (filter.providerIds.length === 0) {
    return everyone;
  }

  const reloaded = await loadFreeTime(db, filter);
  const byId = new Map(reloaded.map(each => [each.providerId, each]));
  return everyone.map(old => byId.get(old.providerId) ?? old);
};

export const freeTimeSource = (db: Db): Source<FreeTime[]> => ({
  load: now => loadFreeTime(db, { now }),

  update: (everyone, changedIds, now) => {
    // A hold gives its time back when it lapses, before any row says so.
    const lapsedIds = everyone
      .filter(({ nextLapseAt }) => nextLapseAt && nextLapseAt <= now)
      .map(({ providerId }) => providerId);

    return reloadSome(db, everyone, {
      providerIds: [...changedIds, ...lapsedIds],
      now,
    });
  },
});
