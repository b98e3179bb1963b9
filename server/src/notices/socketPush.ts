import { sessionRoom } from '../realtime/rooms';
import type { SocketServer } from '../realtime/socketServer';
import type { PushSender } from './pushSender';

/** Delivers over the app's own socket, so it reaches a phone only while the app is open. */
export const createSocketPush = (io: SocketServer): PushSender => ({
  send: async (device, message) => {
    io.to(sessionRoom(device.sessionId)).emit('push', message);
  },
});
