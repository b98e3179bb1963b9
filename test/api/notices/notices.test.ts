import { transact } from '../../../server/src/database/transact';
import { notify } from '../../../server/src/notices/notify';
import { queueNotice } from '../../builders/notices';
import { createFakePushSender } from '../../fakes/pushSender';
import { at, book, cancel, move } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const push = createFakePushSender();
const clinic = setUpClinic({
  createPush: () => push,
  settings: { LOG_LEVEL: 'silent' },
});

beforeEach(() => {
  push.sent.length = 0;
});

const register = (person, token = 'phone') =>
  person.put('/device-token', { token, platform: 'iOS' });
const turn = (person, name, isOn) =>
  person.patch('/notice-switches', { name, isOn });
const unreadOf = async person => (await person.get('/notices')).body;
const pushedTexts = () => push.sent.map(message => message.body);

const memberWithPhone = async (details?) => {
  const member = await clinic.memberWithCard(details);
  await register(member);
  return member;
};

const tell = async (person, subject?) => {
  await queueNotice(clinic.context, person, subject);
  await clinic.runJobs();
};

const wait = async duration => {
  clinic.clock.advance(duration);
  await clinic.runJobs();
};

describe('a notice', () => {
  test('is pushed to each signed-in device', async () => {
    const member = await memberWithPhone();
    await register(await clinic.secondDevice(member), 'tablet');

    await tell(member);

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

    await tell(member);

    expect(push.sent).toEqual([]);
  });

  test('is not pushed to a phone that someone else has since signed in on', async () => {
    const member = await memberWithPhone();
    await register(await clinic.member());

    await tell(member);

    expect(push.sent).toEqual([]);
  });

  test('that is switched off still makes a badge, but no push', async () => {
    const member = await memberWithPhone();
    await turn(member, 'chat_message', false);

    await tell(member);

    expect([await unreadOf(member), push.sent]).toMatchObject([
      [{ subject: { kind: 'chat_message' } }],
      [],
    ]);
  });

  test('is read together with others about the same thing', async () => {
    const member = await clinic.member();
    await tell(member);
    await tell(member);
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

  test('can’t be opened by anyone else', async () => {
    const member = await clinic.member();
    await tell(member);
    const [notice] = await unreadOf(member);

    expect(
      (await (await clinic.member()).post(`/notices/${notice.id}/read`)).status,
    ).toBe(404);
  });

  test('of an opening lapses once it is too late to book', async () => {
    const member = await clinic.member();
    await tell(member, {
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

  test('leave no badge once it is cancelled', async () => {
    await waitUntil(at('10:00'));

    await cancel(member, visit);

    expect(await unreadOf(member)).toEqual([]);
  });
});

describe('mail', () => {
  const MINOR = { dateOfBirth: '2009-01-08' };

  test('waits ten minutes', async () => {
    await tell(await clinic.member());

    await wait({ minutes: 9, seconds: 59 });

    expect(clinic.mailbox.sent).toEqual([]);
  });

  test('follows a notice left unread for ten minutes, without saying what it is', async () => {
    const member = await clinic.member();
    await tell(member, { kind: 'refill_update' });

    await wait({ minutes: 10 });

    expect(clinic.mailbox.sent).toEqual([
      {
        to: member.email,
        subject: 'Something is waiting for you in Andante',
        text: expect.not.stringMatching(/refill|Noa/i),
      },
    ]);
  });

  test('doesn’t follow a notice that was read', async () => {
    const member = await clinic.member();
    await tell(member);
    await member.post(`/notices/${(await unreadOf(member))[0].id}/read`);

    await wait({ minutes: 10 });

    expect(clinic.mailbox.sent).toEqual([]);
  });

  test('is sent once for a burst of notices', async () => {
    const member = await clinic.member();
    for (const kind of ['chat_message', 'chat_message', 'action_item']) {
      await tell(member, { kind });
      await wait({ minutes: 4 });
    }

    await wait({ hours: 3 });

    expect(clinic.mailbox.sent).toHaveLength(1);
  });

  test.each([
    [59, 1],
    [60, 2],
  ])(
    'comes at most hourly: %i minutes after one, the total is %i',
    async (minutes, total) => {
      const member = await clinic.member();
      await tell(member);
      await wait({ minutes: 10 });
      await tell(member);

      await wait({ minutes: 10 });
      await wait({ minutes: minutes - 10 });

      expect(clinic.mailbox.sent).toHaveLength(total);
    },
  );

  test('is tried again after the mail server fails', async () => {
    await tell(await clinic.member());
    jest
      .spyOn(clinic.mailbox, 'send')
      .mockRejectedValueOnce(new Error('SMTP is down'));
    await wait({ minutes: 10 });

    // The worker times a retry by the database's real clock.
    clinic.clock.set(
      new Date(Math.max(Date.now(), clinic.clock.now().getTime())),
    );
    await wait({ minutes: 1 });

    expect(clinic.mailbox.sent).toHaveLength(1);
  });

  test.each(['mail', 'chat_message'])(
    'is not sent with the %s switch off',
    async name => {
      const member = await clinic.member();
      await turn(member, name, false);
      await tell(member);

      await wait({ minutes: 10 });

      expect(clinic.mailbox.sent).toEqual([]);
    },
  );

  test('is off for a member who turns 18 tomorrow', async () => {
    await tell(await clinic.member(MINOR));

    await wait({ minutes: 10 });

    expect(clinic.mailbox.sent).toEqual([]);
  });

  test('is on for a member who turned 18 today', async () => {
    const member = await clinic.member({ dateOfBirth: '2009-01-07' });

    expect((await member.get('/notice-switches')).body.mail).toBe(true);
  });

  test('is sent to a minor who turned it on', async () => {
    const member = await clinic.member(MINOR);
    await turn(member, 'mail', true);
    await tell(member);

    await wait({ minutes: 10 });

    expect(clinic.mailbox.sent).toHaveLength(1);
  });
});
