import { useIsSocketConnected } from './SocketProvider';

const WITHOUT_SOCKET_MS = 30_000;
// Events between instances can be lost while every socket stays connected.
const WITH_SOCKET_MS = 120_000;

/** Spread into the options of a query that the socket normally keeps current. */
export const usePolling = () => ({
  refetchInterval: useIsSocketConnected() ? WITH_SOCKET_MS : WITHOUT_SOCKET_MS,
});
