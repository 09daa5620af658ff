import { LAUNCH_PARAMETER } from '../dev/preview/services/notificationKeys';
import {
  buildAccount,
  expect,
  getBubble,
  getButton,
  getInboxRow,
  getTab,
  openChat,
  test,
  TestStore,
} from './support';
import {
  getNotifications,
  pressNotification,
  showNotificationBanners,
} from './support/notifications';
import { waitForSubscription } from './support/settings';

/** Opens Fern & Field for its admin, who is also a member of the returned Copper Kettle. */
async function signInWithSecondStore(settings, store, device) {
  const otherStore = await TestStore.create(settings, 'Copper Kettle', buildAccount('Lee Tanaka'));
  await otherStore.admin.addMember(store.admin.account, 'agent');
  await device.signIn(store.admin.account);
  await showNotificationBanners(device.page);
  await waitForSubscription(device.page, () => device.page.getByText('Fern & Field').click());
  return otherStore;
}

test('a notification pressed after the background shows its message once', async ({
  store,
  device,
}) => {
  const { page } = device;
  const { customer } = await store.startChat('Hello', 'Maya Okafor');
  await waitForSubscription(page, () => device.signIn(store.admin.account));
  await showNotificationBanners(page);
  await openChat(page, 'Maya Okafor');
  await getButton(page, 'Back').click();
  await device.setForeground(false);
  await customer.sendMessage('Is it in stock?');

  await pressNotification(page, 'Is it in stock?');
  await waitForSubscription(page, () => device.setForeground(true));

  await expect(getBubble(page, 'Is it in stock?')).toHaveCount(1);
});

test("another store's notification switches store, and Back shows that inbox", async ({
  settings,
  store,
  device,
}) => {
  const { page } = device;
  await store.startChat('Where is my fern?', 'Maya Okafor');
  const otherStore = await signInWithSecondStore(settings, store, device);
  await openChat(page, 'Maya Okafor');
  await otherStore.startChat('Is the kettle copper?', 'Luca Bianchi');

  await pressNotification(page, 'Copper Kettle');

  await expect(getBubble(page, 'Is the kettle copper?')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getInboxRow(page, 'Luca Bianchi')).toBeVisible();
  await expect(getInboxRow(page, 'Maya Okafor')).toBeHidden();
  otherStore.disconnectCustomers();
});

test('a notification that launches the app opens its chat in its store', async ({
  settings,
  store,
  device,
}) => {
  const { page } = device;
  const otherStore = await signInWithSecondStore(settings, store, device);
  const { conversationId } = await otherStore.startChat('Is the kettle copper?', 'Luca Bianchi');
  await expect(getNotifications(page)).toHaveCount(1);

  await page.goto(`${settings.previewUrl}?${LAUNCH_PARAMETER}=${conversationId}`);

  await expect(getBubble(page, 'Is the kettle copper?')).toBeVisible();
  otherStore.disconnectCustomers();
});

test("reading a chat clears the other device's badge and notification", async ({
  store,
  device,
  openDevice,
}) => {
  const { page } = device;
  await store.admin.http.patch(`/stores/${store.id}/settings`, { keywords: ['refund'] });
  await waitForSubscription(page, () => device.signIn(store.admin.account));
  await showNotificationBanners(page);
  await store.startChat('I want a refund', 'Maya Okafor');
  await expect(getNotifications(page)).toHaveCount(1);
  await expect(getTab(page, 'Notifications')).toHaveAccessibleName('Notifications, 1 unread');

  await openChat((await openDevice(store.admin.account)).page, 'Maya Okafor');

  await expect(getNotifications(page)).toHaveCount(0);
  await expect(getTab(page, 'Notifications')).toHaveAccessibleName('Notifications');
});
