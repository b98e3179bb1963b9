export interface PushService {}

export const createPhonePush = (): PushService => ({});
