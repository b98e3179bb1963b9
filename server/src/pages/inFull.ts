import { addMinutes } from '@andante/contract/time';
import moment from 'moment-timezone';

// Node may not know every zone name that a phone gives, so moment supplies the offset.
const WALL_CLOCK = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

/** "January 7, 2027 at 2:30 PM EST". A data copy has thousands, which moment formats too slowly. */
export const inFull = (time: Date | string, zoneName: string): string => {
  const zone = moment.tz.zone(zoneName);
  if (!zone) {
    throw new Error(`Unknown time zone ${zoneName}`);
  }

  const timestamp = new Date(time).getTime();
  const shown = addMinutes(time, -zone.utcOffset(timestamp));
  return `${WALL_CLOCK.format(shown)} ${zone.abbr(timestamp)}`;
};
