import 'react-native-get-random-values';
import type { PushMessage } from '@andante/contract/notices';
import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

export type PushListener = (message: PushMessage) => void;

/** The signed-in socket. A push vendor's service would have no use for it. */
export interface PushSocket {
  on(name: 'push', listener: PushListener): () => void;
}

export interface PushService {
  /** Starts receiving, and gives the token that the server pushes to. Safe to repeat. */
  register(socket: PushSocket): Promise<string>;
  /** Returns the way to stop listening. */
  onMessage(listener: PushListener): () => void;
  unregister(): Promise<void>;
}

/** Receives over the app's own socket, so only while the app is running. */
export const createPhonePush = (): PushService => {
  const listeners = new Set<PushListener>();
  const token = bytesToHex(randomBytes(16));
  let stopReceiving: (() => void) | undefined;

  return {
    register: async socket => {
      stopReceiving?.();
      stopReceiving = socket.on('push', message =>
        listeners.forEach(listener => listener(message)),
      );
      return token;
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister: async () => stopReceiving?.(),
  };
};
