import type { Tokens } from '@andante/contract/auth';
import type { InjectOptions } from 'fastify';
import type { Selectable } from 'kysely';
import { io, type Socket } from 'socket.io-client';
import { startSession } from '../../server/src/auth/sessions';
import type { UsersTable } from '../../server/src/auth/tables';
import { DEVICE } from './signInByCode';
import type { TestServer } from './startServer';

/** Calls the API as the app does, and gives each reply's status and body. Without tokens it is signed out. */
export const apiCaller = ({ app }: TestServer, signIn?: { tokens: Tokens }) => {
  const send = async (options: InjectOptions) => {
    const authorization = signIn && {
      authorization: `Bearer ${signIn.tokens.accessToken}`,
    };
    const reply = await app.api.inject({
      ...options,
      headers: { ...authorization, ...options.headers },
    });
    const isJson = String(reply.headers['content-type']).includes('json');

    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.rawPayload,
      headers: reply.headers,
    };
  };

  // Tests move the clock past the access token's end.
  const request = async (options: InjectOptions) => {
    const reply = await send(options);
    if (reply.status !== 401 || !signIn) {
      return reply;
    }

    const refreshed = await send({
      method: 'POST',
      url: '/auth/refresh',
      body: signIn.tokens,
    });
    if (refreshed.status !== 200) {
      return reply;
    }
    signIn.tokens = refreshed.body;
    return send(options);
  };

  return {
    request,
    get: (url: string, query?: Record<string, string>) =>
      request({ url, query }),
    post: (url: string, body: object = {}) =>
      request({ method: 'POST', url, body }),
    put: (url: string, body: object = {}) =>
      request({ method: 'PUT', url, body }),
    patch: (url: string, body: object) =>
      request({ method: 'PATCH', url, body }),
    delete: (url: string, query?: Record<string, string>) =>
      request({ method: 'DELETE', url, query }),
  };
};

export const connectSocket = (url: string, accessToken: string) =>
  new Promise<Socket>((resolve, reject) => {
    const socket = io(url, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth: { authorization: `Bearer ${accessToken}` },
    });
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });

export const nextEvent = <Payload>(socket: Socket, name: string) =>
  new Promise<Payload>(resolve => socket.once(name, resolve));

/** Someone signed in on one device. */
export const signIn = async (
  server: TestServer,
  user: Selectable<UsersTable>,
) => {
  const session = await startSession(server.context, user, DEVICE);
  const caller = apiCaller(server, session);

  return {
    ...caller,
    id: user.id,
    email: session.user.email,
    user,
    session,
    connect: async () => {
      await caller.get('/me');
      return connectSocket(server.url, session.tokens.accessToken);
    },
  };
};

export type Person = Awaited<ReturnType<typeof signIn>>;
