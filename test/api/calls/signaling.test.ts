import { MAX_DESCRIPTION_LENGTH } from '@andante/contract/calls';
import { createApp } from '../../../server/src/app';
import { EVENTS_A_MINUTE } from '../../../server/src/calls/events';
import { createSocketPush } from '../../../server/src/notices/socketPush';
import { callOn, IN_FIVE_MINUTES } from '../../support/calls';
import { connectSocket, nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const SIGNALS = ['call:offer', 'call:answer', 'call:ice'];

const callUnderWay = async (providerUrl = clinic.url) => {
  const { member, provider, visit } = await clinic.bookedVisit(IN_FIVE_MINUTES);
  const memberSide = callOn(await member.connect(), visit);
  const providerSide = callOn(
    await connectSocket(providerUrl, provider.session.tokens.accessToken),
    visit,
  );

  await memberSide.join();
  await Promise.all([
    nextEvent(memberSide.socket, 'call:presence'),
    providerSide.join(),
  ]);
  return { member, provider, visit, memberSide, providerSide };
};

test.each(SIGNALS)('%s reaches the other side', async name => {
  const { memberSide, providerSide } = await callUnderWay();
  const arriving = nextEvent(memberSide.socket, name);

  await providerSide.signal(name, memberSide);

  expect(await arriving).toMatchObject({
    seatId: providerSide.seatId,
    attempt: 1,
  });
});

test.each([
  ['mutes', side => side.stay({ isMuted: true }), { isMuted: true }],
  ['leaves', side => side.leave(), { status: 'left' }],
  ['loses the socket', side => side.socket.close(), { status: 'dropped' }],
])('the provider is told when the member %s', async (_name, act, other) => {
  const { memberSide, providerSide } = await callUnderWay();
  const news = nextEvent(providerSide.socket, 'call:presence');

  await act(memberSide);

  expect(await news).toMatchObject({ other });
});

test('signals follow a seat to its new socket', async () => {
  const { member, visit, memberSide, providerSide } = await callUnderWay();
  memberSide.socket.close();
  const returned = callOn(await member.connect(), visit, memberSide.seatId);
  await returned.stay();
  const arriving = nextEvent(returned.socket, 'call:offer');

  await providerSide.signal('call:offer', memberSide, { attempt: 2 });

  expect(await arriving).toMatchObject({ attempt: 2 });
});

test('a member who left by mistake can join again', async () => {
  const { visit, memberSide, providerSide } = await callUnderWay();
  await memberSide.leave();

  const { result } = await callOn(memberSide.socket, visit).join();

  expect(result.other).toMatchObject({
    seatId: providerSide.seatId,
    status: 'here',
  });
});

test('a signal to someone who has left is refused', async () => {
  const { memberSide, providerSide } = await callUnderWay();
  await memberSide.leave();

  const reply = await providerSide.signal('call:offer', memberSide);

  expect(reply.error.code).toBe('other_side_away');
});

test('nothing is relayed once the visit is completed', async () => {
  const { provider, visit, memberSide, providerSide } = await callUnderWay();
  await provider.put(`/appointments/${visit.id}/status`, {
    status: 'completed',
  });

  const reply = await providerSide.signal('call:offer', memberSide);

  expect(reply.error.code).toBe('call_closed');
});

test('an oversized description is refused', async () => {
  const { memberSide, providerSide } = await callUnderWay();
  const sdp = 'a'.repeat(MAX_DESCRIPTION_LENGTH + 1);

  expect(
    (await providerSide.signal('call:offer', memberSide, { sdp })).status,
  ).toBe(400);
});

test('a socket is refused past its limit of events', async () => {
  const { memberSide, providerSide } = await callUnderWay();

  const replies = await Promise.all(
    Array.from({ length: EVENTS_A_MINUTE }, () =>
      providerSide.signal('call:ice', memberSide),
    ),
  );

  expect(replies.at(-1).status).toBe(429);
});

describe.each([
  ['another member', () => clinic.member()],
  [
    'another provider of the same member',
    async member => (await clinic.bookedVisit({ member })).provider,
  ],
  ['a coordinator', () => clinic.coordinator()],
  ['an editor', () => clinic.editor()],
])('%s who knows the ids of a call', (_who, makeOutsider) => {
  const callWithOutsider = async () => {
    const call = await callUnderWay();
    const socket = await (await makeOutsider(call.member)).connect();

    return {
      ...call,
      outsider: callOn(socket, call.visit, call.providerSide.seatId),
    };
  };

  test.each(['join', 'stay'])('can’t %s', async act => {
    const { outsider } = await callWithOutsider();

    expect((await outsider[act]()).status).toBe(404);
  });

  test.each(SIGNALS)('can’t send %s', async name => {
    const { outsider, memberSide } = await callWithOutsider();

    expect((await outsider.signal(name, memberSide)).status).toBe(404);
  });

  test('can’t put anyone out', async () => {
    const { outsider, memberSide } = await callWithOutsider();

    await outsider.leave();

    expect((await memberSide.stay()).result.other.status).toBe('here');
  });

  test('overhears nothing', async () => {
    const { outsider, memberSide, providerSide } = await callWithOutsider();
    await outsider.join();

    for (const name of SIGNALS) {
      await providerSide.signal(name, memberSide);
      await memberSide.signal(name, providerSide);
    }
    await memberSide.stay({ isMuted: true });
    // Its acknowledgement comes after anything that was sent to this socket before.
    await outsider.stay();

    expect(outsider.heard).toEqual([]);
  });
});

test('the member’s own other device overhears nothing', async () => {
  const { member, visit, memberSide, providerSide } = await callUnderWay();
  const tablet = callOn(
    await (await clinic.secondDevice(member)).connect(),
    visit,
  );

  await providerSide.signal('call:offer', memberSide);
  await tablet.stay();

  expect(tablet.heard).toEqual([]);
});

test('a provider whom the visit was moved away from has no seat', async () => {
  const { visit, memberSide, providerSide } = await callUnderWay();
  await clinic.db
    .updateTable('appointments')
    .set({ providerId: (await clinic.provider()).id })
    .where('id', '=', visit.id)
    .execute();

  expect((await providerSide.signal('call:offer', memberSide)).status).toBe(
    404,
  );
});

describe('with the two sides on different instances', () => {
  let second;
  let secondUrl;

  beforeAll(async () => {
    second = await createApp({
      ...clinic.context,
      createGateway: () => clinic.gateway,
      createPush: createSocketPush,
    });
    secondUrl = await second.listen();
  });
  afterAll(() => second.close());

  test('an offer too large for NOTIFY arrives whole', async () => {
    const { memberSide, providerSide } = await callUnderWay(secondUrl);
    const sdp = 'a=candidate\r\n'.repeat(1000);
    const arriving = nextEvent(memberSide.socket, 'call:offer');

    await providerSide.signal('call:offer', memberSide, { sdp });

    expect(await arriving).toMatchObject({ sdp });
  });
});
