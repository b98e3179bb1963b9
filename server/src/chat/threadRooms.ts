import { roleRoom, userRoom } from '../realtime/rooms';

/** Everyone who may read a member's thread. */
export const threadRooms = (memberId: string) => [
  userRoom(memberId),
  roleRoom('coordinator'),
];
