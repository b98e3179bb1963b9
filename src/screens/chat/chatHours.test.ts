import {
  chatReopensAt,
  describeChatHours,
  describeReopening,
} from './chatHours';

const NEW_YORK = 'America/New_York';
const THURSDAY = new Date('2027-01-07T15:00:00Z');

const open = (weekdays: number[], from: number, to: number) =>
  weekdays.map(weekday => ({
    weekday,
    startMinute: from * 60,
    endMinute: to * 60,
  }));
const WORKING_WEEK = open([1, 2, 3, 4, 5], 8, 18);

test.each([
  ['Mon–Fri, 8 AM–6 PM EST', WORKING_WEEK],
  [
    'Mon–Fri, 8 AM–6 PM; Sat, 9:30 AM–1 PM EST',
    [...open([6], 9.5, 13), ...WORKING_WEEK],
  ],
  ['Mon, 8 AM–6 PM; Wed, 8 AM–6 PM EST', open([1, 3], 8, 18)],
  [
    'Mon, 8 AM–12 PM and 1 PM–5 PM EST',
    [...open([1], 13, 17), ...open([1], 8, 12)],
  ],
  [null, []],
])('the hours read as %j', (words, chatHours) => {
  expect(describeChatHours({ chatHours, timezone: NEW_YORK }, THURSDAY)).toBe(
    words,
  );
});

test.each([
  ['as the day begins', '2027-01-07T13:00:00Z', undefined],
  ['before the day begins', '2027-01-07T12:59:00Z', '2027-01-07T13:00:00.000Z'],
  ['as the day ends', '2027-01-07T23:00:00Z', '2027-01-08T13:00:00.000Z'],
  [
    'over a weekend when the clocks change',
    '2027-03-13T15:00:00Z',
    '2027-03-15T12:00:00.000Z',
  ],
])('%s, at %s, chat reopens at %s', (_when, now, reopening) => {
  const clinic = { chatHours: WORKING_WEEK, timezone: NEW_YORK };

  expect(chatReopensAt(clinic, new Date(now))?.toISOString()).toBe(reopening);
});

test('the reopening is told in the member’s own zone', () => {
  const monday = new Date('2027-01-11T13:00:00Z');

  expect(describeReopening(monday, 'America/Los_Angeles', THURSDAY)).toBe(
    'Monday at 5:00\u00A0AM',
  );
});
