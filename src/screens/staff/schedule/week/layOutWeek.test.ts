import { layOutWeek, scaleOf } from './layOutWeek';

const layOut = (week: object) =>
  layOutWeek({ zone: 'UTC', shifts: [], timeOff: [], ...week }, '2027-01-11');

test('the axis grows to hold an evening shift', () => {
  const { axis } = layOut({
    shifts: [{ start: '2027-01-11T15:00Z', end: '2027-01-11T20:30Z' }],
  });

  expect(axis).toEqual({ from: 9 * 60, to: 21 * 60 });
});

test('hours that pass the provider’s midnight show on both days', () => {
  const { days } = layOut({
    shifts: [{ start: '2027-01-11T22:00Z', end: '2027-01-12T01:00Z' }],
  });

  expect(days.slice(0, 2)).toMatchObject([
    { shifts: [{ from: 22 * 60, to: 24 * 60 }] },
    { shifts: [{ from: 0, to: 60 }] },
  ]);
});

test('only a day that time off covers wholly is off', () => {
  const { days } = layOut({
    timeOff: [{ start: '2027-01-11T12:00Z', end: '2027-01-13T00:00Z' }],
  });

  expect(days.filter(day => day.isOff).map(({ day }) => day)).toEqual([
    '2027-01-12',
  ]);
});

test('time off that runs past the axis is drawn only as far as its end', () => {
  const { spanOf } = scaleOf({ from: 9 * 60, to: 17 * 60 }, 200);

  expect(spanOf({ from: 15 * 60, to: 24 * 60 })).toEqual({
    left: 150,
    width: 50,
  });
});
