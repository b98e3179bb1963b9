import { at, book, cancel, move, openStarts } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const NEXT_WEEK = at('10:00', '2027-01-14');
let member, provider, visit;

beforeEach(async () => {
  member = await clinic.memberWithCard();
  provider = await clinic.provider({ hours: {} });
  visit = await book(member, provider, at('14:00'));
});

const current = async () =>
  (await member.get(`/appointments/${visit.id}`)).body;
const reachTheDeadline = () => clinic.clock.set(at('14:00:00', '2027-01-07'));
const passTheDeadline = () => clinic.clock.set(at('14:00:01', '2027-01-07'));

describe('cancelling', () => {
  test('exactly 24 hours ahead refunds the payment', async () => {
    reachTheDeadline();

    expect((await cancel(member, visit)).body).toMatchObject({
      status: 'cancelled',
      payment: { status: 'refunded' },
    });
  });

  test('a second later needs the member’s consent', async () => {
    passTheDeadline();

    expect((await cancel(member, visit)).body.code).toBe('no_refund');
  });

  test('late with consent keeps the payment', async () => {
    passTheDeadline();

    expect(
      (await cancel(member, visit, { acceptsNoRefund: true })).body,
    ).toMatchObject({ status: 'cancelled', payment: { status: 'succeeded' } });
  });

  test('late can’t be waived by the member', async () => {
    passTheDeadline();

    expect(
      (await cancel(member, visit, { waiveReason: 'Please' })).body.code,
    ).toBe('no_refund');
  });

  test('by the provider always refunds', async () => {
    passTheDeadline();

    await cancel(provider, visit, { reason: 'I am unwell' });

    expect(await current()).toMatchObject({
      hasUnseenChange: true,
      cancellation: { byStaff: true, reason: 'I am unwell' },
      payment: { status: 'refunded' },
    });
  });

  test('by a coordinator is free when the provider isn’t licensed where the member is', async () => {
    await clinic.db
      .updateTable('appointments')
      .set({ memberState: 'TX' })
      .execute();
    passTheDeadline();

    expect(
      (await cancel(await clinic.coordinator(), visit)).body.payment.status,
    ).toBe('refunded');
  });

  test('while the gateway is down refunds at a later sweep', async () => {
    clinic.gateway.behavior = 'is_down';
    await cancel(member, visit);
    clinic.gateway.behavior = 'works';
    clinic.clock.advance({ minutes: 1 });

    await clinic.sweep();

    expect((await current()).payment.status).toBe('refunded');
  });
});

describe('a waived fee', () => {
  beforeEach(async () => {
    passTheDeadline();
    await cancel(member, visit, { acceptsNoRefund: true });
    await (
      await clinic.coordinator()
    ).post(`/appointments/${visit.id}/waive-fee`, {
      reason: 'Family emergency',
    });
  });

  test('is refunded', async () => {
    expect((await current()).payment.status).toBe('refunded');
  });

  test('has its reason on record', async () => {
    expect(
      await clinic.db.selectFrom('feeWaivers').select('reason').execute(),
    ).toEqual([{ reason: 'Family emergency' }]);
  });
});

describe('rescheduling', () => {
  test('to another provider keeps the payment', async () => {
    const colleague = await clinic.provider({ hours: {} });
    reachTheDeadline();

    expect(
      (await move(member, visit, colleague, NEXT_WEEK)).body,
    ).toMatchObject({
      start: NEXT_WEEK,
      provider: { id: colleague.id },
      payment: visit.payment,
    });
  });

  test('may overlap the visit’s own old time', async () => {
    expect((await move(member, visit, provider, at('14:15'))).body.start).toBe(
      at('14:15'),
    );
  });

  test('to a taken time keeps the old one', async () => {
    await book(await clinic.memberWithCard(), provider, NEXT_WEEK);

    await move(member, visit, provider, NEXT_WEEK);

    expect(await current()).toEqual(visit);
  });

  test('is refused inside 24 hours', async () => {
    passTheDeadline();

    expect((await move(member, visit, provider, NEXT_WEEK)).body.code).toBe(
      'too_late_to_move',
    );
  });

  test('can be repeated when its reply was lost', async () => {
    const soon = at('12:00', '2027-01-07');
    await move(member, visit, provider, soon);

    expect((await move(member, visit, provider, soon)).body.start).toBe(soon);
  });

  test('late by a coordinator stays non-refundable', async () => {
    passTheDeadline();
    await move(await clinic.coordinator(), visit, provider, NEXT_WEEK);

    expect((await cancel(member, visit)).body.code).toBe('no_refund');
  });

  test('and then cancelling makes one charge and one refund', async () => {
    await move(member, visit, provider, at('16:00'));

    await Promise.all([cancel(member, visit), cancel(member, visit)]);

    expect(clinic.gateway.ledger).toMatchObject([
      { kind: 'charge', amountCents: 9000 },
      { kind: 'refund', amountCents: 9000 },
    ]);
  });

  test('and then cancelling opens both times again', async () => {
    await move(member, visit, provider, at('16:00'));

    await cancel(member, visit);

    expect(await openStarts(member)).toEqual(
      expect.arrayContaining([at('14:00'), at('16:00')]),
    );
  });
});

test('opening a change marks it seen', async () => {
  await cancel(provider, visit, { reason: 'I am unwell' });

  await member.post(`/appointments/${visit.id}/change-seen`);

  expect((await current()).hasUnseenChange).toBe(false);
});
