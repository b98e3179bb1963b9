import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/services';

/** Opens a link or a phone number in its own app. A tablet, for one, may have no such app. */
export const useOpenUrl = () => {
  const { device } = useServices();
  const { mutate, isError } = useMutation({
    mutationFn: (url: string) => device.openUrl(url),
  });

  return {
    openUrl: (url: string) => mutate(url),
    failure: isError ? 'No app on this device can open that.' : null,
  };
};
