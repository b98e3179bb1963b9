import { useEffect } from 'react';
import { useClient } from '../network/client';
import { useSocket } from '../network/SocketProvider';
import { catchUp, receiveMessage, updateThread } from '../network/threadCache';
import { withReadMark, withRefill } from '../network/threadUpdates';

/** A burst of events refreshes the inbox once. */
const GATHER_MS = 400;

const useLiveThreads = () => {
  const { queryClient } = useClient();
  const socket = useSocket();

  useEffect(() => {
    const stops = [
      socket.on('connect', () => catchUp(queryClient, ['thread'])),
      socket.on('message:new', message => receiveMessage(queryClient, message)),
      socket.on('thread:read', mark =>
        updateThread(queryClient, mark.memberId, thread =>
          withReadMark(thread, mark),
        ),
      ),
      socket.on('refill:update', refill =>
        updateThread(queryClient, refill.memberId, thread =>
          withRefill(thread, refill),
        ),
      ),
    ];
    return () => stops.forEach(stop => stop());
  }, [socket, queryClient]);
};

const useLiveInbox = () => {
  const { queryClient } = useClient();
  const socket = useSocket();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refreshSoon = () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        catchUp(queryClient, ['inbox']);
      }, GATHER_MS);
    };

    const stops = [
      socket.on('message:new', refreshSoon),
      socket.on('refill:update', refreshSoon),
      socket.on('changed', ({ queryKey: [subject] }) => {
        if (subject === 'visits') {
          refreshSoon();
        }
      }),
    ];
    return () => {
      stops.forEach(stop => stop());
      clearTimeout(timer);
    };
  }, [socket, queryClient]);
};

/** Keeps threads and the inbox current, whichever screen is in front. */
export const ChatListener = () => {
  useLiveThreads();
  useLiveInbox();
  return null;
};
