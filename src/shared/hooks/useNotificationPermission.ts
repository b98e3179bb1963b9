import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/services';

const QUERY_KEY = ['notification-permission'];
// Android reports "not asked yet" and "refused" alike, so the app remembers having asked.
const ASKED = 'asked-about-notifications';

/** Whether the phone lets Andante notify, read again each time the app comes back from Settings. */
export const useNotificationPermission = () => {
  const { notifications, keychain } = useServices();
  const queryClient = useQueryClient();

  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => {
      if (await notifications.isAllowed()) {
        return 'allowed';
      }
      return (await keychain.get(ASKED)) ? 'refused' : 'unasked';
    },
    networkMode: 'always',
    staleTime: 0,
  });

  const { mutate: ask } = useMutation({
    mutationFn: async () => {
      await notifications.ask();
      await keychain.set(ASKED, 'yes');
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });

  return { permission, ask };
};
