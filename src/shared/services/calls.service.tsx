import type { Candidate, IceServer } from '@andante/contract/calls';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import {
  mediaDevices,
  type MediaStream,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

export interface CameraChoice {
  facingMode: 'user' | 'environment';
}

export interface WantedMedia {
  audio: boolean;
  video: CameraChoice | false;
}

/* Track, Stream and Peer are the parts of standard WebRTC that a call uses. */

export interface Track {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(camera: CameraChoice): Promise<void>;
}

export interface Stream {
  getTracks(): Track[];
}

export interface Peer {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addTrack(track: Track, stream: Stream): unknown;
  createOffer(options: {
    offerToReceiveAudio: boolean;
    offerToReceiveVideo: boolean;
  }): Promise<unknown>;
  createAnswer(): Promise<unknown>;
  setLocalDescription(offerOrAnswer: unknown): Promise<void>;
  setRemoteDescription(description: {
    type: 'offer' | 'answer';
    sdp: string;
  }): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  close(): void;
}

export interface PeerListeners {
  onCandidate(candidate: Candidate): void;
  onStream(stream: Stream): void;
  onStateChange(): void;
}

export interface VideoProps {
  stream: Stream;
  mirrored?: boolean;
  /** Draws above another video. */
  onTop?: boolean;
}

export interface CallsService {
  /** The stream may lack a track that was asked for. */
  openMedia(wanted: WantedMedia): Promise<Stream>;
  releaseMedia(stream: Stream): void;
  createPeer(iceServers: IceServer[], listeners: PeerListeners): Peer;
  Video(props: VideoProps): ReactNode;
  /** Routes sound for a call and keeps the screen awake. Returns the way to stop. */
  startCallAudio(): () => void;
  /** Off means the earpiece. Headphones come before the speaker. */
  setSpeaker(isOn: boolean): void;
}

// The library's types leave out the null that its README gives for "the usual route".
const audioRoute: { setForceSpeakerphoneOn(force: boolean | null): void } =
  InCallManager;

const PhoneVideo = ({
  stream,
  mirrored,
  onTop,
}: VideoProps & { stream: MediaStream }) => (
  <RTCView
    streamURL={stream.toURL()}
    objectFit="cover"
    mirror={mirrored}
    zOrder={onTop ? 1 : 0}
    style={StyleSheet.absoluteFill}
  />
);

export const phoneCalls: CallsService = {
  openMedia: async wanted => {
    // Without it, Android plays a private call aloud to someone wearing earbuds.
    if (Platform.OS === 'android') {
      await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
    return mediaDevices.getUserMedia(wanted);
  },

  // Stopping a track only disables it. Releasing the stream frees the camera.
  releaseMedia: (stream: MediaStream) => {
    stream.getTracks().forEach(track => track.stop());
    stream.release();
  },

  createPeer: (iceServers, { onCandidate, onStream, onStateChange }) => {
    const peer = new RTCPeerConnection({
      iceServers,
      bundlePolicy: 'max-bundle',
    });

    peer.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) {
        onCandidate(candidate.toJSON());
      }
    });
    peer.addEventListener('track', ({ streams }) => onStream(streams[0]));
    peer.addEventListener('connectionstatechange', onStateChange);
    return peer;
  },

  Video: PhoneVideo,

  startCallAudio: () => {
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },

  setSpeaker: isOn => audioRoute.setForceSpeakerphoneOn(isOn ? null : false),
};
