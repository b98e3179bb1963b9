import {
  type Shift,
  type TimeOff,
  type Week,
} from '@andante/contract/schedule';
import { addDays, dayIn, DAY_MINUTES } from '@andante/contract/time';
import moment from 'moment-timezone';

/** Minutes after midnight by the provider's clock. */
export interface Stretch {
  from: number;
  to: number;
}

export interface GridDay {
  day: string;
  shifts: (Stretch & Shift)[];
  timeOff: (Stretch & TimeOff)[];
  isOff: boolean;
}

const USUAL_DAY: Stretch = { from: 9 * 60, to: 17 * 60 };
const MAX_AXIS_STEPS = 4;

const minuteOn = (day: string, time: string, zone: string) => {
  const itsDay = dayIn(time, zone);
  if (itsDay !== day) {
    return itsDay < day ? 0 : DAY_MINUTES;
  }

  const clock = moment.tz(time, zone);
  return clock.hours() * 60 + clock.minutes();
};

const partsOn = <Period extends TimeOff>(
  day: string,
  periods: Period[],
  zone: string,
) =>
  periods
    .map(period => ({
      ...period,
      from: minuteOn(day, period.start, zone),
      to: minuteOn(day, period.end, zone),
    }))
    .filter(part => part.from < part.to);

/** The seven rows of the grid, and an axis of whole hours that holds every shift. */
export const layOutWeek = (
  week: Pick<Week, 'zone' | 'shifts' | 'timeOff'>,
  monday: string,
) => {
  const days = Array.from({ length: 7 }, (_, index): GridDay => {
    const day = addDays(monday, index);
    const timeOff = partsOn(day, week.timeOff, week.zone);

    return {
      day,
      shifts: partsOn(day, week.shifts, week.zone),
      timeOff,
      isOff: timeOff.some(({ from, to }) => to - from === DAY_MINUTES),
    };
  });

  const stretches = [USUAL_DAY, ...days.flatMap(day => day.shifts)];
  const firstHour = Math.floor(
    Math.min(...stretches.map(({ from }) => from)) / 60,
  );
  const hours =
    Math.ceil(Math.max(...stretches.map(({ to }) => to)) / 60) - firstHour;
  const step = Math.ceil(hours / MAX_AXIS_STEPS);

  return {
    days,
    axis: { from: firstHour * 60, to: (firstHour + hours) * 60 },
    ticks: Array.from(
      { length: Math.floor(hours / step) + 1 },
      (_, index) => (firstHour + index * step) * 60,
    ),
  };
};
