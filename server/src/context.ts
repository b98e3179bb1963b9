import type { Role } from '@andante/contract/account';
import type { Clock } from '@andante/contract/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { CatalogCopy } from './catalog/readCatalog';
import type { Config } from './config';
import type { Db } from './database/connect';
import type { Mailer } from './mail';
import type { PushSender } from './notices/pushSender';
import type { PaymentGateway } from './payments/gateway';
import type { SocketServer } from './realtime/socketServer';
import type { FreeTime } from './slots/freeTimeOf';

/** What every action is handed. */
export interface Context {
  config: Config;
  db: Db;
  pool: Pool;
  io: SocketServer;
  log: FastifyBaseLogger;
  clock: Clock;
  mailer: Mailer;
  gateway: PaymentGateway;
  push: PushSender;
  /** These two are kept in memory. Each takes a connection, so read it outside any transaction. */
  catalog(): Promise<CatalogCopy>;
  freeTime(): Promise<FreeTime[]>;
}

/** The signed-in person behind a request or a socket event. */
export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
}
