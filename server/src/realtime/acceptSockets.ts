import { identify, type Identity } from '../auth/identify';
import { callsEvents } from '../calls/events';
import { chatEvents } from '../chat/events';
import type { Context } from '../context';
import { signedOut, toRefusal } from '../errors';
import { roleRoom, sessionRoom, userRoom } from './rooms';

/** Admits signed-in sockets until their token runs out. The app then reconnects with a new one. */
export const acceptSockets = (context: Context): void => {
  context.io.use(async (socket, next) => {
    try {
      const identity = await identify(
        context,
        socket.handshake.auth.authorization ??
          socket.handshake.headers.authorization,
      );
      if (identity.isNewcomer) {
        throw signedOut();
      }
      socket.data = identity;
      next();
    } catch (error) {
      next(new Error(toRefusal(error, context.log).body.code));
    }
  });

  context.io.on('connection', socket => {
    const { caller, validUntil }: Identity = socket.data;
    socket.join([
      userRoom(caller.id),
      sessionRoom(caller.sessionId),
      roleRoom(caller.role),
    ]);

    const expiry = setTimeout(
      () => socket.disconnect(true),
      validUntil.getTime() - context.clock.now().getTime(),
    );
    socket.on('disconnect', () => clearTimeout(expiry));

    chatEvents({ context, socket, caller });
    callsEvents({ context, socket, caller });
  });
};
