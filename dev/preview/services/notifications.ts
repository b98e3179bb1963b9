import type { NotificationsService } from '../../../src/shared/services/notifications.service';

export const createBrowserNotifications = (): NotificationsService => ({});
