import { at, book, cancel, SEARCH } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, other, provider;

beforeEach(async () => {
  member = await clinic.memberWithCard();
  other = await clinic.memberWithCard();
  provider = await clinic.provider({
    hours: { weekdays: [5], from: 14, to: 15 },
  });
});

const fillTheDay = async () => [
  await book(other, provider, at('14:00')),
  await book(other, provider, at('14:30')),
];

const openingsToldOf = async () => {
  await clinic.runJobs();
  const notices = await clinic.db
    .selectFrom('notices')
    .select('subject')
    .where('userId', '=', member.id)
    .execute();
  return notices.flatMap(({ subject }) => subject.opening?.start ?? []);
};

test('cancellations that match send one notice, with the time', async () => {
  const [first, second] = await fillTheDay();
  await member.post('/alerts', SEARCH);

  await cancel(other, first);
  await cancel(other, second);

  expect(await openingsToldOf()).toEqual([at('14:00')]);
});

test('a cancellation on another day sends none', async () => {
  const [first] = await fillTheDay();
  await member.post('/alerts', {
    ...SEARCH,
    from: '2027-01-09',
    to: '2027-01-10',
  });

  await cancel(other, first);

  expect(await openingsToldOf()).toEqual([]);
});

test('a stopped alert sends none', async () => {
  const [first] = await fillTheDay();
  const alert = await member.post('/alerts', SEARCH);
  await member.delete(`/alerts/${alert.body.id}`);

  await cancel(other, first);

  expect(await openingsToldOf()).toEqual([]);
});

test.each([
  ['14:30', '14:00', [at('14:00')]],
  ['14:00', '14:30', []],
])(
  'with a visit at %s, a cancellation at %s tells of %j',
  async (mine, theirs, told) => {
    const visit = await book(member, provider, at(mine));
    const cancelled = await book(other, provider, at(theirs));
    await member.post('/alerts', { ...SEARCH, movingVisitId: visit.id });

    await cancel(other, cancelled);

    expect(await openingsToldOf()).toEqual(told);
  },
);

test('asking twice makes one alert', async () => {
  await Promise.all([
    member.post('/alerts', SEARCH),
    member.post('/alerts', SEARCH),
  ]);

  expect((await member.get('/alerts')).body).toHaveLength(1);
});

test.each([
  [at('23:59'), 1],
  [at('00:00', '2027-01-09'), 0],
])('at %s an alert for 8 January counts %i', async (time, count) => {
  await member.post('/alerts', SEARCH);
  clinic.clock.set(time);

  expect((await member.get('/alerts')).body).toHaveLength(count);
});

test.each(['providerId', 'locationId'])(
  'an alert with an unknown %s is refused',
  async field => {
    const { body } = await member.post('/alerts', {
      ...SEARCH,
      [field]: member.id,
    });

    expect(body.fields).toHaveProperty(field);
  },
);
