import type { Candidate, IceServer, Signal } from '@andante/contract/calls';
import type { LiveSocket } from '../../../network/socket';
import type {
  CallsService,
  Stream,
} from '../../../shared/services/calls.service';
import { ApiError } from '../../../utils/apiError';

/** What a call is made of on this phone. */
export interface CallParts {
  calls: CallsService;
  socket: LiveSocket;
  stream: Stream;
}

// Asked for outright, so that a provider with no camera still sees the member.
const RECEIVE_BOTH = { offerToReceiveAudio: true, offerToReceiveVideo: true };

/** A link that doesn't connect is replaced, so one failed step needs no remedy of its own. */
const leaveToRetry = (error: unknown) => {
  if (!(error instanceof ApiError)) {
    console.warn('A step in connecting the call failed');
  }
};

/** One attempt to connect two seats: a peer connection, and the signals that set it up. */
export const openPeerLink = (
  { calls, socket, stream }: CallParts,
  signal: Signal,
  iceServers: IceServer[],
  onChange: () => void,
) => {
  const earlyCandidates: Candidate[] = [];
  let remoteDescription: 'awaited' | 'being set' | 'set' = 'awaited';
  let remoteStream: Stream | null = null;

  const peer = calls.createPeer(iceServers, {
    onCandidate: candidate =>
      socket.request('call:ice', { ...signal, candidate }).catch(leaveToRetry),
    onStream: arrived => {
      remoteStream = arrived;
      onChange();
    },
    onStateChange: onChange,
  });
  stream.getTracks().forEach(track => peer.addTrack(track, stream));

  // The description gathers candidates as they are found, so repeating it makes up for lost ones too.
  const sendDescription = async (name: 'call:offer' | 'call:answer') => {
    const sdp = peer.localDescription?.sdp;
    if (sdp) {
      await socket.request(name, { ...signal, sdp });
    }
  };

  const addCandidate = (candidate: Candidate) => {
    if (remoteDescription === 'set') {
      peer.addIceCandidate(candidate).catch(leaveToRetry);
    } else {
      earlyCandidates.push(candidate);
    }
  };

  const describeRemote = async (type: 'offer' | 'answer', sdp: string) => {
    remoteDescription = 'being set';
    await peer.setRemoteDescription({ type, sdp });
    remoteDescription = 'set';
    earlyCandidates.splice(0).forEach(addCandidate);
  };

  const offer = async () => {
    await peer.setLocalDescription(await peer.createOffer(RECEIVE_BOTH));
    await sendDescription('call:offer');
  };

  const answer = async (sdp: string) => {
    if (remoteDescription === 'awaited') {
      await describeRemote('offer', sdp);
      await peer.setLocalDescription(await peer.createAnswer());
    }
    await sendDescription('call:answer');
  };

  return {
    attempt: signal.attempt,
    state: () => peer.connectionState,
    remoteStream: () => remoteStream,
    offer: () => offer().catch(leaveToRetry),
    repeatOffer: () => sendDescription('call:offer').catch(leaveToRetry),
    answer: (sdp: string) => answer(sdp).catch(leaveToRetry),
    acceptAnswer: (sdp: string) => {
      if (remoteDescription === 'awaited') {
        describeRemote('answer', sdp).catch(leaveToRetry);
      }
    },
    addCandidate,
    close: () => peer.close(),
  };
};

export type PeerLink = ReturnType<typeof openPeerLink>;
