export interface CallsService {}

export const createPhoneCalls = (): CallsService => ({});
