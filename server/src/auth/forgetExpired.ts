import type { Context } from '../context';

/** Clears out lapsed codes, sign-ins and counted tries. */
export const forgetExpired = async ({ db, clock }: Context): Promise<void> => {
  const now = clock.now();

  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('rateLimits')
    .where('expire', '<', String(now.getTime()))
    .execute();
};
