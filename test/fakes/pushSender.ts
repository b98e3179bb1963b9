import type { PushMessage } from '@andante/contract/notices';
import type { PushDevice } from '../../server/src/notices/pushSender';

export const createFakePushSender = () => {
  const sent: (PushMessage & { token: string })[] = [];

  return {
    sent,
    send: async ({ token }: PushDevice, message: PushMessage) => {
      sent.push({ ...message, token });
    },
  };
};
