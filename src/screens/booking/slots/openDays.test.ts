import { aFewOf, groupByDay, localDays } from './openDays';

const minutesAt = time => Date.parse(time) / 60_000;

test('an evening opening stays on its local day', () => {
  const days = groupByDay(
    [minutesAt('2027-01-09T03:00Z')],
    localDays({ from: '2027-01-08', to: '2027-01-09' }, 'America/Los_Angeles'),
  );

  expect(days).toMatchObject([{ day: '2027-01-08' }]);
});

test.each([
  ['2027-03-14', '2027-03-14T00:00-05:00', '2027-03-14T23:45-04:00'],
  ['2027-11-07', '2027-11-07T00:00-04:00', '2027-11-07T23:45-05:00'],
])(
  '%s, when the clocks change, ends at its own midnight',
  (day, first, last) => {
    const starts = [minutesAt(first), minutesAt(last)];

    const [firstDay] = groupByDay(
      [...starts, minutesAt(last) + 15],
      localDays({ from: day, to: day }, 'America/New_York'),
    );

    expect(firstDay).toEqual({ day, starts });
  },
);

test('a full day shows its first time, one on the hour and its last', () => {
  expect(aFewOf([555, 570, 585, 600, 615])).toEqual([555, 600, 615]);
});

test('a day with two times shows both', () => {
  expect(aFewOf([555, 570])).toEqual([555, 570]);
});
