import { firstDayToOffer, followUpDay } from './summaries';

const TODAY = '2027-01-07';

test('six weeks on falls on the same weekday', () => {
  expect(followUpDay(TODAY, 6)).toBe('2027-02-18');
});

test.each([
  ['in six weeks', '2027-02-18', '2027-02-15'],
  ['tomorrow', '2027-01-08', TODAY],
  ['last month', '2026-12-01', TODAY],
  ['on the last day that can be booked', '2027-04-07', '2027-04-04'],
  ['later than can be booked', '2027-04-08', TODAY],
])('times for a follow-up due %s (%s) start on %s', (_when, due, first) => {
  expect(firstDayToOffer(due, TODAY)).toBe(first);
});
