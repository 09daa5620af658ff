import { Platform } from 'react-native';

import type { NotificationServices } from '../notificationServices';
import { createSocketPushGateway } from '../socketPushGateway';
import { NotifeeNotificationCenter } from './NotifeeNotificationCenter';

/** Call at the top level of `index.js`: a background event needs its handler before any render. */
export function createPhoneNotificationServices(): NotificationServices {
  const notificationCenter = new NotifeeNotificationCenter();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    createPushGateway: connection =>
      createSocketPushGateway(connection, platform, () => notificationCenter.getPermission()),
    notificationCenter,
  };
}
