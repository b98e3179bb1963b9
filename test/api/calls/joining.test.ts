import { createHmac } from 'node:crypto';
import { at, move } from '../../support/booking';
import { callOn, IN_FIVE_MINUTES } from '../../support/calls';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const TURN_SECRET = 'shared with coturn';
const clinic = setUpClinic({
  settings: { TURN_URLS: 'turn:turn.clinic.invalid', TURN_SECRET },
});

const openVisit = async (details = {}) => {
  const { member, provider, visit } = await clinic.bookedVisit({
    ...IN_FIVE_MINUTES,
    ...details,
  });

  return {
    member,
    provider,
    visit,
    path: `/appointments/${visit.id}`,
    memberSide: callOn(await member.connect(), visit),
    providerSide: callOn(await provider.connect(), visit),
    visitNow: async () =>
      (await provider.get(`/appointments/${visit.id}`)).body,
    arrivals: async () => (await provider.get('/calls/arrivals')).body,
  };
};

describe('the join window of a visit from 9:05 to 9:35', () => {
  test.each([
    ['08:54', {}, 'too_early'],
    ['08:55', {}, 'admitted'],
    ['09:50', {}, 'admitted'],
    ['09:51', {}, 'call_closed'],
    ['10:10', { delayMinutes: 20 }, 'admitted'],
    ['12:00', { status: 'in_progress' }, 'admitted'],
    ['09:05', { status: 'held' }, 'call_closed'],
    ['09:05', { status: 'cancelled' }, 'call_closed'],
    ['09:05', { status: 'completed' }, 'call_closed'],
  ])('at %s with %j: %s', async (time, details, outcome) => {
    const { memberSide } = await openVisit(details);
    clinic.clock.set(at(time, '2027-01-07'));

    const reply = await memberSide.join();

    expect(reply.ok ? 'admitted' : reply.error.code).toBe(outcome);
  });
});

test('an in-person visit has no call', async () => {
  const place = await clinic.db
    .selectFrom('locations')
    .select('id')
    .executeTakeFirstOrThrow();
  const { memberSide } = await openVisit({ locationId: place.id });

  expect((await memberSide.join()).error.code).toBe('not_virtual');
});

test('reaching the waiting room counts as arriving, and starts nothing', async () => {
  const { memberSide, visitNow } = await openVisit();

  await memberSide.join();

  expect(await visitNow()).toMatchObject({
    status: 'booked',
    arrivedAt: clinic.clock.now().toISOString(),
  });
});

test('a provider alone in the call leaves the visit booked', async () => {
  const { providerSide, visitNow } = await openVisit();

  await providerSide.join();

  expect(await visitNow()).toMatchObject({ status: 'booked', arrivedAt: null });
});

test('the visit is in progress when both join at the same moment', async () => {
  const { memberSide, providerSide, visitNow } = await openVisit();

  await Promise.all([memberSide.join(), providerSide.join()]);

  expect((await visitNow()).status).toBe('in_progress');
});

test('TURN credentials are signed with the shared secret and last an hour', async () => {
  const { memberSide } = await openVisit();
  const username = `${Date.parse('2027-01-07T15:00:00Z') / 1000}:${memberSide.seatId}`;

  const { result } = await memberSide.join();

  expect(result.iceServers).toEqual([
    {
      urls: ['turn:turn.clinic.invalid'],
      username,
      credential: createHmac('sha1', TURN_SECRET)
        .update(username)
        .digest('base64'),
    },
  ]);
});

describe('who is waiting', () => {
  test('the provider sees a member in the waiting room', async () => {
    const { memberSide, visit, arrivals } = await openVisit();

    await memberSide.join();

    expect(await arrivals()).toEqual([
      { visitId: visit.id, isWaiting: true, phoneToCall: null },
    ]);
  });

  test('another provider sees nobody', async () => {
    const { memberSide } = await openVisit();
    const stranger = await clinic.provider();

    await memberSide.join();

    expect((await stranger.get('/calls/arrivals')).body).toEqual([]);
  });

  test('a member who left is no longer waiting', async () => {
    const { memberSide, arrivals } = await openVisit();
    await memberSide.join();

    await memberSide.leave();

    expect(await arrivals()).toMatchObject([{ isWaiting: false }]);
  });

  test.each([
    [{ isPaused: false }, 1, false],
    [{ isPaused: true }, 10, true],
    [{ isPaused: true }, 11, false],
  ])(
    'a phone with %j that is silent for %i min: waiting is %s',
    async (devices, minutes, isWaiting) => {
      const { memberSide, arrivals } = await openVisit();
      await memberSide.join(devices);

      clinic.clock.advance({ minutes });

      expect(await arrivals()).toMatchObject([{ isWaiting }]);
    },
  );
});

describe('a second device', () => {
  test('tells the first that it has taken over', async () => {
    const { member, memberSide, visit } = await openVisit();
    await memberSide.join();
    const told = nextEvent(memberSide.socket, 'call:replaced');

    await callOn(await member.connect(), visit).join();

    await expect(told).resolves.toBeUndefined();
  });

  test('keeps the seat when the first checks in', async () => {
    const { member, memberSide, visit } = await openVisit();
    await memberSide.join();
    await callOn(await member.connect(), visit).join();

    expect((await memberSide.stay()).error.code).toBe('seat_taken');
  });

  test('keeps the seat when the first leaves', async () => {
    const { member, memberSide, visit, arrivals } = await openVisit();
    await memberSide.join();
    await callOn(await member.connect(), visit).join();

    await memberSide.leave();

    expect(await arrivals()).toMatchObject([{ isWaiting: true }]);
  });
});

describe('the member’s state', () => {
  test('one where the provider has no license shows as a mismatch', async () => {
    const { member, path, visitNow } = await openVisit();

    await member.put(`${path}/member-state`, { state: 'new jersey' });

    expect(await visitNow()).toMatchObject({
      memberState: 'NJ',
      licenseMismatch: true,
    });
  });

  test('it can’t be rewritten after the visit', async () => {
    const { member, path } = await openVisit({ status: 'completed' });

    const reply = await member.put(`${path}/member-state`, { state: 'NJ' });

    expect(reply.body.code).toBe('call_closed');
  });
});

describe('asking for a phone call', () => {
  const REQUEST = { phone: '(518) 555-0142' };

  test('shows the provider the number', async () => {
    const { member, path, arrivals } = await openVisit();

    await member.put(`${path}/phone-request`, REQUEST);

    expect(await arrivals()).toMatchObject([{ phoneToCall: '+15185550142' }]);
  });

  test('rules out a no-show', async () => {
    const { member, provider, path } = await openVisit();
    await member.put(`${path}/phone-request`, REQUEST);
    clinic.clock.advance({ minutes: 30 });

    const reply = await provider.put(`${path}/status`, { status: 'no_show' });

    expect(reply.status).toBe(409);
  });

  test.each([
    ['', 'Enter the number that we should call.'],
    ['555-0142', 'Enter a 10-digit US number, like (518) 555-0142.'],
  ])('with the number "%s" says what is wrong', async (phone, message) => {
    const { member, path } = await openVisit();

    const reply = await member.put(`${path}/phone-request`, { phone });

    expect(reply.body.fields).toEqual({ phone: message });
  });

  test('can be withdrawn', async () => {
    const { member, path, arrivals } = await openVisit();
    await member.put(`${path}/phone-request`, REQUEST);

    await member.delete(`${path}/phone-request`);

    expect(await arrivals()).toMatchObject([{ phoneToCall: null }]);
  });

  test('does not follow the visit to a new time', async () => {
    const { member, provider, visit, path, memberSide, arrivals } =
      await openVisit({
        provider: await clinic.provider({ hours: {} }),
        delayMinutes: 20,
      });
    const later = at('11:30', '2027-01-07');
    await member.put(`${path}/phone-request`, REQUEST);

    await move(member, visit, provider, later);
    clinic.clock.set(later);
    await memberSide.join();

    expect(await arrivals()).toMatchObject([{ phoneToCall: null }]);
  });

  test('is not possible for someone else’s visit', async () => {
    const { path } = await openVisit();
    const stranger = await clinic.member();

    expect((await stranger.put(`${path}/phone-request`, REQUEST)).status).toBe(
      404,
    );
  });
});
