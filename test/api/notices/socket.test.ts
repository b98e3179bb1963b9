import { runOnce } from 'graphile-worker';
import { createApp } from '../../../server/src/app';
import { readAccessToken } from '../../../server/src/auth/tokens';
import { workerOptions } from '../../../server/src/jobs/background';
import { createSocketPush } from '../../../server/src/notices/socketPush';
import { createHttp } from '../../../src/network/http';
import { createSocket } from '../../../src/network/socket';
import { queueNotice } from '../../builders/notices';
import { cancel } from '../../support/booking';
import { connectSocket, nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const justBeforeTokenEnds = async ({ session }) => {
  const { config, clock } = clinic.context;
  const { expiresAt } = await readAccessToken(
    config,
    session.tokens.accessToken,
    clock.now(),
  );
  clinic.clock.set(new Date(expiresAt.getTime() - 300));
};

test('a socket without a valid token is refused', async () => {
  await expect(connectSocket(clinic.url, 'made-up')).rejects.toThrow(
    'signed_out',
  );
});

test('a socket ends with its token', async () => {
  const member = await clinic.member();
  await justBeforeTokenEnds(member);

  const socket = await member.connect();

  expect(await nextEvent(socket, 'disconnect')).toBe('io server disconnect');
});

test('the app’s socket comes back with a new token', async () => {
  const member = await clinic.member();
  let { tokens } = member.session;
  const keeper = {
    get: () => tokens,
    set: async renewed => {
      tokens = renewed;
    },
    clear: jest.fn(),
  };
  const socket = createSocket(
    clinic.url,
    createHttp(clinic.url, keeper, jest.fn()),
  );
  const nextConnect = () =>
    new Promise<void>(resolve => socket.on('connect', resolve));
  await justBeforeTokenEnds(member);
  socket.open();
  await nextConnect();

  clinic.clock.advance({ seconds: 1 });
  await nextConnect();
  socket.close();

  expect(tokens.accessToken).not.toBe(member.session.tokens.accessToken);
});

describe('with a second instance', () => {
  let second;
  let secondUrl;

  const connectToSecond = ({ session }) =>
    connectSocket(secondUrl, session.tokens.accessToken);

  beforeAll(async () => {
    second = await createApp({
      config: clinic.context.config,
      clock: clinic.clock,
      mailer: clinic.mailbox,
      createGateway: () => clinic.gateway,
      createPush: createSocketPush,
    });
    secondUrl = await second.listen();
  });
  afterAll(() => second.close());

  test('a change on one refreshes a screen on the other', async () => {
    const { member, provider, visit } = await clinic.bookedVisit();
    const change = nextEvent(await connectToSecond(provider), 'changed');

    await cancel(member, visit);

    expect(await change).toEqual({ queryKey: ['visits'] });
  });

  test('a push from one reaches a phone on the other', async () => {
    const member = await clinic.member();
    await member.put('/device-token', { token: 'phone', platform: 'iOS' });
    const pushed = nextEvent(await connectToSecond(member), 'push');

    await queueNotice(clinic.context, member);
    await clinic.runJobs();

    expect(await pushed).toMatchObject({ body: 'You have a new message.' });
  });

  test('signing out on one ends the socket on the other', async () => {
    const member = await clinic.member();
    const ending = nextEvent(await connectToSecond(member), 'disconnect');

    await member.post('/auth/logout', member.session.tokens);

    expect(await ending).toBe('io server disconnect');
  });

  test('both working at once send each push once, and one mail', async () => {
    // Long past, so that the jobs are due by the workers' real clock.
    clinic.clock.set('2025-01-07T14:00:00Z');
    const member = await clinic.member();
    await member.put('/device-token', { token: 'phone', platform: 'iOS' });
    const contexts = [clinic.context, second.context];
    const sends = contexts.map(context => jest.spyOn(context.push, 'send'));
    for (let count = 0; count < 12; count += 1) {
      await queueNotice(clinic.context, member);
    }
    clinic.clock.advance({ minutes: 10 });

    await Promise.all(contexts.map(context => runOnce(workerOptions(context))));

    expect({
      pushes: sends.flatMap(send => send.mock.calls).length,
      mails: clinic.mailbox.sent.length,
    }).toEqual({ pushes: 12, mails: 1 });
  });
});
