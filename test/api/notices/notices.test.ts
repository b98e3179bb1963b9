import { identify } from '../../../server/src/auth/identify';
import { transact } from '../../../server/src/database/transact';
import { saveDeviceToken } from '../../../server/src/notices/deviceTokens';
import { forgetOldNotices } from '../../../server/src/notices/forgetOldNotices';
import { notify } from '../../../server/src/notices/notify';
import { createFakePushSender } from '../../fakes/pushSender';
import { at, book, cancel, move } from '../../support/booking';
import { tell, turn, unreadOf } from '../../support/notices';
import { setUpClinic } from '../../support/setUpClinic';

const push = createFakePushSender();
const clinic = setUpClinic({
  createPush: () => push,
});

beforeEach(() => {
  push.sent.length = 0;
});

const register = (person, token = 'phone') =>
  person.put('/device-token', { token, platform: 'iOS' });

const pushedTexts = () => push.sent.map(message => message.body);

const memberWithPhone = async (details?) => {
  const member = await clinic.memberWithCard(details);
  await register(member);
  return member;
};

const noticesKeptAfter = async days => {
  clinic.clock.advance({ days });
  await forgetOldNotices(clinic.context);
  return clinic.db.selectFrom('notices').select('id').execute();
};

test('a device token is refused if its sign-in ends just as it arrives', async () => {
  const member = await clinic.member();
  const { tokens } = member.session;
  const { caller } = await identify(clinic.context, tokens.accessToken);

  await member.post('/auth/logout', tokens);

  await expect(
    saveDeviceToken(clinic.context, caller, { token: 'a', platform: 'iOS' }),
  ).rejects.toMatchObject({ status: 401 });
});

describe('a notice', () => {
  test('is pushed to each signed-in device', async () => {
    const member = await memberWithPhone();
    await register(await clinic.secondDevice(member), 'tablet');

    await tell(clinic, member);

    expect(push.sent.map(message => message.token).sort()).toEqual([
      'phone',
      'tablet',
    ]);
  });

  test('of a cancelled visit says nothing about the visit', async () => {
    const { provider, visit } = await clinic.bookedVisit({
      member: await memberWithPhone(),
    });

    await cancel(provider, visit, { reason: 'I’m unwell.' });
    await clinic.runJobs();

    expect(push.sent).toEqual([
      {
        token: 'phone',
        noticeId: expect.any(String),
        reminderId: null,
        title: 'Andante',
        body: 'There’s an update to one of your visits.',
      },
    ]);
  });

  test('is not sent if its cause is rolled back', async () => {
    const member = await memberWithPhone();

    await Promise.allSettled([
      transact(clinic.db, async tx => {
        await notify(
          tx,
          member.id,
          { kind: 'action_item' },
          clinic.clock.now(),
        );
        throw new Error('The cause failed');
      }),
    ]);
    await clinic.runJobs();

    expect(push.sent).toEqual([]);
  });

  test('is not pushed to a device that signed out', async () => {
    const member = await memberWithPhone();
    await member.post('/auth/logout', member.session.tokens);

    await tell(clinic, member);

    expect(push.sent).toEqual([]);
  });

  test('is not pushed to a phone that someone else has since signed in on', async () => {
    const member = await memberWithPhone();
    await register(await clinic.member());

    await tell(clinic, member);

    expect(push.sent).toEqual([]);
  });

  test('that is switched off still makes a badge, but no push', async () => {
    const member = await memberWithPhone();
    await turn(member, 'chat_message', false);

    await tell(clinic, member);

    expect([await unreadOf(member), push.sent]).toMatchObject([
      [{ subject: { kind: 'chat_message' } }],
      [],
    ]);
  });

  test('is read together with others about the same thing', async () => {
    const member = await clinic.member();
    await tell(clinic, member);
    await tell(clinic, member);
    const [notice] = await unreadOf(member);

    await member.post(`/notices/${notice.id}/read`);

    expect(await unreadOf(member)).toEqual([]);
  });

  test('of a changed visit is read once the member has seen the change', async () => {
    const { member, provider, visit } = await clinic.bookedVisit();
    await cancel(provider, visit, { reason: 'I’m unwell.' });

    await member.post(`/appointments/${visit.id}/change-seen`);

    expect(await unreadOf(member)).toEqual([]);
  });

  test.each([
    [30, 1],
    [31, 0],
  ])('that was read %i days ago leaves %i stored', async (days, count) => {
    const member = await clinic.member();
    await tell(clinic, member);
    await member.post(`/notices/${(await unreadOf(member))[0].id}/read`);

    expect(await noticesKeptAfter(days)).toHaveLength(count);
  });

  test('that is unread is still stored a year later', async () => {
    await tell(clinic, await clinic.member());

    expect(await noticesKeptAfter(365)).toHaveLength(1);
  });

  test('can’t be opened by anyone else', async () => {
    const member = await clinic.member();
    await tell(clinic, member);
    const [notice] = await unreadOf(member);

    expect(
      (await (await clinic.member()).post(`/notices/${notice.id}/read`)).status,
    ).toBe(404);
  });

  test('of an opening lapses once it is too late to book', async () => {
    const member = await clinic.member();
    await tell(clinic, member, {
      kind: 'opening',
      serviceId: 'uti',
      state: 'NY',
      movingVisitId: null,
      opening: {
        providerId: 'any',
        mode: 'virtual',
        locationId: null,
        start: at('12:00'),
      },
    });

    clinic.clock.set(at('10:00'));

    expect(await unreadOf(member)).toEqual([]);
  });
});

describe('reminders of a visit on Saturday at 10', () => {
  const SATURDAY = '2027-01-09';
  const TEXT = 'You have a visit on Saturday at 10:00 AM EST.';
  let member;
  let provider;
  let visit;

  const waitUntil = async (...times) => {
    for (const time of times) {
      clinic.clock.set(time);
      await clinic.runJobs();
    }
  };
  const waitForBoth = () => waitUntil(at('10:00'), at('09:00', SATURDAY));

  beforeEach(async () => {
    member = await memberWithPhone();
    provider = await clinic.provider({ hours: {} });
    visit = await book(member, provider, at('10:00', SATURDAY));
  });

  test.each([
    ['a second short of 24 hours before', [at('09:59:59')], []],
    ['24 hours before', [at('10:00')], [TEXT]],
    [
      'a second short of an hour before',
      [at('10:00'), at('08:59:59', SATURDAY)],
      [TEXT],
    ],
    ['an hour before', [at('10:00'), at('09:00', SATURDAY)], [TEXT, TEXT]],
  ])('those sent by %s', async (_name, times, texts) => {
    await waitUntil(...times);

    expect(pushedTexts()).toEqual(texts);
  });

  test('are not sent once it is cancelled on a tablet', async () => {
    await cancel(await clinic.secondDevice(member), visit);

    await waitForBoth();

    expect(push.sent).toEqual([]);
  });

  test('follow it when it moves', async () => {
    await move(member, visit, provider, at('15:00', SATURDAY));

    await waitForBoth();

    expect(pushedTexts()).toEqual([
      'You have a visit on Saturday at 3:00 PM EST.',
    ]);
  });

  test('are sent once each when it moves away and back', async () => {
    await move(member, visit, provider, at('15:00', SATURDAY));
    await move(member, visit, provider, at('10:00', SATURDAY));

    await waitForBoth();

    expect(pushedTexts()).toEqual([TEXT, TEXT]);
  });

  test('skip the 24-hour one when it moves to later today', async () => {
    await move(member, visit, provider, at('15:00', '2027-01-07'));

    await clinic.runJobs();

    expect(push.sent).toEqual([]);
  });

  test('are dropped by a server that was down until it began', async () => {
    await waitUntil(at('10:00', SATURDAY));

    expect(push.sent).toEqual([]);
  });

  test('that were never opened are deleted a month after it', async () => {
    await waitForBoth();

    expect(await noticesKeptAfter(31)).toEqual([]);
  });

  test('leave no badge once it is cancelled', async () => {
    await waitUntil(at('10:00'));

    await cancel(member, visit);

    expect(await unreadOf(member)).toEqual([]);
  });
});
