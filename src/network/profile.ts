import type { ProfileInput, User } from '@andante/contract/account';
import type {
  BioInput,
  PasswordInput,
  PasswordRequiredInput,
  SavedProfile,
} from '@andante/contract/profile';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceZone, useIsOnline } from '../shared/hooks/useDevice';
import { userChanged } from '../shared/redux/reducers/sessionReducer';
import { useClient, useHttp } from './client';
import { useChange } from './useChange';

/** Shows a saved user at once. An older answer that is still on its way is dropped. */
const useShowUser = () => {
  const { queryClient } = useClient();

  return async (user: User) => {
    await queryClient.cancelQueries({ queryKey: ['me'] });
    queryClient.setQueryData(['me'], user);
  };
};

const useCurrentZone = (user: User | undefined) => {
  const http = useHttp();
  const { mutate: saveZone } = useMutation({
    mutationFn: (zone: string) => http.put<User>('/me/zone', { zone }),
    onSuccess: useShowUser(),
  });
  const deviceZone = useDeviceZone();
  const isOnline = useIsOnline();
  const hasTraveled = user?.role === 'member' && user.timezone !== deviceZone;

  useEffect(() => {
    if (hasTraveled && isOnline) {
      saveZone(deviceZone);
    }
  }, [hasTraveled, isOnline, saveZone, deviceZone]);
};

/** Keeps `useUser` in step with the ['me'] query, and a member's zone in step with their phone. */
export const useFreshUser = () => {
  const { http, store } = useClient();
  const { data: user } = useQuery({
    queryKey: ['me'],
    queryFn: () => http.get<User>('/me'),
  });
  useCurrentZone(user);

  useEffect(() => {
    if (user) {
      store.dispatch(userChanged(user));
    }
  }, [store, user]);
};

export const useSaveProfile = () => {
  const { http, queryClient } = useClient();
  const showUser = useShowUser();

  return useMutation({
    mutationFn: (input: ProfileInput) =>
      http.put<SavedProfile>('/me/profile', input),
    onSuccess: ({ user }) => {
      queryClient.invalidateQueries({ queryKey: ['visits'] });
      return showUser(user);
    },
  });
};

export const useSaveBio = () =>
  useChange(['catalog'], (http, input: BioInput) => http.put('/me/bio', input));

export const useChangePassword = () => {
  const { http, queryClient } = useClient();
  const showUser = useShowUser();

  return useMutation({
    mutationFn: (input: PasswordInput) => http.put<User>('/me/password', input),
    onSuccess: user => {
      queryClient.invalidateQueries({ queryKey: ['sessions'] });
      return showUser(user);
    },
  });
};

export const useSetPasswordRequired = () => {
  const http = useHttp();

  return useMutation({
    mutationFn: (input: PasswordRequiredInput) =>
      http.put<User>('/me/password-required', input),
    onSuccess: useShowUser(),
  });
};
