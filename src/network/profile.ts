import type { ProfileInput, User } from '@andante/contract/account';
import type {
  BioInput,
  PasswordInput,
  PasswordRequiredInput,
  SavedProfile,
} from '@andante/contract/profile';
import { useMutation } from '@tanstack/react-query';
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

export const useSaveZone = () => {
  const http = useHttp();

  return useMutation({
    mutationFn: (zone: string) => http.put<User>('/me/zone', { zone }),
    onSuccess: useShowUser(),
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
