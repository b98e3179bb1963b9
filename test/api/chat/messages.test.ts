import { randomUUID } from 'node:crypto';
import { type Message, MESSAGES_PER_PAGE } from '@andante/contract/chat';
import { ownThread, reply, say, textsOf, threadOf } from '../../support/chat';
import { nextEvent, type Person } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const MAX_MESSAGES_A_MINUTE = 120;

const clinic = setUpClinic();
let member: Person;
let tess: Person;

beforeEach(async () => {
  member = await clinic.member();
  tess = await clinic.coordinator();
});

const sayAtOnce = (count: number) =>
  Promise.all(Array.from({ length: count }, () => say(member, 'Hello')));
const sequencesOf = (messages: Message[]) =>
  messages.map(message => message.sequence);
const storedNotices = () =>
  clinic.db.selectFrom('notices').select(['userId', 'subject']).execute();

describe('sending', () => {
  test('a message sent over the socket reaches a coordinator’s socket', async () => {
    const arrival = nextEvent(await tess.connect(), 'message:new');

    (await member.connect()).emit('message:send', {
      clientId: randomUUID(),
      text: 'Hello',
    });

    expect(await arrival).toMatchObject({
      text: 'Hello',
      sequence: 1,
      sender: { name: 'Noa' },
    });
  });

  test('an acknowledged message is already in the thread', async () => {
    const socket = await member.connect();

    const { result } = await socket.emitWithAck('message:send', {
      clientId: randomUUID(),
      text: 'Hello',
    });

    expect((await ownThread(member)).messages).toEqual([result]);
  });

  test('a reply sent over HTTP reaches the member’s socket', async () => {
    const arrival = nextEvent(await member.connect(), 'message:new');

    await reply(tess, member, 'Hi Noa');

    expect(await arrival).toMatchObject({
      text: 'Hi Noa',
      sender: { name: 'Tess Marlow' },
    });
  });

  test('racing repeats of one client id all get the one message', async () => {
    const clientId = randomUUID();

    const answers = await Promise.all(
      [1, 2, 3].map(() => say(member, 'Hello', { clientId })),
    );

    expect(sequencesOf(answers.map(answer => answer.body))).toEqual([1, 1, 1]);
  });

  test('a dropped repeat leaves no gap in the sequence', async () => {
    const clientId = randomUUID();
    await say(member, 'First', { clientId });
    await say(member, 'First', { clientId });

    await say(member, 'Second');

    expect(sequencesOf((await ownThread(member)).messages)).toEqual([1, 2]);
  });

  test('messages sent at once get consecutive sequences', async () => {
    await sayAtOnce(6);

    expect(sequencesOf((await ownThread(member)).messages)).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
  });

  test('4,000 characters of any script arrive as written', async () => {
    const text = `<b>'$1 ${'語'.repeat(3993)}`;

    await say(member, text);

    expect(textsOf((await threadOf(member, tess)).messages)).toEqual([text]);
  });

  test.each([
    ['blank', ' \n ', 'Write a message or add a photo.'],
    ['too long', 'a'.repeat(4001), 'Use 4,000 characters or fewer.'],
    ['unstorable', 'a\0b', 'This has a character that we can’t save.'],
  ])(
    'a message that is %s is refused with the reason',
    async (_kind, text, message) => {
      expect(await say(member, text)).toMatchObject({
        status: 400,
        body: { message },
      });
    },
  );

  test('a flood of messages is refused', async () => {
    await sayAtOnce(MAX_MESSAGES_A_MINUTE);

    expect((await say(member, 'One more')).status).toBe(429);
  });

  test('a minute after a flood, messages go through again', async () => {
    await sayAtOnce(MAX_MESSAGES_A_MINUTE);

    clinic.clock.advance({ minutes: 1 });

    expect((await say(member, 'One more')).status).toBe(200);
  });

  test('a coordinator’s suggested visit arrives with the message', async () => {
    await reply(tess, member, '', { suggestion: { serviceId: 'sleep' } });

    expect((await ownThread(member)).messages).toMatchObject([
      { suggestion: { serviceId: 'sleep' } },
    ]);
  });

  test('a member can’t send a suggested visit', async () => {
    expect(
      (await say(member, '', { suggestion: { serviceId: 'sleep' } })).status,
    ).toBe(400);
  });
});

describe('reading', () => {
  test('the messages before the latest page are fetched by sequence', async () => {
    await sayAtOnce(MESSAGES_PER_PAGE + 3);
    const [firstShown] = (await ownThread(member)).messages;

    const older = await member.get('/thread/messages', {
      before: String(firstShown.sequence),
    });

    expect(sequencesOf(older.body)).toEqual([1, 2, 3]);
  });

  test('the unread count is of replies after the member’s mark', async () => {
    await reply(tess, member, 'One');
    await reply(tess, member, 'Two');
    await say(member, 'Mine');

    await member.post('/thread/read', { sequence: 1 });

    expect((await ownThread(member)).unreadForMember).toBe(1);
  });

  test('a mark past the end doesn’t hide later messages', async () => {
    await reply(tess, member, 'One');
    await member.post('/thread/read', { sequence: 99 });

    await reply(tess, member, 'Two');

    expect((await ownThread(member)).unreadForMember).toBe(1);
  });

  test('a late mark doesn’t make messages unread again', async () => {
    await reply(tess, member, 'One');
    await member.post('/thread/read', { sequence: 1 });

    await member.post('/thread/read', { sequence: 0 });

    expect((await ownThread(member)).unreadForMember).toBe(0);
  });

  test('the member hears when a coordinator has read their message', async () => {
    await say(member, 'Hello');
    const mark = nextEvent(await member.connect(), 'thread:read');

    (await tess.connect()).emit('thread:read', {
      memberId: member.id,
      sequence: 1,
    });

    expect(await mark).toEqual({
      memberId: member.id,
      side: 'staff',
      sequence: 1,
    });
  });
});

describe('notifications', () => {
  test('a reply notifies the member once, however often it is repeated', async () => {
    const clientId = randomUUID();

    await reply(tess, member, 'Hi', { clientId });
    await reply(tess, member, 'Hi', { clientId });

    expect(await storedNotices()).toEqual([
      { userId: member.id, subject: { kind: 'chat_message' } },
    ]);
  });

  test('reading a reply clears its notice', async () => {
    await reply(tess, member, 'Hi');

    await member.post('/thread/read', { sequence: 1 });

    expect((await member.get('/notices')).body).toEqual([]);
  });
});

describe('who may see a thread', () => {
  const outsiders = ['member', 'provider', 'editor'] as const;

  test.each(outsiders)('another %s can’t read it', async role => {
    const outsider = await clinic[role]();

    expect(
      (await outsider.get('/thread', { memberId: member.id })).status,
    ).toBe(404);
  });

  describe.each(['message:send', 'thread:read', 'thread:typing'])(
    '%s',
    event => {
      test.each(outsiders)('is refused from another %s', async role => {
        const socket = await (await clinic[role]()).connect();
        const input = {
          memberId: member.id,
          clientId: randomUUID(),
          text: 'Hi',
          sequence: 1,
        };

        expect(await socket.emitWithAck(event, input)).toMatchObject({
          ok: false,
          status: 404,
        });
      });
    },
  );

  test('a member’s socket gets only their own thread’s messages', async () => {
    const other = await clinic.member();
    const firstArrival = nextEvent(await other.connect(), 'message:new');

    await reply(tess, member, 'For Noa');
    await reply(tess, other, 'For the other');

    expect(await firstArrival).toMatchObject({ text: 'For the other' });
  });

  test('a coordinator’s reading and replying are audited', async () => {
    await threadOf(member, tess);
    await reply(tess, member, 'Hi');

    expect(
      await clinic.db
        .selectFrom('auditLog')
        .select(['action', 'subject'])
        .orderBy('action')
        .execute(),
    ).toEqual([
      { action: 'read', subject: 'thread' },
      { action: 'write', subject: 'thread' },
    ]);
  });
});
