import { insertTopics } from '../../builders/topics';
import {
  at,
  book,
  hold,
  openStarts,
  pay,
  TOMORROW,
} from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const DAY = { day: TOMORROW, zone: 'America/New_York' };
const REASON = 'I’m unwell.';

const visitAt = (time, details = {}) =>
  clinic.bookedVisit({ startsAt: new Date(time), ...details });
const dayOf = async provider => (await provider.get('/schedule/day', DAY)).body;
const mark = (person, visit, status) =>
  person.put(`/appointments/${visit.id}/status`, { status });
const cancelDay = (provider, reason = REASON) =>
  provider.post('/schedule/day/cancel', { ...DAY, reason });

describe('a provider’s day', () => {
  test('runs from midnight to midnight in the zone asked for', async () => {
    const { provider } = await visitAt(at('23:30', '2027-01-07'));
    for (const time of [at('23:30'), at('00:00'), at('00:00', '2027-01-09')]) {
      await visitAt(time, { provider });
    }

    const starts = (await dayOf(provider)).map(visit => visit.start);

    expect(starts).toEqual([at('00:00'), at('23:30')]);
  });

  test('has each member’s topics in their order', async () => {
    const { provider, visit } = await visitAt(at('10:00'));
    await insertTopics(clinic.context, visit, ['Cramps', 'Flow']);

    expect((await dayOf(provider))[0].topics).toEqual(['Cramps', 'Flow']);
  });

  test('leaves out holds', async () => {
    const { provider } = await visitAt(at('10:00'), { status: 'held' });

    expect(await dayOf(provider)).toEqual([]);
  });

  test('leaves out other providers’ visits', async () => {
    await visitAt(at('10:00'));

    expect(await dayOf(await clinic.provider())).toEqual([]);
  });

  test('is audited for each member on it', async () => {
    const { provider, member } = await visitAt(at('10:00'));

    await dayOf(provider);

    expect(
      await clinic.db.selectFrom('auditLog').selectAll().execute(),
    ).toMatchObject([
      { actorId: provider.id, memberId: member.id, action: 'read' },
    ]);
  });
});

describe('marking a visit', () => {
  test('checking in records the arrival', async () => {
    const { provider, member, visit } = await clinic.bookedVisit({
      startsInHours: 0.25,
    });

    await mark(provider, visit, 'checked_in');

    expect((await member.get(`/appointments/${visit.id}`)).body).toMatchObject({
      status: 'checked_in',
      arrivedAt: clinic.clock.now().toISOString(),
    });
  });

  test('a step out of order is refused with the reason', async () => {
    const { provider, visit } = await clinic.bookedVisit({ startsInHours: 0 });

    expect(await mark(provider, visit, 'completed')).toMatchObject({
      status: 409,
      body: { message: 'Only a visit in progress can be completed.' },
    });
  });

  test('a no-show keeps the payment', async () => {
    const { provider, visit } = await clinic.bookedVisit({
      startsInHours: -0.5,
    });

    expect((await mark(provider, visit, 'no_show')).body).toMatchObject({
      status: 'no_show',
      payment: { status: 'succeeded' },
    });
  });

  test('repeating a step is harmless', async () => {
    const { provider, visit } = await clinic.bookedVisit({
      startsInHours: -1,
      status: 'completed',
    });

    expect((await mark(provider, visit, 'completed')).status).toBe(200);
  });

  test('another provider can’t', async () => {
    const { visit } = await clinic.bookedVisit({ startsInHours: 0 });

    expect(
      (await mark(await clinic.provider(), visit, 'checked_in')).status,
    ).toBe(404);
  });

  test('its member can’t', async () => {
    const { member, visit } = await clinic.bookedVisit({ startsInHours: 0 });

    expect((await mark(member, visit, 'checked_in')).status).toBe(404);
  });
});

describe('cancelling a day', () => {
  test('refunds every visit in full, with the reason, though free changes have ended', async () => {
    const provider = await clinic.provider({ hours: {} });
    await book(await clinic.memberWithCard(), provider, at('09:00'));
    await book(await clinic.memberWithCard(), provider, at('14:00'));
    clinic.clock.set(at('20:00', '2027-01-07'));

    await cancelDay(provider);

    const refunded = {
      status: 'cancelled',
      cancellation: { reason: REASON },
      payment: { status: 'refunded', amountCents: 9000 },
    };
    expect(await dayOf(provider)).toMatchObject([refunded, refunded]);
  });

  test('tells the member', async () => {
    const { provider, member, visit } = await visitAt(at('10:00'));

    await cancelDay(provider);

    expect((await member.get('/notices')).body).toMatchObject([
      { subject: { kind: 'visit_changed', visitId: visit.id } },
    ]);
  });

  test('closes it to new bookings', async () => {
    await cancelDay(await clinic.provider({ hours: {} }));

    expect(await openStarts(await clinic.member())).toEqual([]);
  });

  test('stops a hold on it from being paid', async () => {
    const provider = await clinic.provider({ hours: {} });
    const member = await clinic.memberWithCard();
    const held = await hold(member, provider, at('10:00'));

    await cancelDay(provider);

    expect((await pay(member, held.body)).body.code).toBe('hold_expired');
  });

  test('leaves nothing booked, though members book at that very moment', async () => {
    const provider = await clinic.provider({ hours: {} });
    const times = ['09:00', '10:00', '11:00', '12:00'];
    const members = await Promise.all(times.map(() => clinic.memberWithCard()));
    const holds = await Promise.all(
      members.map((member, index) => hold(member, provider, at(times[index]))),
    );

    await Promise.all([
      ...members.map((member, index) => pay(member, holds[index].body)),
      cancelDay(provider),
    ]);

    expect(
      (await dayOf(provider)).filter(visit => visit.status !== 'cancelled'),
    ).toEqual([]);
  });

  test('spares visits that have begun, and other days', async () => {
    const { provider } = await visitAt(at('09:00'), { status: 'completed' });
    await visitAt(at('10:00'), { provider, status: 'in_progress' });
    await visitAt(at('10:00', '2027-01-09'), { provider });

    expect((await cancelDay(provider)).body).toEqual({ cancelled: 0 });
  });

  test('twice at once cancels a visit once', async () => {
    const { provider } = await visitAt(at('10:00'));

    const replies = await Promise.all([
      cancelDay(provider),
      cancelDay(provider),
    ]);

    expect(replies.map(reply => reply.body.cancelled).sort()).toEqual([0, 1]);
  });

  test('needs a reason', async () => {
    const reply = await cancelDay(await clinic.provider(), '  ');

    expect(reply.body.fields).toEqual({ reason: 'Say why, in a few words.' });
  });
});
