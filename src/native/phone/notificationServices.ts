import type { NotificationServices } from '../notificationServices';

export function createPhoneNotificationServices(): NotificationServices {
  return {};
}
