import type { Context } from '../context';
import { announceChange, roleRoom, userRoom } from '../realtime/rooms';

/** Refreshes the open screens of everyone who can see a booking. Call it after commit. */
export const announceVisit = (
  { io }: Context,
  visit: { member: { id: string }; provider: { id: string } },
): void =>
  announceChange(
    io,
    ['visits'],
    [
      userRoom(visit.member.id),
      userRoom(visit.provider.id),
      roleRoom('coordinator'),
    ],
  );
