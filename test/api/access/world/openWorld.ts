import { insertCatalog } from '../../../builders/catalog';
import { START_OF_TESTS } from '../../../fakes/clock';
import { clinicOn } from '../../../support/clinic';
import { closeEverySocket, saveEveryTable } from '../../../support/resetClinic';
import { type ServerOptions, startServer } from '../../../support/startServer';
import type { Request, Who } from '../table/row';
import { buildWorld } from './buildWorld';
import { createSender } from './sender';

/** A server whose world is built once, and put back from a copy when it has changed. */
export const openWorld = async (options?: ServerOptions) => {
  const clinic = clinicOn(await startServer(options));
  await insertCatalog(clinic.context);
  const world = await buildWorld(clinic);
  const restoreTables = await saveEveryTable(clinic);
  let sender = createSender(clinic, world);

  const reset = async () => {
    await closeEverySocket(clinic);
    await restoreTables();
    clinic.clock.set(START_OF_TESTS);
    sender = createSender(clinic, world);
  };

  return {
    ...world,
    clinic,
    reset,
    lookUp: sender.lookUp,
    send: (who: Who, request: Request) => sender.send(who, request),

    /** Sends a request and undoes it. Reads and refusals need no undoing, which keeps a thousand tests quick. */
    tryOut: async (who: Who, request: Request) => {
      const answer = await sender.send(who, request);
      if (answer.status === 200 && !request.call.startsWith('GET')) {
        await reset();
      }
      return answer;
    },
  };
};

export type OpenWorld = Awaited<ReturnType<typeof openWorld>>;
