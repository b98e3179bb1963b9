import type { Role } from '@andante/contract/account';
import type { FastifyRequest } from 'fastify';
import type { Caller, Context } from '../context';
import { notFound, Refusal } from '../errors';
import { identify } from './identify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Who may call the route. Left out, it is everyone who is signed in and has
     * finished onboarding; `newcomers` adds those who have not finished.
     */
    allow?: 'anyone' | 'newcomers' | Role[];
  }

  interface FastifyRequest {
    caller: Caller;
  }
}

/** Runs before every route, and before its body is read. */
export const guard = (context: Context) => async (request: FastifyRequest) => {
  const { allow } = request.routeOptions.config;
  if (allow === 'anyone' || request.is404) {
    return;
  }

  const { caller, isNewcomer } = await identify(
    context,
    request.headers.authorization,
  );
  if (isNewcomer && allow !== 'newcomers') {
    throw new Refusal(
      403,
      'needs_onboarding',
      'Finish setting up your profile first.',
    );
  }
  if (Array.isArray(allow) && !allow.includes(caller.role)) {
    throw notFound();
  }
  request.caller = caller;
};
