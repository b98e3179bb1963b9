import type { Tokens } from '@andante/contract/auth';
import type { Services } from '../shared/services/services';

const ITEM = 'tokens';

/** The sign-in's tokens: in the keychain as one item, and in memory after one read. */
export const openTokens = async ({ keychain }: Pick<Services, 'keychain'>) => {
  const stored = await keychain.get(ITEM);
  let current: Tokens | null = stored ? JSON.parse(stored) : null;

  return {
    get: () => current,
    /** Stored before they are used: using a refresh token retires the one before it. */
    set: async (tokens: Tokens) => {
      await keychain.set(ITEM, JSON.stringify(tokens));
      current = tokens;
    },
    clear: async () => {
      current = null;
      await keychain.remove(ITEM);
    },
  };
};

export type TokenKeeper = Awaited<ReturnType<typeof openTokens>>;
