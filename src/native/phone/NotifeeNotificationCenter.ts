import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import { BufferedEmitter } from '../BufferedEmitter';
import type { Unsubscribe } from '../deviceServices';
import type {
  NotificationCenter,
  NotificationPermission,
  NotificationTarget,
  SystemNotification,
} from '../notificationServices';

const CHANNEL_ID = 'chats';
/** Android 13 introduced the permission dialog. */
const ANDROID_PERMISSION_API_LEVEL = 33;

/** The only module that imports notifee. Construct it once, while `index.js` loads. */
export class NotifeeNotificationCenter implements NotificationCenter {
  private readonly presses = new BufferedEmitter<NotificationTarget>();
  private hasRequestedPermission = false;
  private hasReadInitialNotification = false;

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(event => {
      this.handleEvent(event);
      return Promise.resolve();
    });
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.convertStatus((await notifee.getNotificationSettings()).authorizationStatus);
  }

  async requestPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.requestPermission();
    this.hasRequestedPermission = true;
    return this.convertStatus(authorizationStatus);
  }

  async displayNotification({ title, body, storeName, target }: SystemNotification): Promise<void> {
    // Creating a channel that exists changes nothing, and iOS ignores the call.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('alerts.channelName'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: target.conversationId,
      title: escapeText(title),
      body: escapeText(body),
      ...(storeName !== undefined && { subtitle: escapeText(storeName) }),
      data: { target: JSON.stringify(target) },
      android: {
        channelId: CHANNEL_ID,
        pressAction: { id: 'default' },
        showTimestamp: true,
        smallIcon: 'ic_notification',
      },
      ios: { sound: 'default', threadId: target.storeId },
    });
  }

  async listDisplayedTargets(): Promise<NotificationTarget[]> {
    const displayedNotifications = await notifee.getDisplayedNotifications();
    return displayedNotifications.flatMap(({ notification }) => readTarget(notification) ?? []);
  }

  cancelNotification(conversationId: string): Promise<void> {
    return notifee.cancelDisplayedNotification(conversationId);
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe {
    // iOS reports the press that launched the app as an event. Android needs a running activity.
    if (Platform.OS === 'android' && !this.hasReadInitialNotification) {
      this.hasReadInitialNotification = true;
      void notifee.getInitialNotification().then(initial => this.emitPress(initial?.notification));
    }
    return this.presses.subscribe(listener);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.emitPress(detail.notification);
    }
  }

  private emitPress(notification: Notification | undefined): void {
    const target = readTarget(notification);
    if (target) {
      this.presses.emit(target);
    }
  }

  private convertStatus(status: AuthorizationStatus): NotificationPermission {
    if (status === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (status !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android also reports DENIED for a permission that has never been requested.
    const hasDialog = Platform.OS === 'android' && Platform.Version >= ANDROID_PERMISSION_API_LEVEL;
    return hasDialog && !this.hasRequestedPermission ? 'undetermined' : 'denied';
  }
}

function readTarget(notification: Notification | undefined): NotificationTarget | null {
  const json = notification?.data?.target;
  return typeof json === 'string' ? (JSON.parse(json) as NotificationTarget) : null;
}

/** On Android, notifee parses a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
    : text;
}
