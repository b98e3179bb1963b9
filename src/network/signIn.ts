import type { OnboardingInput, User } from '@andante/contract/account';
import type { LoginInput, SignIn, VerifyInput } from '@andante/contract/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceZone, useIsOnline } from '../shared/hooks/useDevice';
import { userChanged } from '../shared/redux/reducers/sessionReducer';
import { useServices } from '../shared/services/services';
import { useClient, useHttp } from './client';
import { useSaveZone } from './profile';

const useThisDevice = () => {
  const { device } = useServices();
  return { name: device.model, platform: device.platform };
};

export const useRequestCode = () => {
  const http = useHttp();
  return useMutation({
    mutationFn: (email: string) => http.post('/auth/code', { email }),
  });
};

export const useVerifyCode = () => {
  const { http, startSignIn } = useClient();
  const device = useThisDevice();

  return useMutation({
    mutationFn: (input: Omit<VerifyInput, 'device'>) =>
      http.post<SignIn>('/auth/verify', { ...input, device }),
    onSuccess: startSignIn,
  });
};

export const useLogIn = () => {
  const { http, startSignIn } = useClient();
  const device = useThisDevice();

  return useMutation({
    mutationFn: (input: Omit<LoginInput, 'device'>) =>
      http.post<SignIn>('/auth/login', { ...input, device }),
    onSuccess: startSignIn,
  });
};

export const useFinishOnboarding = () => {
  const { http, store } = useClient();

  return useMutation({
    mutationFn: (input: OnboardingInput) =>
      http.post<User>('/me/onboarding', input),
    onSuccess: user => store.dispatch(userChanged(user)),
  });
};

export const useSignOut = () =>
  useMutation({ mutationFn: useClient().signOut });

const useCurrentZone = (user: User | undefined) => {
  const { mutate: saveZone } = useSaveZone();
  const zone = useDeviceZone();
  const isOnline = useIsOnline();
  const hasTraveled = user?.role === 'member' && user.timezone !== zone;

  useEffect(() => {
    if (hasTraveled && isOnline) {
      saveZone(zone);
    }
  }, [hasTraveled, isOnline, saveZone, zone]);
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
