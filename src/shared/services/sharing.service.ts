export interface SharingService {}

export const createPhoneSharing = (): SharingService => ({});
