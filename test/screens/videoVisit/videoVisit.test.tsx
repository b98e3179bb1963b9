import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../server/src/errors';
import { cancel } from '../../support/booking';
import { callOn, IN_FIVE_MINUTES } from '../../support/calls';
import {
  choose,
  openApp,
  tap,
  type,
  untilConnected,
} from '../../support/openApp';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

let failingUrl;
const clinic = setUpClinic({
  extend: api =>
    api.addHook('onRequest', async ({ url }) => {
      if (url === failingUrl) {
        throw new Refusal(503, 'busy', 'Busy');
      }
    }),
});

/** The app on one side of a visit, and a bare socket on the other. */
const openAs = async role => {
  const { visit, ...people } = await clinic.bookedVisit(IN_FIVE_MINUTES);
  const otherPerson = role === 'member' ? people.provider : people.member;
  const otherSide = callOn(await otherPerson.connect(), visit);
  const app = await openApp(clinic, { as: people[role] });
  await untilConnected(clinic, { sockets: 2 });

  return { ...app, ...people, visit, otherSide, calls: app.phone.calls };
};

const memberWaiting = async () => {
  const app = await openAs('member');
  await tap('Join');
  await tap('Join visit');
  await screen.findByText('Waiting for Dr. Okafor');
  return app;
};

const memberInCall = async () => {
  const app = await memberWaiting();
  const { result } = await app.otherSide.join();
  await app.otherSide.signal('call:offer', result.other);
  await screen.findByTestId('their video');
  return { ...app, seatId: result.other.seatId };
};

const heldBy = calls => ({
  tracks: calls.liveTracks().length,
  peers: calls.openPeers().length,
  isKeptAwake: calls.isKeptAwake,
});
const NOTHING = { tracks: 0, peers: 0, isKeptAwake: false };

const sentKinds = calls =>
  calls
    .liveTracks()
    .filter(track => track.enabled)
    .map(track => track.kind);

describe('before joining', () => {
  test('a visit that didn’t load can be tried again', async () => {
    const { visit } = await openAs('provider');
    failingUrl = `/appointments/${visit.id}`;
    await tap('Start call');
    await screen.findByText('That didn’t load');
    failingUrl = undefined;

    await tap('Try again');

    expect(await screen.findByText('Call with Noa')).toBeOnTheScreen();
  });

  test('a call whose visit is cancelled says why it isn’t open', async () => {
    const { provider, visit } = await openAs('member');
    await tap('Join');
    await screen.findByTestId('own video');

    await cancel(provider, visit, { reason: 'I’m unwell.' });

    expect(
      await screen.findByText('This visit was cancelled.'),
    ).toBeOnTheScreen();
  });

  test('a stream that arrives after the member has left is released', async () => {
    const { calls } = await openAs('member');
    const cameraAsked = new Promise(asked => {
      calls.cameraAnswers = () => new Promise(asked);
    });
    await tap('Join');
    const answer = await cameraAsked;

    await tap('Back');
    answer();

    await waitFor(() => expect(calls.streams).toHaveLength(1));
    expect(heldBy(calls)).toEqual(NOTHING);
  });

  test('returning from Settings finds the camera that was allowed there', async () => {
    const { phone, putAway, bringBack } = await openAs('member');
    phone.permissions.allowed.camera = false;
    await tap('Join');
    await tap('Open Settings');
    await putAway();

    phone.permissions.allowed.camera = true;
    await bringBack();

    expect(await screen.findByTestId('own video')).toBeOnTheScreen();
  });

  test('a camera that another app holds still allows audio only', async () => {
    const { calls } = await openAs('member');
    calls.cameraAnswers = () => Promise.reject({ name: 'NotReadableError' });
    await tap('Join');

    await tap('Join with audio only');

    expect(await screen.findByText('Waiting room')).toBeOnTheScreen();
  });

  test('without a microphone, the member can ask for a phone call', async () => {
    const { phone } = await openAs('member');
    phone.permissions.allowed.microphone = false;
    await tap('Join');

    await tap('Ask for a phone call');
    await type('Phone number', '518.555.0199');
    await tap('Call me at this number');

    expect(
      await screen.findByText('Expect a call at (518) 555-0199'),
    ).toBeOnTheScreen();
  });

  test('a member in another state learns that the provider isn’t licensed there', async () => {
    await openAs('member');
    await tap('Join');

    await tap('Change state');
    await choose('State', 'Vermont');
    await tap('Save my state');

    expect(
      await screen.findByText('Dr. Okafor isn’t licensed in Vermont'),
    ).toBeOnTheScreen();
  });
});

describe('a call that won’t connect', () => {
  const keepConnectingFor = async seconds => {
    const { otherSide, bringBack } = await memberWaiting();
    await otherSide.join();
    await screen.findByText('Connecting to Dr. Okafor…');
    clinic.clock.advance({ seconds });
    await bringBack();
  };

  test('is given 19 seconds without an offer to phone', async () => {
    await keepConnectingFor(19);

    expect(screen.queryByText('Ask for a phone call')).toBeNull();
  });

  test('offers a phone call after 20 seconds', async () => {
    await keepConnectingFor(20);

    expect(screen.getByText('Ask for a phone call')).toBeOnTheScreen();
  });
});

describe('the member in a call', () => {
  test('Mute stops the sound and keeps the picture', async () => {
    const { calls } = await memberInCall();

    await tap('Mute');

    expect(sentKinds(calls)).toEqual(['video']);
  });

  test('Flip asks for the back camera', async () => {
    const { calls } = await memberInCall();
    const camera = calls.liveTracks().find(track => track.kind === 'video');

    await tap('Flip camera');

    expect(camera.applyConstraints).toHaveBeenCalledWith({
      facingMode: 'environment',
    });
  });

  test('putting the app away sends nothing but word of the pause', async () => {
    const { calls, otherSide, putAway } = await memberInCall();
    const news = nextEvent(otherSide.socket, 'call:presence');

    await putAway();

    expect(sentKinds(calls)).toEqual([]);
    expect((await news).other.isPaused).toBe(true);
  });

  test('the other side’s pause is shown', async () => {
    const { otherSide } = await memberInCall();

    await otherSide.stay({ isPaused: true });

    expect(await screen.findByText('Dr. Okafor has paused')).toBeOnTheScreen();
  });

  test('a socket that drops for eight seconds returns to the same call, still muted', async () => {
    const { calls, otherSide, seatId, goOffline, goOnline } =
      await memberInCall();
    await tap('Mute');

    await goOffline();
    await screen.findByText('Reconnecting…');
    clinic.clock.advance({ seconds: 8 });
    await goOnline();
    await waitFor(() =>
      expect(screen.queryByText('Reconnecting…')).not.toBeOnTheScreen(),
    );

    expect((await otherSide.stay()).result.other).toMatchObject({
      seatId,
      status: 'here',
      isMuted: true,
    });
    expect(calls.peers).toMatchObject([{ connectionState: 'connected' }]);
  });

  test('the call goes on long past the visit’s end', async () => {
    const { bringBack } = await memberInCall();

    clinic.clock.advance({ hours: 2 });
    await bringBack();

    expect(screen.getByTestId('their video')).toBeOnTheScreen();
  });

  test.each([
    ['the member leaves', () => tap('End').then(() => tap('Leave for now'))],
    [
      'the provider ends the visit',
      ({ provider, visit }) =>
        provider.put(`/appointments/${visit.id}/status`, {
          status: 'completed',
        }),
    ],
    [
      'another device takes over',
      async ({ member, visit }) => callOn(await member.connect(), visit).join(),
    ],
    ['the app is closed', ({ quit }) => quit()],
  ])(
    'camera, connection and screen are let go when %s',
    async (_way, goOut) => {
      const app = await memberInCall();

      await goOut(app);

      await waitFor(() => expect(heldBy(app.calls)).toEqual(NOTHING));
    },
  );
});

describe('the provider', () => {
  test('can dial a member who asked for a phone call', async () => {
    const { member, visit, phone } = await openAs('provider');
    await member.put(`/appointments/${visit.id}/phone-request`, {
      phone: '5185550199',
    });

    await tap('Call (518) 555-0199');

    await waitFor(() =>
      expect(phone.device.openedUrls).toEqual(['tel:+15185550199']),
    );
  });

  test('can rejoin after stepping away', async () => {
    const { otherSide } = await openAs('provider');
    await otherSide.join();
    await tap('Start call');
    await screen.findByText('Call with Noa');
    await tap('Start call');

    await tap('End');
    await tap('Step away and rejoin later');

    expect(
      await screen.findByRole('button', { name: 'Rejoin call' }),
    ).toBeEnabled();
  });
});
