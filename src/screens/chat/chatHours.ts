import type { Clinic, OpenHours } from '@andante/contract/catalog';
import { dayIn, daysBetween } from '@andante/contract/time';
import moment from 'moment-timezone';
import {
  formatDay,
  formatTime,
  formatWallClock,
  zoneAbbreviation,
} from '../../utils/dates';

type Hours = Pick<Clinic, 'chatHours' | 'timezone'>;

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const hoursOn = (weekday: number, { chatHours }: Hours) =>
  chatHours
    .filter(hours => hours.weekday === weekday)
    .sort((a, b) => a.startMinute - b.startMinute);

const formatSpan = ({ startMinute, endMinute }: OpenHours) =>
  `${formatWallClock(startMinute)}–${formatWallClock(endMinute)}`;

/** "Mon–Fri, 8 AM–6 PM; Sat, 9 AM–1 PM EST", or null for a clinic with no set hours. */
export const describeChatHours = (clinic: Hours, now: Date): string | null => {
  const runs: { from: string; to: string; times: string }[] = [];

  WEEKDAYS.forEach((name, index) => {
    const times = hoursOn(index + 1, clinic)
      .map(formatSpan)
      .join(' and ');
    const run = runs[runs.length - 1];
    if (run?.times === times) {
      run.to = name;
    } else {
      runs.push({ from: name, to: name, times });
    }
  });

  const week = runs
    .filter(run => run.times)
    .map(
      ({ from, to, times }) =>
        `${from === to ? from : `${from}–${to}`}, ${times}`,
    )
    .join('; ');
  return week ? `${week} ${zoneAbbreviation(now, clinic.timezone)}` : null;
};

const atWallClock = (day: moment.Moment, minutes: number) =>
  day
    .clone()
    .hour(Math.floor(minutes / 60))
    .minute(minutes % 60)
    .toDate();

/** When the coordinators are next at work. Null while they are, or with no set hours. */
export const chatReopensAt = (clinic: Hours, now: Date): Date | null => {
  const today = moment.tz(now, clinic.timezone).startOf('day');

  for (let daysAhead = 0; daysAhead <= WEEKDAYS.length; daysAhead += 1) {
    const day = today.clone().add(daysAhead, 'days');
    const next = hoursOn(day.isoWeekday(), clinic).find(
      hours => atWallClock(day, hours.endMinute) > now,
    );
    if (next) {
      const start = atWallClock(day, next.startMinute);
      return start > now ? start : null;
    }
  }
  return null;
};

/** "today at 1:00 PM", "tomorrow at 8:00 AM" or "Monday at 8:00 AM", in the member's zone. */
export const describeReopening = (
  time: Date,
  zone: string,
  now: Date,
): string => {
  const day = dayIn(time, zone);
  const nearName = ['today', 'tomorrow'][daysBetween(dayIn(now, zone), day)];

  return `${nearName ?? formatDay(day, 'dddd')} at ${formatTime(time, zone)}`;
};
