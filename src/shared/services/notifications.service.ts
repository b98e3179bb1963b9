export interface NotificationsService {}

export const createPhoneNotifications = (): NotificationsService => ({});
