import type { Signal } from '@andante/contract/calls';
import { conflict, notFound } from '../errors';
import type { Connection } from '../realtime/answer';
import { callClosed } from './lockOpenCall';
import { findSeats, toSocket } from './seats';

/** Where a signal may go: from the socket in one seat to the socket in the other, while the visit is in progress. */
export const findRecipient = async (
  { context, caller, socket }: Connection,
  { visitId, seatId, toSeatId }: Signal,
) => {
  const { own, other } = await findSeats(context.db, visitId, caller.id);

  if (own?.seatId !== seatId || own.socketId !== socket.id) {
    throw notFound();
  }
  if (own.visitStatus !== 'in_progress') {
    throw callClosed();
  }
  if (other?.seatId !== toSeatId || other.socketId === null) {
    throw conflict('other_side_away', 'The other side isn’t connected.');
  }
  return toSocket(context, other.socketId);
};
