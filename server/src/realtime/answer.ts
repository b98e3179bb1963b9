import type { Acknowledgement, SocketRequests } from '@andante/contract/events';
import type { z } from 'zod';
import type { Caller, Context } from '../context';
import { toRefusal } from '../errors';
import type { ClientSocket } from './socketServer';

/** One signed-in socket. */
export interface Connection {
  context: Context;
  socket: ClientSocket;
  caller: Caller;
}

/** The socket's twin of a route: checks the input, runs the action and acknowledges its result or refusal. */
export const answer = <Name extends keyof SocketRequests, Input>(
  { context, socket }: Connection,
  name: Name,
  schema: z.ZodType<Input>,
  action: (input: Input) => Promise<SocketRequests[Name]['result']>,
): void => {
  const run = async (input: unknown): Promise<Acknowledgement<unknown>> => {
    try {
      return { ok: true, result: await action(schema.parse(input)) };
    } catch (error) {
      const { status, body } = toRefusal(error, context.log);
      return { ok: false, status, error: body };
    }
  };

  socket.on<string>(name, async (...sent: unknown[]) => {
    const outcome = await run(sent[0]);
    const acknowledge = sent.at(-1);
    if (typeof acknowledge === 'function') {
      acknowledge(outcome);
    }
  });
};
