import type { Tokens } from '@andante/contract/auth';
import type { KeychainService } from '../shared/services/keychain.service';
import type { Http } from './http';

const ITEM = 'tokens-to-revoke';

/** Remembers sign-outs until the server has heard of them, so that one made offline still revokes. */
export const createRevoker = (keychain: KeychainService, http: Http) => {
  const waiting = async (): Promise<string[]> =>
    JSON.parse((await keychain.get(ITEM)) ?? '[]');

  const keep = (refreshTokens: string[]) =>
    refreshTokens.length > 0
      ? keychain.set(ITEM, JSON.stringify(refreshTokens))
      : keychain.remove(ITEM);

  const sendEach = async () => {
    for (const refreshToken of await waiting()) {
      await http.post('/auth/logout', { refreshToken });
      await keep((await waiting()).filter(other => other !== refreshToken));
    }
  };

  return {
    add: async (tokens: Tokens | null) => {
      if (tokens) {
        await keep([...(await waiting()), tokens.refreshToken]);
      }
    },
    /** Never rejects: what can't be sent now waits for the next start. */
    send: () => Promise.allSettled([sendEach()]),
  };
};
