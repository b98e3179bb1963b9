import { useEffect, useEffectEvent, useState } from 'react';
import { useReadNotice, useUnreadNotices } from '../../network/notices';
import { openSubject } from '../../screens/common/notices/openSubject';
import { useIsCovered } from '../../shared/hooks/useIsCovered';
import { useIsInCall } from '../../shared/hooks/useIsInCall';
import { useUser } from '../../shared/hooks/useUser';
import type { TapTarget } from '../../shared/services/notifications.service';
import { useServices } from '../../shared/services/services';
import { navigationRef } from '../navigationRef';

/** Opens the screen behind a tapped notification. The tap waits for the PIN, and for a call to end. */
export const useNoticeTaps = (): void => {
  const { notifications } = useServices();
  const { role } = useUser();
  const { data: unread } = useUnreadNotices();
  const read = useReadNotice();
  const isCovered = useIsCovered();
  const isInCall = useIsInCall();
  const [tapped, setTapped] = useState<TapTarget | null>(null);

  const open = useEffectEvent((target: TapTarget) => {
    if ('visitId' in target) {
      openSubject(navigationRef, { kind: 'visit_reminder', ...target }, role);
      return;
    }

    // A notice that the phone already has opens at once, and offline.
    const known = unread?.find(notice => notice.id === target.noticeId);
    if (known) {
      openSubject(navigationRef, known.subject, role);
      read.mutate(known.id);
      return;
    }
    read.mutate(target.noticeId, {
      onSuccess: ({ subject }) => openSubject(navigationRef, subject, role),
    });
  });

  useEffect(() => notifications.onTap(setTapped), [notifications]);

  useEffect(() => {
    if (tapped && !isCovered && !isInCall) {
      setTapped(null);
      open(tapped);
    }
  }, [tapped, isCovered, isInCall]);
};
