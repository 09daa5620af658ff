import { BufferedEmitter } from '../../src/native/BufferedEmitter';
import type { Unsubscribe } from '../../src/native/deviceServices';
import type {
  NotificationCenter,
  NotificationPermission,
  NotificationServices,
  NotificationTarget,
  SystemNotification,
} from '../../src/native/notificationServices';
import { FakePushGateway } from './FakePushGateway';

export class FakeNotificationCenter implements NotificationCenter {
  /** By conversation id. */
  readonly notifications = new Map<string, SystemNotification>();
  /** `presses.emit(target)` presses a notification. */
  readonly presses = new BufferedEmitter<NotificationTarget>();
  /** The agent's answer in the system's permission dialog. */
  dialogResult: NotificationPermission = 'granted';

  constructor(private readonly pushGateway: FakePushGateway) {}

  requestPermission(): Promise<NotificationPermission> {
    this.pushGateway.permission = this.dialogResult;
    return Promise.resolve(this.dialogResult);
  }

  displayNotification(notification: SystemNotification): Promise<void> {
    this.notifications.set(notification.target.conversationId, notification);
    return Promise.resolve();
  }

  listDisplayedTargets(): Promise<NotificationTarget[]> {
    return Promise.resolve([...this.notifications.values()].map(({ target }) => target));
  }

  cancelNotification(conversationId: string): Promise<void> {
    this.notifications.delete(conversationId);
    return Promise.resolve();
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe {
    return this.presses.subscribe(listener);
  }
}

export interface FakeNotificationServices extends NotificationServices {
  notificationCenter: FakeNotificationCenter;
  pushGateway: FakePushGateway;
}

export function createFakeNotificationServices(): FakeNotificationServices {
  const pushGateway = new FakePushGateway();
  return {
    createPushGateway: () => pushGateway,
    notificationCenter: new FakeNotificationCenter(pushGateway),
    pushGateway,
  };
}
