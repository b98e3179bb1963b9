import type { Tokens } from '@andante/contract/auth';
import { errorSchema } from '@andante/contract/errors';
import axios, { type AxiosRequestConfig } from 'axios';
import { ApiError, hasCode, unreachable } from '../utils/apiError';
import type { TokenKeeper } from './tokens';

const REQUEST_TIMEOUT_MS = 15_000;

interface Call extends AxiosRequestConfig {
  /** Once sent, waits for its answer even if the sign-in ends meanwhile. */
  outlivesSignIn?: boolean;
}

const toApiError = (error: unknown) => {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  const body = errorSchema.safeParse(response?.data);

  // A body in any other shape came from a proxy or a Wi-Fi portal, not from our server.
  return response && body.success
    ? new ApiError(response.status, body.data)
    : unreachable();
};

const signInEnded = () =>
  new ApiError(401, {
    code: 'sign_in_ended',
    message: 'Please sign in again.',
  });

/** Calls our API with the Bearer token. Each call gives the body, or throws an ApiError. */
export const createHttp = (
  apiUrl: string,
  tokens: TokenKeeper,
  onRefreshRefused: () => Promise<void>,
) => {
  const instance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  let signIn = new AbortController();
  let refreshing: Promise<void> | null = null;

  const authorization = () => {
    const current = tokens.get();
    return current ? `Bearer ${current.accessToken}` : undefined;
  };

  const send = async <Body>(
    { outlivesSignIn, ...config }: Call,
    signal: AbortSignal,
  ): Promise<Body> => {
    if (signal.aborted) {
      throw signInEnded();
    }

    try {
      const response = await instance.request<Body>({
        ...config,
        headers: { ...config.headers, Authorization: authorization() },
        signal: outlivesSignIn ? undefined : signal,
      });
      return response.data;
    } catch (error) {
      throw signal.aborted ? signInEnded() : toApiError(error);
    }
  };

  const swapTokens = async () => {
    const { signal } = signIn;
    const refreshToken = tokens.get()?.refreshToken;
    if (!refreshToken) {
      throw signInEnded();
    }

    try {
      await tokens.set(
        await send<Tokens>(
          { method: 'POST', url: '/auth/refresh', data: { refreshToken } },
          signal,
        ),
      );
    } catch (error) {
      // A timeout or a server fault leaves the user signed in.
      if (hasCode(error, 'signed_out')) {
        await onRefreshRefused();
      }
      throw error;
    }
    if (signal.aborted) {
      await tokens.clear();
    }
  };

  /** One refresh serves every call that is waiting for it. */
  const refresh = () => {
    refreshing ??= swapTokens().finally(() => {
      refreshing = null;
    });
    return refreshing;
  };

  const request = async <Body>(config: Call): Promise<Body> => {
    const { signal } = signIn;
    const sentWith = tokens.get();

    try {
      return await send<Body>(config, signal);
    } catch (error) {
      if (!hasCode(error, 'signed_out')) {
        throw error;
      }
    }

    if (tokens.get() === sentWith) {
      await refresh();
    }
    return send<Body>(config, signal);
  };

  return {
    get: <Body>(url: string, params?: object) => request<Body>({ url, params }),
    post: <Body = void>(url: string, data: object = {}) =>
      request<Body>({ method: 'POST', url, data }),
    put: <Body = void>(url: string, data: object = {}) =>
      request<Body>({ method: 'PUT', url, data }),
    patch: <Body = void>(url: string, data: object) =>
      request<Body>({ method: 'PATCH', url, data }),
    delete: <Body = void>(url: string, params?: object) =>
      request<Body>({ method: 'DELETE', url, params }),
    request,
    refresh,
    authorization,
    /** Drops every call under way, so that none is answered or repeated under the next account. */
    abortAll: () => {
      signIn.abort();
      signIn = new AbortController();
    },
  };
};

export type Http = ReturnType<typeof createHttp>;
