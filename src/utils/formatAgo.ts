import { dayIn, minutesBetween } from '@andante/contract/time';
import { formatNearDay } from './dates';

/** "Just now", "5 min ago" or "2 h ago", and for an earlier day, that day. */
export const formatAgo = (time: string, zone: string, now: Date): string => {
  const minutes = Math.floor(minutesBetween(time, now));
  if (minutes < 1) {
    return 'Just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }

  const [day, today] = [dayIn(time, zone), dayIn(now, zone)];
  return day === today
    ? `${Math.floor(minutes / 60)} h ago`
    : formatNearDay(day, today);
};
