import { isFromMember, type Thread } from '@andante/contract/chat';
import { useEffect } from 'react';
import { useMarkThreadRead } from '../../../network/chat';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useIsInView } from '../../../shared/hooks/useIsInView';
import { useUser } from '../../../shared/hooks/useUser';

const latestUnread = (thread: Thread, asMember: boolean) => {
  const readUpTo = thread.readBy[asMember ? 'member' : 'staff'];

  return thread.messages
    .filter(message => isFromMember(message) !== asMember)
    .filter(message => message.sequence > readUpTo)
    .pop();
};

/** Tabs stay mounted, so a thread counts as read only while someone can see it. */
export const useReadWhileShown = (thread: Thread | undefined) => {
  const { role } = useUser();
  const { mutate: markRead } = useMarkThreadRead();
  const isInView = useIsInView();
  const isOnline = useIsOnline();

  const unread = thread && latestUnread(thread, role === 'member');
  const canRead = isInView && isOnline;

  useEffect(() => {
    if (canRead && unread) {
      markRead({ memberId: unread.memberId, sequence: unread.sequence });
    }
  }, [canRead, unread, markRead]);
};
