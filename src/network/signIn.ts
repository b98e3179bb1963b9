import type { OnboardingInput, User } from '@andante/contract/account';
import type { LoginInput, SignIn, VerifyInput } from '@andante/contract/auth';
import { useMutation } from '@tanstack/react-query';
import { userChanged } from '../shared/redux/reducers/sessionReducer';
import { useServices } from '../shared/services/services';
import { useClient, useHttp } from './client';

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
