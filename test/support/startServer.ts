import { createThrowawayDatabase } from '../../dev/database';
import { localConfig } from '../../dev/localConfig';
import type { Api } from '../../server/src/api';
import { createApp, type Parts } from '../../server/src/app';
import { createSocketPush } from '../../server/src/notices/socketPush';
import { createFakeClock } from '../fakes/clock';
import { createFakeGateway } from '../fakes/gateway';
import { createFakeMailbox } from '../fakes/mailbox';

export interface ServerOptions extends Partial<Omit<Parts, 'config'>> {
  settings?: Record<string, string>;
  durable?: boolean;
  /** Adds routes or hooks before the server starts listening. */
  extend?(api: Api): void;
}

/** The real server on a throwaway database, with fake mail, gateway and clock. */
export const startServer = async ({
  settings,
  durable,
  extend,
  ...parts
}: ServerOptions = {}) => {
  const database = await createThrowawayDatabase({
    durable,
    template: process.env.MIGRATED_DATABASE,
  });
  let isStopping = false;
  const fakes = {
    clock: createFakeClock(),
    mailbox: createFakeMailbox(),
    gateway: createFakeGateway(),
  };

  const app = await createApp({
    config: localConfig(database.url, settings),
    clock: fakes.clock,
    mailer: fakes.mailbox,
    createGateway: () => fakes.gateway,
    createPush: createSocketPush,
    // Stopping cuts off the requests of apps that a test left open.
    logStream: { write: line => isStopping || process.stdout.write(line) },
    ...parts,
  });
  extend?.(app.api);

  return {
    ...fakes,
    app,
    context: app.context,
    db: app.context.db,
    url: await app.listen(),
    stop: async () => {
      isStopping = true;
      app.api.server.closeAllConnections();
      await app.close();
      await database.drop();
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startServer>>;
