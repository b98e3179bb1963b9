import { isFromMember, type Thread } from '@andante/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMarkThreadRead } from '../../../network/chat';
import { useIsAppInFront, useIsOnline } from '../../../shared/hooks/useDevice';
import { useIsCovered } from '../../../shared/hooks/useIsCovered';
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
  const isFocused = useIsFocused();
  const isInFront = useIsAppInFront();
  const isCovered = useIsCovered();
  const isOnline = useIsOnline();

  const unread = thread && latestUnread(thread, role === 'member');
  const canRead = isFocused && isInFront && !isCovered && isOnline;

  useEffect(() => {
    if (canRead && unread) {
      markRead({ memberId: unread.memberId, sequence: unread.sequence });
    }
  }, [canRead, unread, markRead]);
};
