import type { Server as HttpServer } from 'node:http';
import type { ServerEvents } from '@andante/contract/events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';
import {
  createAdapterPool,
  onListeningAgain,
  untilListening,
} from './adapterPool';

export type SocketServer = Server<DefaultEventsMap, ServerEvents>;
export type ClientSocket = Socket<DefaultEventsMap, ServerEvents>;

// A larger event is never read, so it gets no answer. A smaller one is told which field is too long.
const MAX_EVENT_BYTES = 1_000_000;
// NOTIFY carries under 8,000 bytes, and the adapter's default loses an event right at that limit.
const MAX_NOTIFY_BYTES = 7000;

/** A Socket.IO server whose events reach the sockets of every instance. */
export const createSocketServer = async (
  httpServer: HttpServer,
  databaseUrl: string,
  onError: (error: Error) => void,
) => {
  const pool = createAdapterPool(databaseUrl, onError);
  const io: SocketServer = new Server(httpServer, {
    // Long-polling would need sticky routing. The app falls back to REST instead.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: onError,
    }),
  });

  // What other instances sent meanwhile is gone. The empty key has open apps refetch everything.
  onListeningAgain(pool, () => io.local.emit('changed', { queryKey: [] }));
  await untilListening(pool, () => io.serverSideEmit('hello'));

  const close = async () => {
    await io.close();
    await pool.end();
  };
  return { io, close };
};
