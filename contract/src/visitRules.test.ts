import { canChangeForFree, canJoin } from './visitRules';

const visit = {
  status: 'booked',
  mode: 'virtual',
  start: '2027-01-08T14:00:00Z',
  end: '2027-01-08T14:30:00Z',
  delayMinutes: 0,
  arrivedAt: null,
  nonRefundable: false,
};
const on8th = time => new Date(`2027-01-08T${time}Z`);

test.each([
  ['13:49:59', false],
  ['13:50:00', true],
  ['14:45:00', true],
  ['14:45:01', false],
])('at %s, Join for 14:00–14:30 is %s', (time, isOpen) => {
  expect(canJoin(visit, on8th(time))).toBe(isOpen);
});

test('an announced delay keeps Join open for longer', () => {
  expect(canJoin({ ...visit, delayMinutes: 10 }, on8th('14:55:00'))).toBe(true);
});

test('Join stays open while the visit is in progress', () => {
  expect(canJoin({ ...visit, status: 'in_progress' }, on8th('16:00:00'))).toBe(
    true,
  );
});

test('an in-person visit has no Join', () => {
  expect(canJoin({ ...visit, mode: 'in_person' }, on8th('14:00:00'))).toBe(
    false,
  );
});

test.each([
  ['14:00:00', true],
  ['14:00:01', false],
])('at %s the day before, a free change is %s', (time, isFree) => {
  expect(canChangeForFree(visit, new Date(`2027-01-07T${time}Z`))).toBe(isFree);
});

test.each([
  [15, false],
  [16, true],
])(
  'with a delay of %i minutes, a free change is %s',
  (delayMinutes, isFree) => {
    expect(
      canChangeForFree({ ...visit, delayMinutes }, on8th('13:55:00')),
    ).toBe(isFree);
  },
);

test.each([
  ['14:15:00', false],
  ['14:15:01', true],
])('for a member still waiting at %s, a free change is %s', (time, isFree) => {
  expect(
    canChangeForFree(
      { ...visit, arrivedAt: '2027-01-08T13:55:00Z' },
      on8th(time),
    ),
  ).toBe(isFree);
});

test('a member who never came gets no free change', () => {
  expect(canChangeForFree(visit, on8th('14:20:00'))).toBe(false);
});
