import type {
  Acknowledgement,
  ServerEvents,
  SocketRequests,
} from '@andante/contract/events';
import { io } from 'socket.io-client';
import { ApiError, unreachable } from '../utils/apiError';
import type { Http } from './http';

// A dead link can look alive for 45 seconds.
const ACKNOWLEDGE_MS = 8000;
const RENEW_RETRY_MS = 3000;

interface SocketEvents extends ServerEvents {
  connect: () => void;
  disconnect: () => void;
}

/** One for each sign-in, since Socket.IO would send one user's leftovers under the next one's token. */
export const createSocket = (apiUrl: string, http: Http) => {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: give => give({ authorization: http.authorization() }),
  });
  let isWanted = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const renewLater = () => {
    clearTimeout(retry);
    if (isWanted && !socket.active) {
      retry = setTimeout(renew, RENEW_RETRY_MS);
    }
  };

  // Socket.IO retries a lost link by itself, but not one that the server refused or ended.
  const renew = () => {
    if (isWanted && !socket.active) {
      http.refresh().then(() => isWanted && socket.connect(), renewLater);
    }
  };

  let refusals = 0;
  socket.on('connect', () => {
    refusals = 0;
  });
  socket.on('connect_error', () => {
    if (socket.active) {
      return;
    }
    refusals += 1;
    if (refusals === 1) {
      renew();
    } else {
      renewLater();
    }
  });
  socket.on('disconnect', renew);

  return {
    open: () => {
      isWanted = true;
      socket.connect();
    },
    close: () => {
      isWanted = false;
      clearTimeout(retry);
      socket.disconnect();
    },
    isConnected: () => socket.connected,

    /** Returns the way to stop listening. */
    on: <Name extends keyof SocketEvents>(
      name: Name,
      listener: SocketEvents[Name],
    ) => {
      socket.on<string>(name, listener);
      return () => {
        socket.off<string>(name, listener);
      };
    },

    /** Sends an event and gives its acknowledged result, or throws an ApiError. Nothing is buffered. */
    request: async <Name extends keyof SocketRequests>(
      name: Name,
      input: SocketRequests[Name]['input'],
    ) => {
      if (!socket.connected) {
        throw unreachable();
      }

      const answer: Acknowledgement<SocketRequests[Name]['result']> =
        await socket
          .timeout(ACKNOWLEDGE_MS)
          .emitWithAck<string>(name, input)
          .catch(() => Promise.reject(unreachable()));
      if (!answer.ok) {
        throw new ApiError(answer.status, answer.error);
      }
      return answer.result;
    },
  };
};

export type LiveSocket = ReturnType<typeof createSocket>;
