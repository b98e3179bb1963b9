import { insertComment } from '../../builders/community';
import { queueNotice } from '../../builders/notices';
import { insertCard } from '../../builders/visits';
import { at, hold, openStarts, pay, SEARCH } from '../../support/booking';
import { memberInCare } from '../../support/chart';
import { requestRefill, say } from '../../support/chat';
import { apiCaller, nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';
import { signInByCode } from '../../support/signInByCode';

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
    clinic.gateway.behaviour = 'is_down';
    await member.delete('/me');

    clinic.gateway.behaviour = 'works';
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
    clinic.gateway.behaviour = 'works';
    clinic.clock.advance({ minutes: 5 });
    await clinic.sweep();
  };

  test('gives its time back', async () => {
    await member.delete('/me');

    expect(await openStarts(await clinic.member())).toContain(at('10:00'));
  });

  test('whose payment is being confirmed is planned as a refund', async () => {
    clinic.gateway.behaviour = 'loses_reply';
    await pay(member, held);

    expect((await planOf(member)).visits).toMatchObject([
      { status: 'held', isRefunded: true },
    ]);
  });

  test('whose payment is confirmed after deletion is refunded', async () => {
    clinic.gateway.behaviour = 'loses_reply';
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

describe('the account', () => {
  let care;
  let member;

  beforeEach(async () => {
    care = await memberInCare(clinic);
    member = care.member;
  });

  const WAYS_TO_FILL = {
    signInCodes: () =>
      clinic.visitor.post('/auth/code', { email: member.email }),
    deviceTokens: () =>
      member.put('/device-token', { token: 'phone', platform: 'iOS' }),
    paymentMethods: () => insertCard(clinic.context, member.id),
    openingAlerts: () => member.post('/alerts', SEARCH),
    notices: () => queueNotice(clinic.context, member),
    noticeSwitches: () =>
      clinic.db
        .insertInto('noticeSwitches')
        .values({ userId: member.id, name: 'mail', isOn: false })
        .execute(),
    phoneRequests: () =>
      clinic.db
        .insertInto('phoneRequests')
        .values({
          appointmentId: care.visit.id,
          visitStartsAt: care.visit.start,
          phone: '+15185550142',
        })
        .execute(),
    comments: () => insertComment(clinic.context, { userId: member.id }),
    likes: async () =>
      clinic.db
        .insertInto('likes')
        .values({
          userId: member.id,
          articleId: (await insertComment(clinic.context)).articleId,
        })
        .execute(),
  };

  test.each(Object.entries(WAYS_TO_FILL))(
    'loses its %s',
    async (table, fill) => {
      await fill();
      const before = await rowsOf(table);

      await member.delete('/me');

      expect([before.length, await rowsOf(table)]).toEqual([1, []]);
    },
  );

  test('loses its email, phone and password', async () => {
    const leaver = await clinic.member({
      phone: '+15185550142',
      passwordHash: 'hash',
    });

    await leaver.delete('/me');

    expect(
      (await rowsOf('users')).find(user => user.id === leaver.id),
    ).toMatchObject({
      email: null,
      phone: null,
      passwordHash: null,
      deletedAt: clinic.clock.now(),
    });
  });

  test('keeps only the journal entries that were shared', async () => {
    await care.addEntries(
      { text: 'Shared' },
      { text: 'Private', sharedWithCareTeam: false },
    );

    await member.delete('/me');

    expect(await rowsOf('journalEntries')).toMatchObject([{ text: 'Shared' }]);
  });

  test('keeps its records, hidden from its provider', async () => {
    await clinic.bookedVisit({
      member,
      provider: care.provider,
      startsInHours: -48,
      status: 'completed',
    });
    await care.add.record();

    await member.delete('/me');

    expect(await rowsOf('healthRecords')).toHaveLength(1);
    expect((await care.provider.get(`${care.chart}/records`)).status).toBe(404);
  });

  test.each(['/inbox', '/refills?status=new'])(
    'leaves the coordinators’ %s',
    async list => {
      const coordinator = await clinic.coordinator();
      await say(member, 'Hello');
      await requestRefill(member);

      await member.delete('/me');

      expect((await coordinator.get(list)).body.items).toEqual([]);
    },
  );

  test('is signed out on its other devices', async () => {
    const tablet = await clinic.secondDevice(member);

    await member.delete('/me');

    expect((await tablet.get('/me')).status).toBe(401);
  });

  test('loses its sockets', async () => {
    const closed = nextEvent(await member.connect(), 'disconnect');

    await member.delete('/me');

    expect(await closed).toBe('io server disconnect');
  });

  test('gets no mail about a notice from before', async () => {
    await queueNotice(clinic.context, member);
    await member.delete('/me');

    clinic.clock.advance({ minutes: 11 });
    await clinic.runJobs();

    expect(clinic.mailbox.sent).toEqual([]);
  });

  test('leaves another member’s data alone', async () => {
    const other = await clinic.memberWithCard();

    await member.delete('/me');

    expect((await other.get('/payment-methods')).body).toHaveLength(1);
  });

  test('can be opened afresh with the same address, and shows nothing old', async () => {
    await care.add.record({ title: 'Low iron' });
    await member.delete('/me');

    const returner = apiCaller(
      clinic,
      (await signInByCode(clinic, member.email)).body,
    );
    await returner.post('/me/onboarding', {
      ...member.session.user,
      zone: 'UTC',
      agreesToTelehealth: true,
      acceptsPrivacyTerms: true,
    });

    expect((await returner.get('/me/data')).body.text).not.toMatch(
      /Low iron|Birth control/,
    );
  });
});
