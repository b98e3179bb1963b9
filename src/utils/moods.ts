import type { MoodPoint } from '@andante/contract/journal';
import { addDays, dayIn } from '@andante/contract/time';
import { formatDay } from './dates';
import { countOf } from './words';

export const MOOD_NAMES = ['Rough', 'Low', 'Okay', 'Good', 'Great'];

/** An average takes the name of the nearest mood. */
export const moodName = (mood: number): string =>
  MOOD_NAMES[Math.round(mood) - 1];

export interface MoodTrend {
  /** Every day of the period, oldest first. */
  days: string[];
  /** The days that have an entry, each with its average mood. */
  points: { day: string; mood: number }[];
}

const average = (points: { mood: number }[]) =>
  points.reduce((sum, point) => sum + point.mood, 0) / points.length;

export const moodTrend = (
  moods: MoodPoint[],
  period: { today: string; zone: string; length: number },
): MoodTrend => {
  const { today, zone, length } = period;
  const dated = moods.map(({ createdAt, mood }) => ({
    day: dayIn(createdAt, zone),
    mood,
  }));
  const days = Array.from({ length }, (_, index) =>
    addDays(today, index + 1 - length),
  );

  const points = days.flatMap(day => {
    const ofDay = dated.filter(point => point.day === day);
    return ofDay.length > 0 ? [{ day, mood: average(ofDay) }] : [];
  });
  return { days, points };
};

/** "Okay on average, over 5 days with an entry." */
export const summarizeTrend = ({ days, points }: MoodTrend): string =>
  points.length === 0
    ? `No entries in the last ${days.length} days.`
    : `${moodName(average(points))} on average, over ${countOf(points.length, 'day')} with an entry.`;

/** All that the chart draws, in words. */
export const describeTrend = ({ days, points }: MoodTrend): string => {
  const moods = points.map(
    ({ day, mood }) => `${formatDay(day, 'dddd, MMMM D')}: ${moodName(mood)}.`,
  );
  return `Mood chart, last ${days.length} days. ${moods.join(' ') || 'No entries.'}`;
};
