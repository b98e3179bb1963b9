import { useEffect } from 'react';
import { useClient } from '../network/client';
import { useRegisterDevice } from '../network/notices';
import { useIsSocketConnected } from '../network/SocketProvider';
import { useUser } from '../shared/hooks/useUser';
import { useServices } from '../shared/services/services';
import { useBanners } from './notices/useBanners';
import { useNoticeTaps } from './notices/useNoticeTaps';
import { usePhoneReminders } from './notices/usePhoneReminders';

const usePushRegistration = () => {
  const { mutate: register } = useRegisterDevice();
  const isConnected = useIsSocketConnected();

  useEffect(() => {
    if (isConnected) {
      register();
    }
  }, [isConnected, register]);
};

/** Watches the store, since closing the app unmounts this too, and reminders must outlive that. */
const useEraseAtSignOut = () => {
  const { notifications, push } = useServices();
  const { store } = useClient();

  useEffect(
    () =>
      store.subscribe(() => {
        if (store.getState().session.user === null) {
          push.unregister();
          notifications.erase();
        }
      }),
    [store, notifications, push],
  );
};

const MemberBanners = () => {
  useBanners(usePhoneReminders());
  return null;
};

const StaffBanners = () => {
  useBanners([]);
  return null;
};

export const NoticeListener = () => {
  const { role } = useUser();
  usePushRegistration();
  useEraseAtSignOut();
  useNoticeTaps();

  return role === 'member' ? <MemberBanners /> : <StaffBanners />;
};
