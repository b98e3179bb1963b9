import { formatAgo } from './formatAgo';

const NOW = new Date('2027-01-07T14:00:00Z');

test.each([
  ['2027-01-07T14:02:00Z', 'Just now'],
  ['2027-01-07T13:01:00Z', '59 min ago'],
  ['2027-01-07T11:30:00Z', '2 h ago'],
  ['2027-01-07T03:00:00Z', 'Yesterday'],
  ['2026-12-17T14:00:00Z', 'Dec 17, 2026'],
])('at 9:00 in New York on January 7, %s reads “%s”', (time, words) => {
  expect(formatAgo(time, 'America/New_York', NOW)).toBe(words);
});
