import type { Push } from '../api/alertApi';
import type { Unsubscribe } from '../native/deviceServices';
import type {
  NotificationCenter,
  NotificationTarget,
  PushGateway,
} from '../native/notificationServices';
import type { AppStore } from '../state/store';
import { buildNotification, isFeedBadgeVisible, isNotificationObsolete } from './notificationRules';
import { acknowledgePush } from './pushThunks';

/** Displays pushes as system notifications, and cancels each one that becomes obsolete. */
export class NotificationPresenter {
  private readonly targetsByConversationId = new Map<string, NotificationTarget>();
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private readonly store: AppStore,
    private readonly gateway: PushGateway,
    private readonly center: NotificationCenter
  ) {}

  start(): Unsubscribe {
    this.enqueue(async () => this.trackTargets(await this.center.listDisplayedTargets()));
    const subscriptions = [
      this.gateway.onMessage(push => this.enqueue(() => this.presentPush(push))),
      this.store.subscribe(() => this.cancelObsoleteNotifications()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  private async presentPush(push: Push): Promise<void> {
    const isAllowed = (await this.gateway.permissionStatus()) === 'granted';
    const state = this.store.getState();
    const notification = buildNotification(state, push);
    const isObsolete = isNotificationObsolete(state, notification.target);
    if (isAllowed && !isObsolete) {
      await this.center.displayNotification(notification);
      this.trackTargets([notification.target]);
    }
    if (isAllowed || isObsolete || isFeedBadgeVisible(state, push.store_id)) {
      this.store.dispatch(acknowledgePush(push.id));
    }
  }

  private trackTargets(targets: NotificationTarget[]): void {
    targets.forEach(target => this.targetsByConversationId.set(target.conversationId, target));
    // The state may have changed during the system call that preceded this one.
    this.cancelObsoleteNotifications();
  }

  private cancelObsoleteNotifications(): void {
    const state = this.store.getState();
    for (const [conversationId, target] of this.targetsByConversationId) {
      if (isNotificationObsolete(state, target)) {
        this.targetsByConversationId.delete(conversationId);
        this.enqueue(async () => {
          // A push that was queued earlier may have replaced the obsolete notification.
          if (!this.targetsByConversationId.has(conversationId)) {
            await this.center.cancelNotification(conversationId);
          }
        });
      }
    }
  }

  /**
   * Runs system calls in order, so that a conversation's latest push is the one displayed.
   * A failed display leaves its push unacknowledged, and the server emails the alert instead.
   */
  private enqueue(task: () => Promise<void>): void {
    this.queue = this.queue.then(task).catch(() => undefined);
  }
}
