import { BufferedEmitter } from '../../../src/native/BufferedEmitter';
import type {
  NotificationPermission,
  NotificationServices,
  NotificationTarget,
  SystemNotification,
} from '../../../src/native/notificationServices';
import { createSocketPushGateway } from '../../../src/native/socketPushGateway';
import { LAUNCH_PARAMETER, PERMISSION_KEY, SHOW_BANNERS_KEY } from './notificationKeys';
import { NotificationTray } from './NotificationTray';

/** Session storage keeps the notifications across a reload, as a phone does across a restart. */
const NOTIFICATIONS_KEY = 'displayedNotifications';

export function createBrowserNotificationServices(): NotificationServices {
  const presses = new BufferedEmitter<NotificationTarget>();
  const tray = new NotificationTray(pressNotification);

  function saveNotifications(notifications: SystemNotification[]): void {
    sessionStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications));
    const areBannersShown = !navigator.webdriver || SHOW_BANNERS_KEY in sessionStorage;
    tray.renderNotifications(areBannersShown ? notifications : []);
  }

  function pressNotification({ target }: SystemNotification): void {
    saveNotifications(loadNotificationsExcept(target.conversationId));
    presses.emit(target);
  }

  saveNotifications(loadNotifications());
  const launchId = new URLSearchParams(location.search).get(LAUNCH_PARAMETER);
  const launchNotification = loadNotifications().find(
    ({ target }) => target.conversationId === launchId
  );
  if (launchNotification) {
    pressNotification(launchNotification);
  }

  return {
    createPushGateway: connection => createSocketPushGateway(connection, 'web', getPermission),
    notificationCenter: {
      requestPermission() {
        const isAllowed = window.confirm('Allow Shopbell to send you notifications?');
        sessionStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
        return getPermission();
      },
      displayNotification(notification) {
        const { conversationId } = notification.target;
        saveNotifications([notification, ...loadNotificationsExcept(conversationId)]);
        tray.expandBriefly();
        return Promise.resolve();
      },
      listDisplayedTargets: () => Promise.resolve(loadNotifications().map(({ target }) => target)),
      cancelNotification(conversationId) {
        saveNotifications(loadNotificationsExcept(conversationId));
        return Promise.resolve();
      },
      subscribeToPresses: listener => presses.subscribe(listener),
    },
  };
}

function getPermission(): Promise<NotificationPermission> {
  const permission = sessionStorage.getItem(PERMISSION_KEY) as NotificationPermission | null;
  return Promise.resolve(permission ?? 'granted');
}

function loadNotifications(): SystemNotification[] {
  return JSON.parse(sessionStorage.getItem(NOTIFICATIONS_KEY) ?? '[]') as SystemNotification[];
}

function loadNotificationsExcept(conversationId: string): SystemNotification[] {
  return loadNotifications().filter(({ target }) => target.conversationId !== conversationId);
}
