import type { User } from '@andante/contract/account';
import type { SignIn } from '@andante/contract/auth';
import { createContext } from 'react';
import {
  phoneErased,
  signedIn,
  signInExpired,
} from '../shared/redux/reducers/sessionReducer';
import { openStore } from '../shared/redux/store';
import { openVault } from '../shared/redux/vault';
import type { Services } from '../shared/services/services';
import { hasCode } from '../utils/apiError';
import { useProvided } from '../utils/useProvided';
import { createHttp } from './http';
import { createQueryClient } from './queryClient';
import { createRevoker } from './revoker';
import { keepSavedCopies } from './savedCopies';
import { openTokens } from './tokens';

/** Opens what the phone has saved and connects it to the API. One lives as long as the app. */
export const openClient = async (services: Services) => {
  const { store, saveNow } = await openStore(await openVault(services));
  const tokens = await openTokens(services);
  const queryClient = createQueryClient(services);
  const http = createHttp(services.apiUrl, tokens, () =>
    endSignIn(signInExpired()),
  );
  const revoker = createRevoker(services.keychain, http);

  const endSignIn = async (
    ending: ReturnType<typeof phoneErased | typeof signInExpired>,
  ): Promise<void> => {
    http.abortAll();
    store.dispatch(ending);
    queryClient.clear();
    await Promise.all([tokens.clear(), saveNow()]);
  };

  const adoptUser = (user: User) => {
    if (store.getState().session.ownerId !== user.id) {
      store.dispatch(phoneErased());
      services.device.eraseTemporaryFiles();
    }
    store.dispatch(signedIn(user));
  };

  const startSignIn = async (signIn: SignIn) => {
    await tokens.set(signIn.tokens);
    queryClient.removeQueries();
    adoptUser(signIn.user);
  };

  /** Erases everything on the phone, and has the server end the sign-in once it can be reached. */
  const signOut = async () => {
    await revoker.add(tokens.get());
    services.device.eraseTemporaryFiles();
    await endSignIn(phoneErased());
    revoker.send();
  };

  // The app can be closed between writing the tokens and writing the user.
  const matchUserToTokens = async () => {
    const hasUser = store.getState().session.user !== null;
    if (hasUser && !tokens.get()) {
      store.dispatch(signInExpired());
    }
    if (!hasUser && tokens.get()) {
      await http.get<User>('/me').then(adoptUser, error => {
        if (!hasCode(error, 'signed_out')) {
          throw error;
        }
      });
    }
  };

  await matchUserToTokens();
  keepSavedCopies(queryClient, store, services.clock);
  revoker.send();

  const close = () => {
    http.abortAll();
    queryClient.clear();
  };

  return { store, saveNow, queryClient, http, startSignIn, signOut, close };
};

export type Client = Awaited<ReturnType<typeof openClient>>;

export const ClientContext = createContext<Client | null>(null);

export const useClient = () => useProvided(ClientContext);

export const useHttp = () => useClient().http;
