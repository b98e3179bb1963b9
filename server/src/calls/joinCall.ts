import { isDeepStrictEqual } from 'node:util';
import type { CheckIn, CheckInInput } from '@andante/contract/calls';
import { isWaiting } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { audit } from '../audit';
import type { Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { conflict } from '../errors';
import type { Connection } from '../realtime/answer';
import { changeLockedStatus } from '../schedule/changeStatus';
import { updateVisit } from '../visits/updateVisit';
import { iceServersFor } from './iceServers';
import { callClosed, lockOpenCall } from './lockOpenCall';
import {
  announceArrivals,
  announceSeat,
  findSeats,
  statusOf,
  toPresence,
  toSocket,
} from './seats';
import type { Seat } from './tables';

interface Room {
  visit: Visit;
  now: Date;
  own?: Seat;
  other?: Seat;
}

const lockRoom = async (
  { context, caller }: Connection,
  tx: Tx,
  visitId: string,
): Promise<Room> => {
  const now = context.clock.now();
  const visit = await lockOpenCall(tx, caller, visitId, now);

  return { visit, now, ...(await findSeats(tx, visitId, caller.id)) };
};

const saveSeat = async (
  { context, caller, socket }: Connection,
  tx: Tx,
  { visit, now, own, other }: Room,
  { seatId, devices }: CheckInInput,
) => {
  const seat: Seat = {
    ...devices,
    appointmentId: visit.id,
    userId: caller.id,
    seatId,
    socketId: socket.id,
    hasLeft: false,
    revision: own?.revision ?? 0,
    seenAt: now,
  };

  const before = own && toPresence(own, now);
  if (!isDeepStrictEqual(before, toPresence(seat, now))) {
    seat.revision += 1;
    afterCommit(tx, () => announceSeat(context, seat, other));
  }
  if (caller.role === 'member' && before?.status !== 'here') {
    afterCommit(tx, () => announceArrivals(context, visit.provider.id));
  }

  await tx
    .insertInto('callSeats')
    .values(seat)
    .onConflict(taken =>
      taken.columns(['appointmentId', 'userId']).doUpdateSet(seat),
    )
    .execute();
};

/** The visit starts only once both are there, so a member who never comes can still be a no-show. */
const advanceVisit = async (
  { context, caller }: Connection,
  tx: Tx,
  { visit, now, other }: Room,
) => {
  if (caller.role === 'member' && visit.arrivedAt === null) {
    await updateVisit(context, tx, visit, { arrivedAt: now });
  }
  if (isWaiting(visit) && other && statusOf(other, now) === 'here') {
    await changeLockedStatus(context, tx, caller, visit, 'in_progress');
  }
};

const checkIn = async (
  connection: Connection,
  tx: Tx,
  room: Room,
  input: CheckInInput,
): Promise<CheckIn> => {
  await saveSeat(connection, tx, room, input);
  await advanceVisit(connection, tx, room);

  return {
    other: room.other ? toPresence(room.other, room.now) : null,
    iceServers: iceServersFor(
      connection.context.config,
      input.seatId,
      room.now,
    ),
  };
};

export const joinCall = (connection: Connection, input: CheckInInput) =>
  transact(connection.context.db, async tx => {
    const room = await lockRoom(connection, tx, input.visitId);

    const formerSocketId = room.own?.socketId;
    if (formerSocketId && formerSocketId !== connection.socket.id) {
      afterCommit(tx, () =>
        toSocket(connection.context, formerSocketId).emit('call:replaced'),
      );
    }

    await audit(tx, connection.caller, {
      action: 'write',
      subject: 'bookings',
      memberIds: [room.visit.member.id],
      at: room.now,
    });
    return checkIn(connection, tx, room, input);
  });

export const stayInCall = (connection: Connection, input: CheckInInput) =>
  transact(connection.context.db, async tx => {
    const room = await lockRoom(connection, tx, input.visitId);

    if (room.own && room.own.seatId !== input.seatId) {
      throw conflict('seat_taken', 'You joined this call on another device.');
    }
    if (!room.own || room.own.hasLeft) {
      throw callClosed();
    }
    return checkIn(connection, tx, room, input);
  });
