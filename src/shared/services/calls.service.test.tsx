import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// Both libraries' own JavaScript runs here. Only the native modules under them are made up.
const webRtc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: async () => true,
  getUserMedia: (_wanted, succeed) =>
    succeed('stream', [
      { id: 'microphone', kind: 'audio', enabled: true, readyState: 'live' },
      { id: 'camera', kind: 'video', enabled: true, readyState: 'live' },
    ]),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
};
const inCall = {
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
};
Object.assign(NativeModules, { WebRTCModule: webRtc, InCallManager: inCall });

// react-native-webrtc logs each step of a connection.
jest.spyOn(console, 'log').mockImplementation();

const calls = require('./calls.service').phoneCalls;
const openBoth = () =>
  calls.openMedia({ audio: true, video: { facingMode: 'user' } });

test('releasing a stream frees each native track', async () => {
  calls.releaseMedia(await openBoth());

  expect(webRtc.mediaStreamTrackRelease.mock.calls).toEqual([
    ['microphone'],
    ['camera'],
  ]);
});

test('a connection uses the clinic’s servers and no others', () => {
  const iceServers = [{ urls: ['turn:turn.clinic.invalid'] }];

  calls.createPeer(iceServers, { onStateChange: jest.fn() });

  expect(webRtc.peerConnectionInit.mock.lastCall[0].iceServers).toEqual([
    { urls: ['turn:turn.clinic.invalid'] },
  ]);
});

test('the self view is stacked above the other video', async () => {
  render(<calls.Video stream={await openBoth()} onTop />);

  expect(screen.toJSON().props).toMatchObject({
    streamURL: 'stream',
    zOrder: 1,
  });
});

test('call audio starts in video mode, whose default is the speaker', () => {
  calls.startCallAudio();

  expect(inCall.start).toHaveBeenCalledWith('video', true, '');
});

test.each([
  ['on leaves the route to the phone, so headphones win', true, 0],
  ['off forces the earpiece', false, -1],
])('speaker %s', (_meaning, isOn, nativeFlag) => {
  calls.setSpeaker(isOn);

  expect(inCall.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(nativeFlag);
});
