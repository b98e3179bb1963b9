import { CHECK_IN_SECONDS, type Presence } from '@andante/contract/calls';
import type { Context } from '../context';
import type { Db } from '../database/connect';
import { announceChange, userRoom } from '../realtime/rooms';
import type { Seat } from './tables';

// An instance that dies reports no disconnects, so silence counts as one.
const LONGEST_SILENCE_MS = 4 * CHECK_IN_SECONDS * 1000;

/** A user's seat and the one opposite. A provider whom the visit was moved away from has neither. */
export const findSeats = async (db: Db, visitId: string, userId: string) => {
  const seats = await db
    .selectFrom('callSeats')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .selectAll('callSeats')
    .select('appointments.status as visitStatus')
    .where('appointmentId', '=', visitId)
    .where(eb => {
      const people = [eb.ref('memberId'), eb.ref('providerId')];
      return eb('userId', 'in', people).and(eb.val(userId), 'in', people);
    })
    .execute();

  return {
    own: seats.find(seat => seat.userId === userId),
    other: seats.find(seat => seat.userId !== userId),
  };
};

export const statusOf = (seat: Seat, now: Date): Presence['status'] => {
  if (seat.hasLeft) {
    return 'left';
  }
  const isSilent = now.getTime() - seat.seenAt.getTime() > LONGEST_SILENCE_MS;
  return seat.socketId === null || isSilent ? 'dropped' : 'here';
};

export const toPresence = (seat: Seat, now: Date): Presence => ({
  seatId: seat.seatId,
  status: statusOf(seat, now),
  revision: seat.revision,
  isMuted: seat.isMuted,
  isCameraOff: seat.isCameraOff,
  isPaused: seat.isPaused,
});

/** Reaches one socket, going through PostgreSQL only if it is on another instance. */
export const toSocket = ({ io }: Context, socketId: string) =>
  io.sockets.sockets.has(socketId) ? io.local.to(socketId) : io.to(socketId);

/** Tells the other side about a seat that changed. Call it after commit. */
export const announceSeat = (context: Context, seat: Seat, other?: Seat) => {
  if (other?.socketId) {
    toSocket(context, other.socketId).emit('call:presence', {
      toSeatId: other.seatId,
      other: toPresence(seat, context.clock.now()),
    });
  }
};

/** Refreshes who is waiting on a provider's day. Call it after commit. */
export const announceArrivals = ({ io }: Context, providerId: string) =>
  announceChange(io, ['visits', 'arrivals'], [userRoom(providerId)]);
