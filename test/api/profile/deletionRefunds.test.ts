import { at, hold, openStarts, pay } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const planOf = async member => (await member.get('/me/deletion')).body;
const rowsOf = table => clinic.db.selectFrom(table).selectAll().execute();
const moneyMoved = () => clinic.gateway.ledger.map(entry => entry.kind);

describe('booked visits', () => {
  test('the plan says which are refunded and which are not', async () => {
    const { member, visit: later } = await clinic.bookedVisit();
    const { visit: sooner } = await clinic.bookedVisit({
      member,
      serviceId: 'uti',
      startsInHours: 3,
    });

    expect(await planOf(member)).toMatchObject({
      visits: [
        { id: sooner.id, isRefunded: false },
        { id: later.id, isRefunded: true },
      ],
      forfeitedCents: sooner.priceCents,
      refundedCents: later.priceCents,
    });
  });

  test('one that is two days away is refunded', async () => {
    const { member, visit } = await clinic.bookedVisit();

    await member.delete('/me');

    expect(clinic.gateway.ledger).toMatchObject([
      { kind: 'refund', amountCents: visit.priceCents },
    ]);
  });

  test('one that is hours away is cancelled with no refund, once that is accepted', async () => {
    const { member, visit } = await clinic.bookedVisit({ startsInHours: 3 });

    await member.delete('/me', { forfeitedCents: visit.priceCents });

    expect([await rowsOf('appointments'), moneyMoved()]).toMatchObject([
      [{ status: 'cancelled' }],
      [],
    ]);
  });

  test('deleting is refused if a deadline passed after the plan was shown', async () => {
    const { member } = await clinic.bookedVisit({ startsInHours: 24 });
    await clinic.bookedVisit({ member, startsInHours: 3 });
    const { forfeitedCents } = await planOf(member);
    clinic.clock.advance({ seconds: 1 });

    const { body } = await member.delete('/me', { forfeitedCents });

    expect(body.code).toBe('no_refund');
    expect((await planOf(member)).visits).toHaveLength(2);
  });

  test('a refund that the gateway missed is sent after the account is gone', async () => {
    const { member } = await clinic.bookedVisit();
    clinic.gateway.behavior = 'is_down';
    await member.delete('/me');

    clinic.gateway.behavior = 'works';
    clinic.clock.advance({ minutes: 5 });
    await clinic.sweep();

    expect(moneyMoved()).toEqual(['refund']);
  });

  test.each([
    ['under way puts deleting off', 0, 409],
    ['left unfinished days ago doesn’t', -48, 200],
  ])('one that is %s', async (_name, startsInHours, status) => {
    const { member } = await clinic.bookedVisit({
      startsInHours,
      status: 'in_progress',
    });

    expect((await member.delete('/me')).status).toBe(status);
  });
});

describe('a hold', () => {
  let member;
  let held;

  beforeEach(async () => {
    member = await clinic.memberWithCard();
    held = (
      await hold(member, await clinic.provider({ hours: {} }), at('10:00'))
    ).body;
  });

  const sweepLater = async () => {
    clinic.gateway.behavior = 'works';
    clinic.clock.advance({ minutes: 5 });
    await clinic.sweep();
  };

  test('gives its time back', async () => {
    await member.delete('/me');

    expect(await openStarts(await clinic.member())).toContain(at('10:00'));
  });

  test('whose payment is being confirmed is planned as a refund', async () => {
    clinic.gateway.behavior = 'loses_reply';
    await pay(member, held);

    expect((await planOf(member)).visits).toMatchObject([
      { status: 'held', isRefunded: true },
    ]);
  });

  test('whose payment is confirmed after deletion is refunded', async () => {
    clinic.gateway.behavior = 'loses_reply';
    await pay(member, held);
    await member.delete('/me');

    await sweepLater();

    expect(moneyMoved()).toEqual(['charge', 'refund']);
  });

  test('that is paid for at the moment of deletion keeps no money', async () => {
    await Promise.all([pay(member, held), member.delete('/me')]);
    await sweepLater();

    expect([[], ['charge', 'refund']]).toContainEqual(moneyMoved());
  });
});
