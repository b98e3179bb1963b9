import type { Role } from '@andante/contract/account';
import type { Clock } from '@andante/contract/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Config } from './config';
import type { Db } from './database/connect';
import type { Mailer } from './mail';
import type { PushSender } from './notices/pushSender';
import type { PaymentGateway } from './payments/gateway';
import type { SocketServer } from './realtime/socketServer';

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
}

/** The signed-in person behind a request or a socket event. */
export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
}
