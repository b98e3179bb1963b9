import moment from 'moment-timezone';
import { addHours } from './time';

const REMINDER_HOURS = [24, 1];

export interface Reminder {
  /** The same on the phone and the server, and new each time the visit moves. */
  id: string;
  hoursBefore: number;
  at: Date;
}

export const remindersOf = (visit: { id: string; start: string }): Reminder[] =>
  REMINDER_HOURS.map(hoursBefore => ({
    id: `${visit.id}/${visit.start}/${hoursBefore}`,
    hoursBefore,
    at: addHours(visit.start, -hoursBefore),
  }));

/** A visit booked for later today has no 24-hour reminder. */
export const remindersAhead = (
  visit: { id: string; start: string },
  now: Date,
): Reminder[] => remindersOf(visit).filter(reminder => reminder.at > now);

/** Gives the clock time rather than "in an hour", since Android may show it late. */
export const reminderText = (start: Date | string, zone: string): string =>
  `You have a visit on ${moment.tz(start, zone).format('dddd [at] h:mm A z')}.`;
