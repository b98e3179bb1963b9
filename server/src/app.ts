import type { Clock } from '@andante/contract/time';
import { type Api, createApi } from './api';
import { guard } from './auth/guard';
import { catalogSource } from './catalog/readCatalog';
import type { Config } from './config';
import type { Context } from './context';
import { createDb, createPool, type Db } from './database/connect';
import { keepInMemory } from './database/keepInMemory';
import { migrate } from './database/migrate';
import { startBackgroundWork } from './jobs/background';
import type { LogStream } from './logging';
import type { Mailer } from './mail';
import type { PushSender } from './notices/pushSender';
import type { PaymentGateway } from './payments/gateway';
import { acceptSockets } from './realtime/acceptSockets';
import { createSocketServer, type SocketServer } from './realtime/socketServer';
import { addRoutes } from './routes';
import { freeTimeSource } from './slots/loadFreeTime';

/** What an entry point hands in. */
export interface Parts {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  createGateway(db: Db, clock: Clock): PaymentGateway;
  createPush(io: SocketServer): PushSender;
  logStream?: LogStream;
}

export interface App {
  api: Api;
  context: Context;
  /** Starts answering, and gives the address. */
  listen(): Promise<string>;
  /** Starts jobs and the payment sweep. */
  work(): Promise<void>;
  /** Finishes what is under way, then lets go of everything. */
  close(): Promise<void>;
}

export const createApp = async ({
  config,
  clock,
  mailer,
  createGateway,
  createPush,
  logStream,
}: Parts): Promise<App> => {
  const api = createApi(config, logStream);
  const logDatabaseError = (error: Error) =>
    api.log.warn({ err: error }, 'database connection failed');

  const pool = createPool(config.DATABASE_URL, logDatabaseError);
  const db = createDb(pool);
  await migrate(pool);

  const sockets = await createSocketServer(
    api.server,
    config.DATABASE_URL,
    logDatabaseError,
  );
  const gateway = createGateway(db, clock);
  const context: Context = {
    config,
    db,
    pool,
    clock,
    mailer,
    io: sockets.io,
    log: api.log,
    gateway,
    push: createPush(sockets.io),
    catalog: keepInMemory(db, clock, catalogSource(db, gateway)),
    freeTime: keepInMemory(db, clock, freeTimeSource(db)),
  };

  // The OpenAPI plugin must have loaded before it can see routes being added.
  await api.after();
  api.addHook('onRequest', guard(context));
  addRoutes(api, context);
  acceptSockets(context);

  let stopWork = async () => {};
  return {
    api,
    context,
    listen: () => api.listen({ host: config.HOST, port: config.PORT }),
    work: async () => {
      stopWork = await startBackgroundWork(context);
    },
    close: async () => {
      await stopWork();
      // Open sockets would keep the HTTP server from closing.
      sockets.io.engine.close();
      await api.close();
      await sockets.close();
      await pool.end();
    },
  };
};
