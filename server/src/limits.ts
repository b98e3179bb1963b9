import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from './auth/tokens';
import type { Context } from './context';
import { Refusal } from './errors';

export interface Limit {
  name: string;
  times: number;
  minutes: number;
}

const limiterFor = ({ pool }: Context, limit: Limit) =>
  new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.times,
    duration: limit.minutes * 60,
  });

/** Counts one try by `who` across all instances, and refuses it past the limit. */
export const countTry = async (
  context: Context,
  limit: Limit,
  who: string,
): Promise<void> => {
  try {
    await limiterFor(context, limit).consume(
      keyedHash(context.config, 'limit', who),
    );
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) {
      throw outcome;
    }
    const minutes = Math.ceil(outcome.msBeforeNext / 60_000);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    throw new Refusal(
      429,
      'too_many_tries',
      `That’s a lot of tries. Please try again in ${wait}.`,
    );
  }
};

export const forgetTries = async (
  context: Context,
  limit: Limit,
  who: string,
): Promise<void> => {
  await limiterFor(context, limit).delete(
    keyedHash(context.config, 'limit', who),
  );
};
