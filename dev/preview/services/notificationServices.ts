import type { NotificationServices } from '../../../src/native/notificationServices';

export function createBrowserNotificationServices(): NotificationServices {
  return {};
}
