import { Pool, type PoolClient } from 'pg';

const GREET_EVERY_MS = 20;

/** The adapter never gives back a listening connection that drops, so this pool does it. */
export const createAdapterPool = (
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
export const onListeningAgain = (pool: Pool, listener: () => void) => {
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
export const untilListening = async (pool: Pool, greet: () => void) => {
  const greeting = setInterval(greet, GREET_EVERY_MS);

  await new Promise(resolve =>
    pool.on('connect', client => client.once('notification', resolve)),
  );
  clearInterval(greeting);
};
