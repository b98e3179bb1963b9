import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useIsOnline } from '../shared/hooks/useDevice';
import { useServices } from '../shared/services/services';
import { useProvided } from '../utils/useProvided';
import { useClient } from './client';
import { catchUp } from './queryClient';
import { createSocket, type LiveSocket } from './socket';

const SocketContext = createContext<LiveSocket | null>(null);

/** Keeps the signed-in socket open while the phone is online, and open screens current. */
export const SocketProvider = ({ children }: { children: ReactNode }) => {
  const { apiUrl } = useServices();
  const { http, queryClient } = useClient();
  const [socket] = useState(() => createSocket(apiUrl, http));
  const isOnline = useIsOnline();

  useEffect(() => {
    // The server keeps no events for an absent phone.
    const stops = [
      socket.on('changed', ({ queryKey }) => catchUp(queryClient, queryKey)),
      socket.on('connect', () =>
        queryClient.invalidateQueries({}, { cancelRefetch: false }),
      ),
    ];
    return () => stops.forEach(stop => stop());
  }, [socket, queryClient]);

  useEffect(() => {
    if (isOnline) {
      socket.open();
      return socket.close;
    }
  }, [socket, isOnline]);

  return <SocketContext value={socket}>{children}</SocketContext>;
};

export const useSocket = () => useProvided(SocketContext);

export const useIsSocketConnected = (): boolean => {
  const socket = useSocket();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        socket.on('connect', listener),
        socket.on('disconnect', listener),
      ];
      return () => stops.forEach(stop => stop());
    },
    [socket],
  );

  return useSyncExternalStore(subscribe, socket.isConnected);
};
