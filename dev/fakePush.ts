import type { PushService } from '../src/shared/services/push.service';

export const createFakePush = (): PushService => ({});
