import { addMinutes } from './time';
import { visitStatus } from './visits';
import { markedStatus, statusProblem } from './visitStatus';

const START = '2027-01-07T19:00:00.000Z';
const BOOKED = {
  status: 'booked',
  start: START,
  delayMinutes: 0,
  arrivedAt: null,
} as const;
const SECOND = 1 / 60;

const minutesIn = (minutes: number) => addMinutes(START, minutes);

test('a visit only ever moves forward', () => {
  const legalSteps = visitStatus.options.flatMap(status =>
    markedStatus.options
      .filter(
        next => !statusProblem({ ...BOOKED, status }, next, minutesIn(20)),
      )
      .map(next => `${status} > ${next}`),
  );

  expect(legalSteps).toEqual([
    'booked > checked_in',
    'booked > in_progress',
    'booked > no_show',
    'checked_in > in_progress',
    'in_progress > completed',
  ]);
});

test('a member who is exactly 15 minutes late is not yet a no-show', () => {
  expect(statusProblem(BOOKED, 'no_show', minutesIn(15))).toMatch(
    'Wait until 15 minutes',
  );
});

test('a member can be marked a no-show a second past 15 minutes', () => {
  expect(statusProblem(BOOKED, 'no_show', minutesIn(15 + SECOND))).toBeNull();
});

test('a delay that the provider announced gives the member that much longer', () => {
  const delayed = { ...BOOKED, delayMinutes: 10 };

  expect(statusProblem(delayed, 'no_show', minutesIn(25))).toMatch(
    'Wait until 25 minutes',
  );
});

test('a member who arrived is never a no-show', () => {
  const arrived = { ...BOOKED, arrivedAt: START };

  expect(statusProblem(arrived, 'no_show', minutesIn(600))).toMatch('arrived');
});

test('a visit can be started an hour early', () => {
  expect(statusProblem(BOOKED, 'in_progress', minutesIn(-60))).toBeNull();
});

test('a visit can’t be started more than an hour early', () => {
  expect(statusProblem(BOOKED, 'in_progress', minutesIn(-60 - SECOND))).toMatch(
    '60 minutes early',
  );
});
