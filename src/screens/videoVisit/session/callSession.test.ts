import { EventEmitter } from 'node:events';
import { CHECK_IN_SECONDS } from '@andante/contract/calls';
import { createFakeCalls } from '../../../../test/fakes/phone/calls';
import { ALL_ON } from '../../../../test/support/calls';
import { createCallSession } from './callSession';
import { REPEAT_OFFER_MS, REPEATS_PER_ATTEMPT } from './linkKeeper';

const HERE = { ...ALL_ON, seatId: 'theirs', status: 'here', revision: 1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A session on a socket that delivers only what the test hands it. */
const joined = async ({ makesOffers, other = HERE }) => {
  const events = new EventEmitter();
  const server = { other };
  const socket = {
    isConnected: () => true,
    request: jest.fn(async () => ({ other: server.other, iceServers: [] })),
    on: (name, listener) => {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
  };
  const calls = createFakeCalls();
  const onChange = jest.fn();

  await createCallSession(
    { calls, socket, stream: await calls.openMedia({ audio: true }) },
    { seat: { visitId: 'visit', seatId: 'ours' }, makesOffers },
    ALL_ON,
    { onChange, onRefused: jest.fn() },
  ).join();
  await pass();

  return {
    calls,
    server,
    state: () => onChange.mock.lastCall[0],
    attemptsSent: name =>
      socket.request.mock.calls
        .filter(([sent]) => sent === name)
        .map(([, signal]) => signal.attempt),
    hear: (name, content = {}) => {
      events.emit(name, {
        seatId: 'theirs',
        toSeatId: 'ours',
        attempt: 1,
        sdp: 'v=0',
        ...content,
      });
      return pass();
    },
  };
};

describe('the side that offers', () => {
  test('waits until the other side is there', async () => {
    const { attemptsSent } = await joined({ makesOffers: true, other: null });

    await pass(REPEAT_OFFER_MS);

    expect(attemptsSent('call:offer')).toEqual([]);
  });

  test('learns of an arrival whose event was lost at its next check-in', async () => {
    const { server, attemptsSent } = await joined({
      makesOffers: true,
      other: null,
    });
    server.other = HERE;

    await pass(CHECK_IN_SECONDS * 1000);

    expect(attemptsSent('call:offer')).toEqual([1]);
  });

  test('repeats an unanswered offer, then starts afresh', async () => {
    const { attemptsSent } = await joined({ makesOffers: true });

    await pass(REPEAT_OFFER_MS * (REPEATS_PER_ATTEMPT + 1));

    expect(attemptsSent('call:offer')).toEqual([1, 1, 1, 1, 1, 1, 1, 2]);
  });

  test('stops offering once connected', async () => {
    const { hear, attemptsSent } = await joined({ makesOffers: true });
    await hear('call:answer');

    await pass(60_000);

    expect(attemptsSent('call:offer')).toEqual([1]);
  });

  test('replaces a connection that broke', async () => {
    const { calls, hear, attemptsSent } = await joined({ makesOffers: true });
    await hear('call:answer');

    calls.peers[0].become('disconnected');
    await pass(REPEAT_OFFER_MS);

    expect(attemptsSent('call:offer')).toEqual([1, 2]);
  });

  test('hangs up on a device that another has replaced', async () => {
    const { calls, hear } = await joined({ makesOffers: true });
    await hear('call:answer');

    await hear('call:presence', {
      other: { ...HERE, seatId: 'tablet', revision: 2 },
    });

    expect(calls.peers.map(peer => peer.connectionState)).toEqual([
      'closed',
      'new',
    ]);
  });
});

describe('the side that answers', () => {
  test('answers a repeated offer again', async () => {
    const { hear, attemptsSent } = await joined({ makesOffers: false });
    await hear('call:offer');

    await hear('call:offer');

    expect(attemptsSent('call:answer')).toEqual([1, 1]);
  });

  test('keeps a candidate that overtook its offer', async () => {
    const { calls, hear } = await joined({ makesOffers: false });
    await hear('call:ice', { candidate: { candidate: 'early' } });

    await hear('call:offer');

    expect(calls.peers[0].candidates).toEqual([{ candidate: 'early' }]);
  });

  test('ignores an offer from an earlier attempt', async () => {
    const { hear, attemptsSent } = await joined({ makesOffers: false });
    await hear('call:offer', { attempt: 2 });

    await hear('call:offer', { attempt: 1 });

    expect(attemptsSent('call:answer')).toEqual([2]);
  });
});

test('the screen is kept awake from the waiting room on', async () => {
  const { calls } = await joined({ makesOffers: false, other: null });

  expect(calls.isKeptAwake).toBe(true);
});

test('news that arrives late does not undo newer news', async () => {
  const { hear, state } = await joined({ makesOffers: false });
  await hear('call:presence', {
    other: { ...HERE, isMuted: true, revision: 3 },
  });

  await hear('call:presence', { other: { ...HERE, revision: 2 } });

  expect(state().other.isMuted).toBe(true);
});
