import type { Location } from '@andante/contract/catalog';
import type { Shift, TimeOff } from '@andante/contract/schedule';
import {
  addMinutes,
  dayIn,
  minutesBetween,
  startOfDay,
} from '@andante/contract/time';
import {
  formatDay,
  formatDayRange,
  formatMoment,
  formatTimeRange,
} from '../../../../utils/dates';

export const locationOf = (
  shift: Pick<Shift, 'locationId'>,
  locations: Location[],
) => locations.find(({ id }) => id === shift.locationId);

/** "Every Monday" or "Mon, Jan 11 only" */
export const describeDays = (shift: Shift): string =>
  formatDay(shift.day, shift.repeats ? '[Every] dddd' : 'ddd, MMM D [only]');

export const describeTimeOff = ({ start, end }: TimeOff, zone: string) => {
  const isMidnight = (time: string) =>
    minutesBetween(startOfDay(dayIn(time, zone), zone), time) === 0;
  const [first, last] = [dayIn(start, zone), dayIn(addMinutes(end, -1), zone)];
  const title = first === last ? formatDay(first) : formatDayRange(first, last);

  if (isMidnight(start) && isMidnight(end)) {
    return { title, subtitle: 'All day' };
  }
  return {
    title,
    subtitle:
      first === last
        ? formatTimeRange(start, end, zone)
        : `${formatMoment(start, zone)} to ${formatMoment(end, zone)}`,
  };
};
