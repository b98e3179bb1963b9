import moment from 'moment-timezone';

/** "$75.00" */
export const inDollars = (cents: number): string =>
  `$${(cents / 100).toFixed(2)}`;

/** "January 7, 2027 at 2:30 PM EST" */
export const inFull = (time: Date | string, zone: string): string =>
  moment.tz(time, zone).format('MMMM D, YYYY [at] h:mm A z');
