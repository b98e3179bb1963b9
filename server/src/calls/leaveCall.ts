import type { SeatInput } from '@andante/contract/calls';
import { afterCommit, transact } from '../database/transact';
import { notFound } from '../errors';
import type { Connection } from '../realtime/answer';
import { lockMemberOfVisit } from '../visits/lockVisit';
import { announceArrivals, announceSeat, findSeats } from './seats';
import type { Seat } from './tables';

type Match = Pick<Seat, 'appointmentId' | 'seatId'> | { socketId: string };

/** Disconnects the caller's matching seats. The match is checked again under the lock, in case one was just taken over. */
const vacateSeats = async (
  { context, caller }: Connection,
  match: Match,
  { hasLeft }: Pick<Seat, 'hasLeft'>,
) => {
  const visits = await context.db
    .selectFrom('callSeats')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select(['appointmentId', 'providerId'])
    .where(eb => eb.and({ ...match, userId: caller.id }))
    .execute();

  for (const { appointmentId, providerId } of visits) {
    await transact(context.db, async tx => {
      await lockMemberOfVisit(tx, appointmentId);
      const seat = await tx
        .updateTable('callSeats')
        .set(eb => ({
          hasLeft,
          socketId: null,
          revision: eb('revision', '+', 1),
        }))
        .where(eb => eb.and({ ...match, appointmentId, userId: caller.id }))
        .returningAll()
        .executeTakeFirst();
      if (!seat) {
        return;
      }

      const { other } = await findSeats(tx, appointmentId, caller.id);
      afterCommit(tx, () => {
        announceSeat(context, seat, other);
        announceArrivals(context, providerId);
      });
    });
  }
};

/** The visit stays as it is, so that leaving by mistake costs nothing. Safe to repeat. */
export const leaveCall = async (
  connection: Connection,
  { visitId, seatId }: SeatInput,
) => {
  const { context, caller } = connection;

  await context.db
    .selectFrom('appointments')
    .select('id')
    .where('id', '=', visitId)
    .where(eb => eb.or({ memberId: caller.id, providerId: caller.id }))
    .executeTakeFirstOrThrow(notFound);
  await vacateSeats(
    connection,
    { appointmentId: visitId, seatId },
    { hasLeft: true },
  );
};

/** Keeps a closed socket's seat for the same phone to come back to. */
export const noteDroppedSocket = (connection: Connection) =>
  vacateSeats(
    connection,
    { socketId: connection.socket.id },
    { hasLeft: false },
  );
