import type { Identity } from '../auth/identify';
import type { Context } from '../context';
import type { ClientSocket } from './socketServer';

const sessionIdOf = (socket: ClientSocket) => {
  const { caller }: Identity = socket.data;
  return caller.sessionId;
};

/** Word of a sign-out can be lost between instances, so each also checks its own sockets. */
export const closeSignedOutSockets = async ({
  db,
  io,
}: Context): Promise<void> => {
  const sockets = [...io.sockets.sockets.values()];
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(sockets.map(sessionIdOf)))))
    .execute();
  const signedIn = new Set(sessions.map(session => session.id));

  sockets
    .filter(socket => !signedIn.has(sessionIdOf(socket)))
    .forEach(socket => socket.disconnect(true));
};
