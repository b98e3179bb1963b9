import { randomUUID } from 'node:crypto';
import type { Devices } from '@andante/contract/calls';
import type { Socket } from 'socket.io-client';

export const ALL_ON: Devices = {
  isMuted: false,
  isCameraOff: false,
  isPaused: false,
};

/** For `bookedVisit`: a visit that can be joined now. */
export const IN_FIVE_MINUTES = { startsInHours: 5 / 60 };

/** Speaks a call's events on a socket. Each gives the server's acknowledgement. */
export const callOn = (
  socket: Socket,
  visit: { id: string },
  seatId: string = randomUUID(),
) => {
  const heard: string[] = [];
  socket.onAny(name => name.startsWith('call:') && heard.push(name));

  const send = (name: string, input: object = {}) =>
    socket.emitWithAck(name, { visitId: visit.id, seatId, ...input });

  return {
    socket,
    seatId,
    /** The names of the call events that this socket was sent. */
    heard,
    send,
    join: (devices?: Partial<Devices>) =>
      send('call:join', { devices: { ...ALL_ON, ...devices } }),
    stay: (devices?: Partial<Devices>) =>
      send('call:stay', { devices: { ...ALL_ON, ...devices } }),
    leave: () => send('call:leave'),
    signal: (name: string, to: { seatId: string }, content: object = {}) =>
      send(name, {
        toSeatId: to.seatId,
        attempt: 1,
        sdp: 'v=0',
        candidate: { candidate: 'candidate:1', sdpMid: '0' },
        ...content,
      }),
  };
};
