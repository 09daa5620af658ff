import type { NotificationServices } from '../../src/native/notificationServices';

export function createFakeNotificationServices(): NotificationServices {
  return {};
}
