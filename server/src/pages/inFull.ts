import moment from 'moment-timezone';

/** "January 7, 2027 at 2:30 PM EST" */
export const inFull = (time: Date | string, zone: string): string =>
  moment.tz(time, zone).format('MMMM D, YYYY [at] h:mm A z');
