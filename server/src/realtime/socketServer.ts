import type { Server as HttpServer } from 'node:http';
import type { ServerEvents } from '@andante/contract/events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Pool, type PoolClient } from 'pg';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';

export type SocketServer = Server<DefaultEventsMap, ServerEvents>;
export type ClientSocket = Socket<DefaultEventsMap, ServerEvents>;

// A larger event is never read, so it gets no answer. A smaller one is told which field is too long.
const MAX_EVENT_BYTES = 1_000_000;
// NOTIFY carries under 8,000 bytes, and the adapter's default loses an event right at that limit.
const MAX_NOTIFY_BYTES = 7000;
const GREET_EVERY_MS = 20;

/** The adapter never gives back a listening connection that drops, so this pool does it. */
const createAdapterPool = (
  databaseUrl: string,
  onError: (error: Error) => void,
) => {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 5,
    connectionTimeoutMillis: 10_000,
  });
  const borrowed = new Set<PoolClient>();

  pool.on('error', onError);
  pool.on('acquire', client => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', client => {
    client.on('error', onError);
    client.on('end', () => {
      if (borrowed.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
};

/** The adapter listens again by itself, but doesn't say when. Its next heartbeat shows it. */
const onListeningAgain = (pool: Pool, listener: () => void) => {
  let hasDropped = false;

  pool.on('connect', client => {
    client.on('error', () => {
      hasDropped = true;
    });
    client.on('notification', () => {
      if (hasDropped) {
        hasDropped = false;
        listener();
      }
    });
  });
};

/** Greets until it hears itself. An adapter that is closed before it listens never lets its pool end. */
const untilListening = async (pool: Pool, io: SocketServer) => {
  const greeting = setInterval(
    () => io.serverSideEmit('hello'),
    GREET_EVERY_MS,
  );

  await new Promise(resolve =>
    pool.on('connect', client => client.once('notification', resolve)),
  );
  clearInterval(greeting);
};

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
  await untilListening(pool, io);

  const close = async () => {
    await io.close();
    await pool.end();
  };
  return { io, close };
};
