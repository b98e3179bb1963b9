import type { PushMessage } from '@andante/contract/notices';
import type {
  PushListener,
  PushService,
} from '../src/shared/services/push.service';

/** Passes on what the dev server pushes, keeps a list of it, and can be handed a message directly. */
export const createFakePush = () => {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const received: PushMessage[] = [];
  let app: PushListener | null = null;
  let hangUp = () => {};

  const deliver = (message: PushMessage) => {
    received.push(message);
    return app?.(message);
  };

  const push: PushService = {
    register: async socket => {
      hangUp();
      hangUp = socket.on('push', deliver);
      return token;
    },
    onMessage: listener => {
      app = listener;
      return () => {
        app = null;
      };
    },
    unregister: async () => hangUp(),
  };
  return { ...push, received, deliver };
};
