import type { TimeOff, Week } from '@andante/contract/schedule';
import { addDays, dayIn, DAY_MINUTES } from '@andante/contract/time';
import moment from 'moment-timezone';

/** Minutes after midnight by the provider's clock. */
export interface Stretch {
  from: number;
  to: number;
}

/** Where a stretch is drawn along its row, in points. */
export interface Span {
  left: number;
  width: number;
}

type WeekHours = Pick<Week, 'zone' | 'shifts' | 'timeOff'>;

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

/** The periods that touch a day, each with its stretch of that day. */
export const partsOn = <Period extends TimeOff>(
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

const rowOf = (day: string, { shifts, timeOff, zone }: WeekHours) => {
  const off = partsOn(day, timeOff, zone);
  const isOff = off.some(({ from, to }) => to - from === DAY_MINUTES);
  const open = isOff ? [] : partsOn(day, shifts, zone);

  // Time off is drawn only over hours.
  return { day, isOff, shifts: open, timeOff: open.length > 0 ? off : [] };
};

export type GridDay = ReturnType<typeof rowOf>;

/** The seven rows of the grid, and an axis of whole hours that holds every shift. */
export const layOutWeek = (week: WeekHours, monday: string) => {
  const days = Array.from({ length: 7 }, (_, index) =>
    rowOf(addDays(monday, index), week),
  );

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

/** Places minutes along an axis that is `width` points long. */
export const scaleOf = (axis: Stretch, width: number) => {
  const leftOf = (minute: number) => {
    const share = (minute - axis.from) / (axis.to - axis.from);
    return Math.min(1, Math.max(0, share)) * width;
  };
  const spanOf = ({ from, to }: Stretch): Span => ({
    left: leftOf(from),
    width: leftOf(to) - leftOf(from),
  });

  return { leftOf, spanOf };
};
