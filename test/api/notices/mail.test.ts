import { tell, turn, unreadOf } from '../../support/notices';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic({ settings: { LOG_LEVEL: 'silent' } });

const wait = async duration => {
  clinic.clock.advance(duration);
  await clinic.runJobs();
};

describe('mail', () => {
  const MINOR = { dateOfBirth: '2009-01-08' };

  test('waits ten minutes', async () => {
    await tell(clinic, await clinic.member());

    await wait({ minutes: 9, seconds: 59 });

    expect(clinic.mailbox.sent).toEqual([]);
  });

  test('follows a notice left unread for ten minutes, without saying what it is', async () => {
    const member = await clinic.member();
    await tell(clinic, member, { kind: 'refill_update' });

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
    await tell(clinic, member);
    await member.post(`/notices/${(await unreadOf(member))[0].id}/read`);

    await wait({ minutes: 10 });

    expect(clinic.mailbox.sent).toEqual([]);
  });

  test('is sent once for a burst of notices', async () => {
    const member = await clinic.member();
    for (const kind of ['chat_message', 'chat_message', 'action_item']) {
      await tell(clinic, member, { kind });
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
      await tell(clinic, member);
      await wait({ minutes: 10 });
      await tell(clinic, member);

      await wait({ minutes: 10 });
      await wait({ minutes: minutes - 10 });

      expect(clinic.mailbox.sent).toHaveLength(total);
    },
  );

  test('is tried again after the mail server fails', async () => {
    await tell(clinic, await clinic.member());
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
      await tell(clinic, member);

      await wait({ minutes: 10 });

      expect(clinic.mailbox.sent).toEqual([]);
    },
  );

  test('is off for a member who turns 18 tomorrow', async () => {
    await tell(clinic, await clinic.member(MINOR));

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
    await tell(clinic, member);

    await wait({ minutes: 10 });

    expect(clinic.mailbox.sent).toHaveLength(1);
  });
});
