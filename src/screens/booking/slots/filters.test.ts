import { firstFilters, rangeFrom, reconcile } from './filters';

const today = '2027-01-07';
const booking = {
  state: 'NY',
  service: { id: 'uti', modes: ['virtual', 'in_person'] },
  catalog: {
    locations: [
      {
        id: 'alder',
        addressText: 'Fernhill, NY',
        timezone: 'America/New_York',
      },
      {
        id: 'millpond',
        addressText: 'Larkfield, CA',
        timezone: 'America/Los_Angeles',
      },
    ],
    providers: [
      {
        id: 'okafor',
        serviceIds: ['uti'],
        licensedStates: ['NY'],
        locationIds: ['alder'],
      },
      {
        id: 'tran',
        serviceIds: ['uti'],
        licensedStates: ['CA'],
        locationIds: ['millpond'],
      },
    ],
  },
};

const open = (params, state = 'NY') =>
  firstFilters({ ...booking, state }, params, {
    today,
    zone: 'America/New_York',
  });

test('a search starts with the coming week, by video', () => {
  expect(open({})).toEqual({
    mode: 'virtual',
    state: 'NY',
    from: today,
    to: '2027-01-13',
  });
});

test('it starts in person when nobody is licensed where the member is', () => {
  expect(open({}, 'VT').mode).toBe('in_person');
});

test('answers that ruled out video outrank a wish for it', () => {
  expect(open({ mode: 'virtual', inPersonOnly: true }).mode).toBe('in_person');
});

test('in person, it starts at the location near the member', () => {
  expect(open({ mode: 'in_person' }).locationId).toBe('alder');
});

test('a wanted provider is kept though they work elsewhere', () => {
  expect(open({ mode: 'in_person', providerId: 'tran' }).providerId).toBe(
    'tran',
  );
});

test('changing state lets go of a provider who isn’t licensed there', () => {
  const filters = { ...open({ providerId: 'okafor' }), state: 'CA' };

  expect(reconcile(booking, filters).providerId).toBeUndefined();
});

test.each([
  [
    'starts no earlier than today',
    '2027-01-01',
    7,
    { from: today, to: '2027-01-13' },
  ],
  ['holds at most 31 days', today, 60, { from: today, to: '2027-02-06' }],
  [
    'ends 90 days ahead at the latest',
    '2027-04-05',
    7,
    { from: '2027-04-05', to: '2027-04-07' },
  ],
  ['never ends before it starts', today, -3, { from: today, to: today }],
])('a range %s', (_rule, from, days, range) => {
  expect(rangeFrom(from, days, today)).toEqual(range);
});
