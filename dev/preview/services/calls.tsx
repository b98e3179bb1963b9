import { useCallback } from 'react';
import type {
  CallsService,
  VideoProps,
} from '../../../src/shared/services/calls.service';

const FILLING = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
const MIRRORED = { ...FILLING, transform: 'scaleX(-1)' };

const ownStreams = new WeakSet<MediaStream>();

const BrowserVideo = ({
  stream,
  mirrored,
}: VideoProps & { stream: MediaStream }) => {
  const attach = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video) {
        video.srcObject = stream;
      }
    },
    [stream],
  );

  return (
    <video
      ref={attach}
      data-side={ownStreams.has(stream) ? 'own' : 'other'}
      autoPlay
      playsInline
      muted
      style={mirrored ? MIRRORED : FILLING}
    />
  );
};

export const createBrowserCalls = (): CallsService => {
  // A phone plays the other side's sound whether or not their video is shown.
  const speaker = new Audio();
  speaker.autoplay = true;

  return {
    openMedia: async wanted => {
      const stream = await navigator.mediaDevices.getUserMedia(wanted);
      ownStreams.add(stream);
      return stream;
    },

    releaseMedia: (stream: MediaStream) =>
      stream.getTracks().forEach(track => track.stop()),

    createPeer: (iceServers, { onCandidate, onStream, onStateChange }) => {
      const peer = new RTCPeerConnection({
        iceServers,
        bundlePolicy: 'max-bundle',
      });

      peer.onicecandidate = event => {
        if (event.candidate) {
          const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
          onCandidate({ candidate, sdpMid, sdpMLineIndex });
        }
      };
      peer.ontrack = ({ track, streams }) => {
        if (track.kind === 'audio') {
          speaker.srcObject = new MediaStream([track]);
        }
        onStream(streams[0]);
      };
      peer.onconnectionstatechange = onStateChange;
      return peer;
    },

    Video: BrowserVideo,

    startCallAudio: () => () => {
      speaker.srcObject = null;
    },

    setSpeaker: isOn => {
      speaker.volume = isOn ? 1 : 0.2;
    },
  };
};
