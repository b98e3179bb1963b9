import { insertComment } from '../../builders/community';
import { queueNotice } from '../../builders/notices';
import { insertCard } from '../../builders/visits';
import { SEARCH } from '../../support/booking';
import { memberInCare } from '../../support/chart';
import { requestRefill, say } from '../../support/chat';
import { apiCaller, nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';
import { signInByCode } from '../../support/signInByCode';

const clinic = setUpClinic();

const rowsOf = table => clinic.db.selectFrom(table).selectAll().execute();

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

  test('keeps its records', async () => {
    await care.add.record();

    await member.delete('/me');

    expect(await rowsOf('healthRecords')).toHaveLength(1);
  });

  test('is hidden from a provider who has seen the member', async () => {
    await clinic.bookedVisit({
      member,
      provider: care.provider,
      startsInHours: -48,
      status: 'completed',
    });

    await member.delete('/me');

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

    expect(String((await returner.get('/me/data')).body)).not.toMatch(
      /Low iron|Birth control/,
    );
  });
});
