import { randomUUID } from 'node:crypto';
import type { BookingChange } from '@andante/contract/chat';
import type { Visit } from '@andante/contract/visits';
import type { Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit } from '../database/transact';
import { appendMessage } from './appendMessage';
import { threadRooms } from './threadRooms';

export interface BookingUpdate {
  change: BookingChange['change'];
  visit: Visit;
  coordinatorId: string;
}

/** Shows in the member's thread what a coordinator did to a booking. `tx` comes from `transact`. */
export const postBookingUpdate = async (
  { io, clock }: Context,
  tx: Tx,
  { change, visit, coordinatorId }: BookingUpdate,
): Promise<void> => {
  const { location } = visit;
  const message = await appendMessage(tx, {
    memberId: visit.member.id,
    senderId: coordinatorId,
    clientId: randomUUID(),
    sentAt: clock.now(),
    text: '',
    // The member may have asked something else too, so they go on waiting.
    answersUpTo: 0,
    booking: {
      change,
      visitId: visit.id,
      serviceId: visit.service.id,
      providerName: visit.provider.shortName,
      start: visit.start,
      location: location && {
        name: location.name,
        timezone: location.timezone,
      },
    },
  });

  afterCommit(tx, () =>
    io.to(threadRooms(message.memberId)).emit('message:new', message),
  );
};
