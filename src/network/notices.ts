import type {
  Notice,
  NoticeKind,
  NoticeSubject,
  SwitchChange,
  Switches,
} from '@andante/contract/notices';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../shared/hooks/useDevice';
import { useIsInView } from '../shared/hooks/useIsInView';
import { useServices } from '../shared/services/services';
import { useClient, useHttp } from './client';
import type { Http } from './http';
import { savedOnPhone } from './savedCopies';
import { useSocket } from './SocketProvider';

const UNREAD_KEY = ['notices', 'unread'];
const SWITCHES_KEY = ['notices', 'switches'];

export const fetchUnreadNotices = (http: Http) =>
  http.get<Notice[]>('/notices');

export const useUnreadNotices = () => {
  const http = useHttp();

  return useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => fetchUnreadNotices(http),
    ...savedOnPhone,
  });
};

export const useNoticeBadges = () => {
  const { data: notices = [] } = useUnreadNotices();

  return {
    visits: notices.filter(({ subject }) => 'visitId' in subject).length,
    myHealth: notices.filter(({ subject }) => subject.kind === 'action_item')
      .length,
  };
};

/** Marks a notice read, and gives it. */
export const useReadNotice = () => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (noticeId: string) =>
      http.post<Notice>(`/notices/${noticeId}/read`),
    onSuccess: read =>
      queryClient.setQueryData<Notice[]>(UNREAD_KEY, notices =>
        notices?.filter(notice => notice.id !== read.id),
      ),
  });
};

/** Marks these kinds read, for one visit if it is named, for as long as the screen is in front. */
export const useReadNotices = (kinds: NoticeKind[], visitId?: string): void => {
  const { data: notices } = useUnreadNotices();
  const { mutate: read } = useReadNotice();
  const isInView = useIsInView();
  const isOnline = useIsOnline();

  const isShownHere = (subject: NoticeSubject) =>
    kinds.includes(subject.kind) &&
    (!visitId || ('visitId' in subject && subject.visitId === visitId));
  const nextId = notices?.find(notice => isShownHere(notice.subject))?.id;
  const canRead = isInView && isOnline;

  useEffect(() => {
    if (canRead && nextId) {
      read(nextId);
    }
  }, [canRead, nextId, read]);
};

export const useNoticeSwitches = () => {
  const http = useHttp();

  return useQuery({
    queryKey: SWITCHES_KEY,
    queryFn: () => http.get<Switches>('/notice-switches'),
    ...savedOnPhone,
  });
};

export const useSetNoticeSwitch = () => {
  const { http, queryClient } = useClient();

  return useMutation({
    // One at a time, so that quick taps reach the server in order.
    scope: { id: 'notice-switches' },
    mutationFn: (change: SwitchChange) =>
      http.patch<Switches>('/notice-switches', change),
    onSuccess: switches => queryClient.setQueryData(SWITCHES_KEY, switches),
  });
};

export const useRegisterDevice = () => {
  const http = useHttp();
  const socket = useSocket();
  const { push, device } = useServices();

  return useMutation({
    retry: 2,
    mutationFn: async () =>
      http.put('/device-token', {
        token: await push.register(socket),
        platform: device.platform,
      }),
  });
};
