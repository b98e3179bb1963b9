import type { DeletionInput, DeletionPlan } from '@andante/contract/deletion';
import type { Page } from '@andante/contract/paging';
import {
  DATA_COPY_FILE,
  type SignedInDevice,
  type StaffAccess,
} from '@andante/contract/privacy';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useUser } from '../shared/hooks/useUser';
import { usePinLock } from '../shared/pin/usePinLock';
import { accountDeleted } from '../shared/redux/reducers/sessionReducer';
import { useServices } from '../shared/services/services';
import { useClient, useHttp } from './client';
import { paging } from './queryClient';

export const useSignedInDevices = () => {
  const http = useHttp();

  return useQuery({
    queryKey: ['sessions'],
    queryFn: () => http.get<SignedInDevice[]>('/me/sessions'),
    staleTime: 0,
  });
};

export type DevicesToSignOut = SignedInDevice | 'others';

export const useSignOutDevices = () => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (which: DevicesToSignOut) =>
      http.delete(
        which === 'others' ? '/me/sessions' : `/me/sessions/${which.id}`,
      ),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['sessions'] }),
  });
};

export const useAccessLog = () => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['accessLog'],
    queryFn: ({ pageParam }) =>
      http.get<Page<StaffAccess>>('/me/access-log', { before: pageParam }),
    ...paging,
  });
};

export const useShareDataCopy = () => {
  const http = useHttp();
  const { sharing } = useServices();

  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        ...DATA_COPY_FILE,
        text: await http.get<string>('/me/data'),
      }),
  });
};

const DELETION_PLAN = ['visits', 'deletion'];

export const useDeletionPlan = () => {
  const http = useHttp();

  return useQuery({
    queryKey: DELETION_PLAN,
    queryFn: () => http.get<DeletionPlan>('/me/deletion'),
    gcTime: 0,
  });
};

export const useDeleteAccount = () => {
  const { http, queryClient, store, signOut } = useClient();
  const { id } = useUser();
  const pinLock = usePinLock();

  const deleteAccount = async (input: DeletionInput) => {
    // Deleting ends this sign-in, which the socket can learn before the answer arrives.
    await http.request({
      method: 'DELETE',
      url: '/me',
      params: input,
      outlivesSignIn: true,
    });
    const hasNewOwner = store.getState().session.ownerId !== id;
    if (hasNewOwner) {
      return;
    }

    await signOut();
    store.dispatch(accountDeleted());
    // If the sign-in ended first, the PIN's gate is no longer there to do this.
    await pinLock.erase();
  };

  return useMutation({
    mutationFn: deleteAccount,
    onError: () => queryClient.invalidateQueries({ queryKey: DELETION_PLAN }),
  });
};
