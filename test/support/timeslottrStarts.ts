import {
  addDays,
  MINUTE_MS,
  weekdayOf,
  DAY_MINUTES,
} from '@andante/contract/time';
import moment from 'moment-timezone';
import { generateTimeslots } from 'timeslottr';
import type { Calendar } from '../../server/src/slots/loadCalendars';
import { toMinutes } from '../../server/src/slots/wallClock';

const wallClock = (minutes: number) =>
  moment.utc(minutes * MINUTE_MS).format('HH:mm');

/** A calendar's open starts by an independent library. It has no grid, so rest must be whole quarter hours. */
export const timeslottrStarts = (
  calendar: Calendar,
  firstDay: string,
  days: number,
  durationMin: number,
): number[] =>
  Array.from({ length: days }, (_, offset) =>
    addDays(firstDay, offset),
  ).flatMap(day => {
    const excludedWindows = calendar.visits
      .filter(([start]) => Math.abs(start - toMinutes(day)) < 2 * DAY_MINUTES)
      .map(([start, end]) => ({
        start: new Date((start - calendar.restMinutes) * MINUTE_MS),
        end: new Date((end + calendar.restMinutes) * MINUTE_MS),
      }));

    return calendar.weekly
      .filter(hours => hours.weekday === weekdayOf(day))
      .flatMap(hours =>
        generateTimeslots({
          day,
          timezone: hours.zone,
          range: {
            start: wallClock(hours.startMinute),
            end: wallClock(hours.endMinute),
          },
          slotDurationMinutes: durationMin,
          slotIntervalMinutes: 15,
          includeEdge: false,
          excludedWindows,
        }),
      )
      .map(slot => toMinutes(slot.start));
  });
