import type { Notice, PushMessage } from '@andante/contract/notices';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useHttp } from '../../network/client';
import { fetchUnreadNotices, useUnreadNotices } from '../../network/notices';
import type { TimedBanner } from '../../shared/services/notifications.service';
import { useServices } from '../../shared/services/services';
import { navigationRef } from '../navigationRef';

const useDismissWhenRead = () => {
  const { data: unread } = useUnreadNotices();
  const { notifications } = useServices();
  const before = useRef(unread);

  useEffect(() => {
    before.current
      ?.filter(({ id }) => !unread?.some(notice => notice.id === id))
      .forEach(({ id }) => notifications.dismiss(id));
    before.current = unread;
  }, [notifications, unread]);
};

const isOnOpenChat = ({ subject }: Notice) =>
  navigationRef.getCurrentRoute()?.name === 'Chat' &&
  (subject.kind === 'chat_message' || subject.kind === 'refill_update');

/** Shows each push as a banner, unless the phone has its own reminder for it or the user has already seen it. */
export const useBanners = (phoneReminders: TimedBanner[]): void => {
  const { notifications, push, device } = useServices();
  const http = useHttp();
  useDismissWhenRead();

  // Asks the server itself, since the next notice would cancel a refetch of the cached list.
  const isNews = async (noticeId: string) => {
    const unread = await fetchUnreadNotices(http);
    const notice = unread.find(({ id }) => id === noticeId);

    return notice && !(device.isInFront() && isOnOpenChat(notice));
  };

  const show = useEffectEvent(async (message: PushMessage) => {
    const { noticeId, reminderId, title, body } = message;
    if (phoneReminders.some(reminder => reminder.id === reminderId)) {
      return;
    }

    // With no answer the user may have signed out, so the badge alone tells them.
    if (await isNews(noticeId).catch(() => false)) {
      await notifications.show({
        id: noticeId,
        title,
        body,
        target: { noticeId },
      });
    }
  });

  useEffect(() => push.onMessage(message => show(message)), [push]);
};
