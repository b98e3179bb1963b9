import type { Context } from '../../server/src/context';

export interface HoursDetails {
  /** Monday is 1. Every day by default. */
  weekdays?: number[];
  /** Hours of the day: 9 to 17 by default. */
  from?: number;
  to?: number;
  /** Virtual without one. */
  locationId?: string;
}

export const insertWeeklyHours = async (
  { db }: Context,
  providerId: string,
  {
    weekdays = [1, 2, 3, 4, 5, 6, 7],
    from = 9,
    to = 17,
    locationId,
  }: HoursDetails = {},
) => {
  const mode = locationId ? 'in_person' : 'virtual';

  await db
    .insertInto('weeklyHours')
    .values(
      weekdays.map(weekday => ({
        providerId,
        weekday,
        startMinute: from * 60,
        endMinute: to * 60,
        mode,
        locationId,
      })),
    )
    .execute();
};
