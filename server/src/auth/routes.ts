import {
  codeRequestInput,
  loginInput,
  refreshInput,
  signInSchema,
  tokensSchema,
  verifyInput,
} from '@andante/contract/auth';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../api';
import type { Context } from '../context';
import { countTry, type Limit } from '../limits';
import { sendCode, verifyCode } from './codes';
import { logIn } from './passwords';
import { refreshSession, signOut } from './sessions';

// Generous, since a campus or a mobile carrier puts many people behind one address.
const TRIES_PER_NETWORK: Limit = { name: 'network', times: 200, minutes: 15 };

export const authRoutes = (api: Api, context: Context) => {
  const limitNetwork = (request: FastifyRequest) =>
    countTry(context, TRIES_PER_NETWORK, request.ip);

  api.post(
    '/auth/code',
    {
      config: { allow: 'anyone' },
      onRequest: limitNetwork,
      schema: { summary: 'Mail a sign-in code', body: codeRequestInput },
    },
    ({ body }) => sendCode(context, body.email),
  );

  api.post(
    '/auth/verify',
    {
      config: { allow: 'anyone' },
      onRequest: limitNetwork,
      schema: {
        summary:
          'Sign in with a mailed code, and optionally set a new password',
        body: verifyInput,
        response: { 200: signInSchema },
      },
    },
    ({ body }) => verifyCode(context, body),
  );

  api.post(
    '/auth/login',
    {
      config: { allow: 'anyone' },
      onRequest: limitNetwork,
      schema: {
        summary: 'Sign in with a password',
        body: loginInput,
        response: { 200: signInSchema },
      },
    },
    ({ body }) => logIn(context, body),
  );

  api.post(
    '/auth/refresh',
    {
      config: { allow: 'anyone' },
      schema: {
        summary: 'Swap a refresh token for a new pair',
        body: refreshInput,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    {
      config: { allow: 'anyone' },
      schema: {
        summary: 'End the sign-in that a refresh token belongs to',
        body: refreshInput,
      },
    },
    ({ body }) => signOut(context, body.refreshToken),
  );
};
