import { useEffect } from 'react';
import { useClient } from '../network/client';
import { catchUp } from '../network/queryClient';
import { useSocket } from '../network/SocketProvider';
import { receiveMessage, updateThread } from '../network/threadCache';
import { withReadMark, withRefill } from '../network/threadUpdates';
import { useUser } from '../shared/hooks/useUser';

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
  const { role } = useUser();
  const { queryClient } = useClient();
  const socket = useSocket();

  useEffect(() => {
    if (role !== 'coordinator') {
      return;
    }

    let timer: ReturnType<typeof setTimeout> | undefined;
    let lastRefresh = Promise.resolve();
    // Each waits for the one before, or steady traffic on a slow link would let none finish.
    const refreshSoon = () => {
      timer ??= setTimeout(async () => {
        await lastRefresh;
        timer = undefined;
        lastRefresh = catchUp(queryClient, ['inbox']);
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
  }, [role, socket, queryClient]);
};

/** Keeps threads and the inbox current, whichever screen is in front. */
export const ChatListener = () => {
  useLiveThreads();
  useLiveInbox();
  return null;
};
