import { ALDER_HOUSE, MILLPOND } from '../../builders/catalog';
import { insertWeeklyHours } from '../../builders/hours';
import { at, hold, openStarts, SEARCH } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member;

beforeEach(async () => {
  member = await clinic.member();
});

const times = (...list) => list.map(time => at(time));
const span = (provider, from, to) => ({
  providerId: provider.id,
  startsAt: at(from),
  endsAt: at(to),
});

test('slots start every 15 minutes and end within the hours', async () => {
  await clinic.provider({ restMinutes: 10, hours: { from: 9, to: 10 } });

  expect(await openStarts(member)).toEqual(times('09:00', '09:15', '09:30'));
});

test('rest is kept clear before and after a booked visit', async () => {
  const provider = await clinic.provider({
    restMinutes: 10,
    hours: { from: 9, to: 11.5 },
  });
  await clinic.bookedVisit({ provider, startsAt: at('10:00') });

  expect(await openStarts(member)).toEqual(
    times('09:00', '09:15', '10:45', '11:00'),
  );
});

test('time off takes its times away', async () => {
  const provider = await clinic.provider({ hours: { from: 9, to: 11 } });
  await clinic.db
    .insertInto('timeOff')
    .values(span(provider, '09:30', '10:30'))
    .execute();

  expect(await openStarts(member)).toEqual(times('09:00', '10:30'));
});

test('a visit may run from weekly hours into a one-off block', async () => {
  const provider = await clinic.provider({ hours: { from: 9, to: 9.5 } });
  await clinic.db
    .insertInto('availabilityBlocks')
    .values({ ...span(provider, '09:30', '10:00'), mode: 'virtual' })
    .execute();

  expect(await openStarts(member)).toEqual(times('09:00', '09:15', '09:30'));
});

test.each([
  ['09:00:00', '11:00'],
  ['09:00:01', '11:15'],
])('at %s the first slot is %s', async (time, first) => {
  await clinic.provider({ hours: {} });
  clinic.clock.set(at(time));

  expect((await openStarts(member))[0]).toBe(at(first));
});

test.each([
  [
    'isn’t licensed where the member will be',
    { licensedStates: ['CA'], hours: {} },
  ],
  ['doesn’t offer the service', { serviceIds: ['sleep'], hours: {} }],
  ['works only in person', { hours: { locationId: ALDER_HOUSE } }],
])('a provider who %s has no virtual slots', async (_why, details) => {
  await clinic.provider(details);

  expect(await openStarts(member)).toEqual([]);
});

test('an in-person visit needs no license in the member’s own state', async () => {
  await clinic.provider({
    hours: { from: 9, to: 9.5, locationId: ALDER_HOUSE },
  });

  expect(await openStarts(member, { mode: 'in_person', state: 'TX' })).toEqual(
    times('09:00'),
  );
});

test('in-person days and hours are the location’s', async () => {
  const provider = await clinic.provider({
    hours: { locationId: ALDER_HOUSE },
  });
  await insertWeeklyHours(clinic.context, provider.id, {
    from: 22,
    to: 22.5,
    locationId: MILLPOND,
  });

  expect(
    await openStarts(member, { mode: 'in_person', locationId: MILLPOND }),
  ).toEqual([at('01:00', '2027-01-09')]);
});

test('virtual days are the member’s', async () => {
  await clinic.provider({ hours: { from: 16, to: 16.5 } });

  expect(await openStarts(member, { zone: 'Pacific/Guam' })).toEqual([
    at('16:00', '2027-01-07'),
  ]);
});

test.each([
  ['2027-03-07', 14],
  ['2027-03-14', 13],
  ['2027-10-31', 13],
  ['2027-11-07', 14],
])(
  'on Sunday %s, 9:00 is %i:00 UTC and 14:00 is five hours later',
  async (day, hour) => {
    clinic.clock.set(`${day}T00:00:00Z`);
    const provider = await clinic.provider({
      hours: { weekdays: [7], from: 9, to: 9.5 },
    });
    await insertWeeklyHours(clinic.context, provider.id, {
      weekdays: [7],
      from: 14,
      to: 14.5,
    });

    expect(
      await openStarts(await clinic.member(), { from: day, to: day }),
    ).toEqual([`${day}T${hour}:00:00.000Z`, `${day}T${hour + 5}:00:00.000Z`]);
  },
);

test('a member still sees the time that they hold', async () => {
  await hold(member, await clinic.provider({ hours: {} }), at('10:00'));

  expect(await openStarts(member)).toContain(at('10:00'));
});

test('a member’s own visit with someone else takes its times away', async () => {
  await clinic.provider({ hours: { from: 9, to: 10 } });
  await clinic.bookedVisit({ member, startsAt: at('09:00') });

  expect(await openStarts(member)).toEqual(times('09:30'));
});

test('naming someone else’s visit as the one to move frees no time', async () => {
  const provider = await clinic.provider({ hours: { from: 9, to: 9.5 } });
  const { visit } = await clinic.bookedVisit({
    provider,
    startsAt: at('09:00'),
  });

  expect(await openStarts(member, { movingVisitId: visit.id })).toEqual([]);
});

test('an empty search gives the next opening', async () => {
  await clinic.provider({ hours: { weekdays: [3] } });

  expect((await member.get('/slots', SEARCH)).body).toMatchObject({
    schedules: [],
    nextOpening: { start: at('09:00', '2027-01-13') },
  });
});

test('a service’s next opening is found weeks ahead', async () => {
  const provider = await clinic.provider({ serviceIds: ['sleep'] });
  await clinic.db
    .insertInto('availabilityBlocks')
    .values({
      providerId: provider.id,
      mode: 'virtual',
      startsAt: at('09:00', '2027-03-01'),
      endsAt: at('10:00', '2027-03-01'),
    })
    .execute();

  expect((await member.get('/slots/next', { state: 'NY' })).body).toMatchObject(
    [{ serviceId: 'sleep', start: at('09:00', '2027-03-01') }],
  );
});

test('an empty search gives an opening that is weeks ahead', async () => {
  const provider = await clinic.provider({ hours: {} });
  await clinic.db
    .insertInto('timeOff')
    .values({
      providerId: provider.id,
      startsAt: clinic.clock.now(),
      endsAt: at('00:00', '2027-03-01'),
    })
    .execute();

  expect((await member.get('/slots', SEARCH)).body.nextOpening).toMatchObject({
    start: at('09:00', '2027-03-01'),
  });
});

test('a longer service has no next opening in a gap that fits a shorter one', async () => {
  await clinic.provider({
    serviceIds: ['sleep', 'adhd'],
    hours: { from: 9, to: 9.5 },
  });

  expect((await member.get('/slots/next', { state: 'NY' })).body).toMatchObject(
    [{ serviceId: 'sleep' }],
  );
});

test('a service’s next opening is the soonest of any provider’s', async () => {
  const sleep = from =>
    clinic.provider({ serviceIds: ['sleep'], hours: { from, to: 17 } });
  await sleep(14);
  const soonest = await sleep(12);
  await sleep(13);

  expect((await member.get('/slots/next', { state: 'NY' })).body).toMatchObject(
    [{ providerId: soonest.id }],
  );
});

test('a service’s next opening is not across the country', async () => {
  await clinic.provider({
    serviceIds: ['sleep'],
    hours: { locationId: MILLPOND },
  });
  await clinic.provider({
    serviceIds: ['sleep'],
    hours: { weekdays: [3], locationId: ALDER_HOUSE },
  });

  expect((await member.get('/slots/next', { state: 'NY' })).body).toMatchObject(
    [{ locationId: ALDER_HOUSE }],
  );
});

test('a search of more than 31 days is refused', async () => {
  expect(
    (await member.get('/slots', { ...SEARCH, to: '2027-02-08' })).body.message,
  ).toBe('Search up to 31 days at a time.');
});
