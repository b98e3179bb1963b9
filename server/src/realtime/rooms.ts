import type { Role } from '@andante/contract/account';
import type { SocketServer } from './socketServer';

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;
export const roleRoom = (role: Role) => `role:${role}`;

/** Has open apps refetch the queries whose key starts with `queryKey`. Call it after commit. */
export const announceChange = (
  io: SocketServer,
  queryKey: string[],
  rooms: string[],
): void => {
  // Socket.IO reads an empty list of rooms as everybody.
  if (rooms.length > 0) {
    io.to(rooms).emit('changed', { queryKey });
  }
};
