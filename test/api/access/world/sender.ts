import { stringify } from 'node:querystring';
import type { Socket } from 'socket.io-client';
import { callOn } from '../../../support/calls';
import { apiCaller, connectSocket } from '../../../support/person';
import type { TestServer } from '../../../support/startServer';
import { MEMBER, PROVIDER, type Request, type Who } from '../table/row';
import type { World } from './buildWorld';

export interface Answer {
  status: number;
  body: unknown;
}

/** Makes the table's requests, and gives the answers of routes and socket events in one form. */
export const createSender = (
  server: TestServer,
  { callers, things }: World,
) => {
  const sockets = new Map<Who, Socket>();
  let callStarted: Promise<void> | undefined;

  const lookUp = (value: unknown) => {
    const name = typeof value === 'string' && /^:(\w+)$/.exec(value)?.[1];
    if (name && !things[name]) {
      throw new Error(`The world has no ${name}`);
    }
    return name ? things[name] : value;
  };

  const fillIn = (input: unknown) =>
    JSON.parse(JSON.stringify(input), (_key, value) => lookUp(value));

  const payloadOf = (body: unknown) => {
    if (body === undefined) {
      return {};
    }
    const filled = fillIn(body);
    return Buffer.isBuffer(filled)
      ? { body: filled, headers: { 'content-type': 'image/jpeg' } }
      : {
          body: JSON.stringify(filled),
          headers: { 'content-type': 'application/json' },
        };
  };

  const callRoute = async (who: Who, { call, query = {}, body }: Request) => {
    const [method, pattern] = call.split(' ');
    const path = pattern.split('/').map(lookUp).join('/');
    const reply = await apiCaller(server, callers[who]?.session).request({
      method,
      url: `${path}?${stringify(fillIn(query))}`,
      ...payloadOf(body),
    });

    return { status: reply.status, body: reply.body };
  };

  const socketOf = async (who: Who) => {
    const token = callers[who]?.session.tokens.accessToken ?? '';
    const socket = sockets.get(who) ?? (await connectSocket(server.url, token));
    sockets.set(who, socket);
    return socket;
  };

  // Both take the same seat id, so that one signal is valid from either side.
  const startCall = async () => {
    for (const who of [MEMBER, PROVIDER] as const) {
      await callOn(
        await socketOf(who),
        { id: things.call },
        things.seat,
      ).join();
    }
  };

  const sendEvent = async (who: Who, { call, body }: Request) => {
    const [, name] = call.split(' ');
    if (name.startsWith('call:')) {
      callStarted ??= startCall();
      await callStarted;
    }

    try {
      const answer = await (
        await socketOf(who)
      ).emitWithAck(name, fillIn(body));
      return answer.ok
        ? { status: 200, body: answer.result ?? null }
        : { status: answer.status, body: answer.error };
    } catch (error) {
      if (error.message !== 'signed_out') {
        throw error;
      }
      return { status: 401, body: null };
    }
  };

  return {
    lookUp,
    send: (who: Who, request: Request): Promise<Answer> =>
      request.call.startsWith('EVENT')
        ? sendEvent(who, request)
        : callRoute(who, request),
  };
};
