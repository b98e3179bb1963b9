import { describeTrend, moodTrend, summarizeTrend } from './moods';

const WEEK = { today: '2027-01-07', zone: 'America/New_York', length: 7 };

const trendOf = (moods: Record<string, number>) =>
  moodTrend(
    Object.entries(moods).map(([createdAt, mood]) => ({
      id: createdAt,
      createdAt,
      mood,
    })),
    WEEK,
  );

test('an evening entry counts for the day in the phone’s zone', () => {
  const { points } = trendOf({ '2027-01-07T03:30:00Z': 4 });

  expect(points).toEqual([{ day: '2027-01-06', mood: 4 }]);
});

test('entries on one day are averaged', () => {
  const { points } = trendOf({
    '2027-01-07T14:00:00Z': 2,
    '2027-01-07T20:00:00Z': 5,
  });

  expect(points).toEqual([{ day: '2027-01-07', mood: 3.5 }]);
});

test('an entry from before the period is left out', () => {
  const trend = trendOf({ '2026-12-31T15:00:00Z': 3 });

  expect(summarizeTrend(trend)).toBe('No entries in the last 7 days.');
});

test('the description names each day’s mood, oldest first', () => {
  const trend = trendOf({
    '2027-01-07T15:00:00Z': 4,
    '2027-01-01T15:00:00Z': 1,
  });

  expect(describeTrend(trend)).toBe(
    'Mood chart, last 7 days. Friday, January 1: Rough. Thursday, January 7: Good.',
  );
});
