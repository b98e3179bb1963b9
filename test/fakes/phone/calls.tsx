import { View } from 'react-native';
import type {
  PeerListeners,
  VideoProps,
  WantedMedia,
} from '../../../src/shared/services/calls.service';

const fakeStream = (kinds: string[]) => {
  const tracks = kinds.map(kind => ({
    kind,
    enabled: true,
    isLive: true,
    applyConstraints: jest.fn(async () => {}),
  }));
  return { getTracks: () => tracks };
};
type FakeStream = ReturnType<typeof fakeStream>;

/** Connects once it has both descriptions, and like a real one refuses a candidate before the remote one. */
const fakePeer = (listeners: PeerListeners) => {
  const connectIfDescribed = () => {
    if (peer.localDescription && peer.remoteDescription) {
      listeners.onStream(fakeStream(['audio', 'video']));
      peer.become('connected');
    }
  };

  const peer = {
    connectionState: 'new',
    localDescription: null as object | null,
    remoteDescription: null as object | null,
    candidates: [] as object[],
    addTrack: jest.fn(),
    createOffer: async () => ({ sdp: 'an offer' }),
    createAnswer: async () => ({ sdp: 'an answer' }),
    setLocalDescription: async (description: object) => {
      peer.localDescription = description;
      connectIfDescribed();
    },
    setRemoteDescription: async (description: object) => {
      peer.remoteDescription = description;
      connectIfDescribed();
    },
    addIceCandidate: async (candidate: object) => {
      if (!peer.remoteDescription) {
        throw new Error('The remote description was null');
      }
      peer.candidates.push(candidate);
    },
    close: () => {
      peer.connectionState = 'closed';
    },
    become: (state: string) => {
      peer.connectionState = state;
      listeners.onStateChange();
    },
  };
  return peer;
};

export const createFakeCalls = () => {
  const streams: FakeStream[] = [];
  const peers: ReturnType<typeof fakePeer>[] = [];

  const calls = {
    /** Replace it to make the camera slow or busy. */
    cameraAnswers: async () => {},
    isKeptAwake: false,
    streams,
    peers,
    liveTracks: () =>
      streams
        .flatMap(stream => stream.getTracks())
        .filter(track => track.isLive),
    openPeers: () => peers.filter(peer => peer.connectionState !== 'closed'),

    openMedia: async (wanted: WantedMedia) => {
      if (wanted.video) {
        await calls.cameraAnswers();
      }
      streams.push(
        fakeStream((['audio', 'video'] as const).filter(kind => wanted[kind])),
      );
      return streams[streams.length - 1];
    },
    releaseMedia: (stream: FakeStream) =>
      stream.getTracks().forEach(track => {
        track.isLive = false;
      }),
    createPeer: (_iceServers: unknown, listeners: PeerListeners) => {
      peers.push(fakePeer(listeners));
      return peers[peers.length - 1];
    },
    Video: ({ onTop }: VideoProps) => (
      <View testID={onTop ? 'own video' : 'their video'} />
    ),
    startCallAudio: () => {
      calls.isKeptAwake = true;
      return () => {
        calls.isKeptAwake = false;
      };
    },
    setSpeaker: jest.fn(),
  };
  return calls;
};
