import type { Push, PushDevice } from '../api/alertApi';
import type { Unsubscribe } from './deviceServices';

/** `undetermined` means that the system may still show its permission dialog. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Delivers pushes to this device. A push vendor would be another implementation. */
export interface PushGateway {
  /** Associates `token`, which identifies this device, with the agent's session. */
  register(token: string): Promise<void>;
  onMessage(listener: (push: Push) => void): Unsubscribe;
  permissionStatus(): Promise<NotificationPermission>;
}

/** The app's authenticated connection to its server. */
export interface PushConnection {
  registerDevice(device: PushDevice): Promise<void>;
  subscribeToPushes(listener: (push: Push) => void): Unsubscribe;
}

/** What a notification refers to. The system stores it, so it outlives the app's process. */
export interface NotificationTarget {
  pushId: string;
  storeId: string;
  conversationId: string;
  /** The agent's `read_message_count` that clears the notification, or null if none does. */
  clearingReadCount: number | null;
}

export interface SystemNotification {
  /** Plain text, as are `body` and `storeName`. */
  title: string;
  body: string;
  /** Set for an agent who belongs to several stores. */
  storeName?: string;
  target: NotificationTarget;
}

export interface NotificationCenter {
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the notification of the same conversation. */
  displayNotification(notification: SystemNotification): Promise<void>;
  listDisplayedTargets(): Promise<NotificationTarget[]>;
  cancelNotification(conversationId: string): Promise<void>;
  /** Also reports a press from before the call, such as the one that launched the app. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface NotificationServices {
  createPushGateway: (connection: PushConnection) => PushGateway;
  notificationCenter: NotificationCenter;
}
