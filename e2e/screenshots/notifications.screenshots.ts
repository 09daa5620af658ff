import {
  captureScreen,
  captureScreenVariants,
  expect,
  getButton,
  getTab,
  holdRequests,
  test,
} from '../support';
import {
  getNotifications,
  setNotificationPermission,
  showNotificationBanners,
} from '../support/notifications';
import { getRow, waitForSubscription } from '../support/settings';
import { LONG_NAME } from './scenes';

const ALERTS_URL = /\/alerts(\?|$)/;

/** Answers with these alerts: the timers of real ones would run for minutes and days. */
async function serveAlerts(page, alerts) {
  const items = alerts.map(({ ageMinutes, ...alert }, index) => ({
    id: `alert-${index}`,
    keywords: [],
    preview: null,
    read: false,
    created_at: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
    ...alert,
  }));
  const unreadCount = items.filter(({ read }) => !read).length;
  await page.route(ALERTS_URL, route =>
    route.fulfill({ json: { items, next_cursor: null, unread_count: unreadCount } })
  );
}

const CRITICAL = {
  kind: 'critical',
  customer_name: 'Maya Okafor',
  keywords: ['refund'],
  preview: 'It arrived cracked. I want a refund please',
};
const DELAY = { kind: 'agent_delay', customer_name: 'Luca Bianchi', minutes: 10 };
const IDLE = { kind: 'customer_idle', customer_name: 'Tom Novak', minutes: 60 };

test('feed without rows', async ({ store, device }) => {
  const { page } = device;
  await page.route(ALERTS_URL, route => route.fulfill({ status: 500 }));
  const releaseAlerts = await holdRequests(page, ALERTS_URL);
  await device.signIn(store.admin.account);
  await getTab(page, 'Notifications').click();
  await captureScreen(page, 'notifications-skeleton');

  releaseAlerts();
  await expect(page.getByText("Couldn't load notifications")).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await device.goOffline();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'notifications-offline');

  await page.unroute(ALERTS_URL);
  await device.goOnline();
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('feed with rows', async ({ store, device }) => {
  const { page } = device;
  await serveAlerts(page, [
    { ...CRITICAL, ageMinutes: 2 },
    { ...DELAY, ageMinutes: 3, is_unassigned: true },
    { ...IDLE, ageMinutes: 12, customer_name: 'Hana Sato' },
    { ...IDLE, ageMinutes: 1440, read: true },
    { ...DELAY, ageMinutes: 1450, customer_name: 'Daniel Weiss', read: true },
    { ...CRITICAL, ageMinutes: 4400, customer_name: 'Amira Haddad', read: true },
  ]);
  await device.signIn(store.admin.account);
  await getTab(page, 'Notifications').click();
  await expect(getRow(page, 'Unread')).toHaveCount(3);
  await captureScreenVariants(page, 'notifications');

  await setNotificationPermission(page, 'denied');
  await device.restart();
  await getTab(page, 'Notifications').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'notifications-permission-off');
});

test('feed with unusual content', async ({ store, device }) => {
  const { page } = device;
  await serveAlerts(page, [
    { ...CRITICAL, ageMinutes: 1, customer_name: LONG_NAME, preview: 'refund '.repeat(40) },
    { ...CRITICAL, ageMinutes: 2, customer_name: 'ليلى حداد', preview: 'أريد refund من فضلك' },
    { ...DELAY, ageMinutes: 3, customer_name: '🌿🌿🌿', minutes: 1500 },
    { ...IDLE, ageMinutes: 4, customer_name: '' },
  ]);
  await device.signIn(store.admin.account);
  await getTab(page, 'Notifications').click();
  await captureScreenVariants(page, 'notifications-unusual');
});

test('permission prompt and system banner', async ({ store, device }) => {
  const { page } = device;
  await setNotificationPermission(page, 'undetermined');
  await waitForSubscription(page, () => device.signIn(store.admin.account));
  await expect(getButton(page, 'Turn on notifications')).toBeVisible();
  await captureScreen(page, 'notifications-prompt');

  await Promise.all([
    page.waitForEvent('dialog').then(dialog => dialog.accept()),
    getButton(page, 'Turn on notifications').click(),
  ]);
  await showNotificationBanners(page);
  await store.startChat('Do you ship the oak stand to Italy?', 'Luca Bianchi');
  await expect(getNotifications(page)).toBeVisible();
  await captureScreen(page, 'notifications-preview-banner');
});
