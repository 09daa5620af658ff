import {
  buildAccount,
  captureScreen,
  captureScreenVariants,
  dismissSheet,
  expect,
  getButton,
  getField,
  getTab,
  holdRequests,
  test,
  waitForSheetToClose,
} from '../support';
import { setNotificationPermission } from '../support/notifications';
import { getRow, openSetting } from '../support/settings';
import { LONG_NAME } from './scenes';

const SETTINGS_URL = /\/settings$/;

async function createRules({ admin, id }) {
  await admin.http.patch(`/stores/${id}/settings`, {
    keywords: ['refund', 'chargeback', 'broken', 'money back', 'lawyer', 'cancel my order'],
  });
  const autoReplies = [
    {
      trigger: 'first_message',
      body: "Thanks for writing to Fern & Field! We'll be right with you.",
    },
    {
      trigger: 'outside_hours',
      hours: { tz: 'Europe/Berlin', days: [1, 2, 3, 4, 5], from: '09:00', to: '18:00' },
      body: "We're closed right now and will answer from 9:00.",
    },
    {
      trigger: 'keyword',
      keyword: 'shipping, delivery',
      body: 'Orders ship within two working days.',
      active: false,
    },
  ];
  for (const autoReply of autoReplies) {
    await admin.http.post(`/stores/${id}/auto-replies`, autoReply);
  }
}

test('settings of an admin', async ({ store, adminDevice: { page } }) => {
  await createRules(store);
  await getTab(page, 'Settings').click();
  await expect(getButton(page, 'Auto-replies, 2 active')).toBeVisible();
  await captureScreenVariants(page, 'settings-admin');

  await getRow(page, 'Appearance').click();
  await captureScreen(page, 'settings-appearance');
  await dismissSheet(page);
  await getButton(page, 'Request data deletion').click();
  await captureScreenVariants(page, 'settings-deletion');
  await getButton(page, 'Delete my data').click();
  await expect(page.getByText('Deletion requested')).toBeVisible();
  await captureScreen(page, 'settings-deletion-requested');
});

test('settings of an agent', async ({ store, device }) => {
  const { page } = device;
  await createRules(store);
  await device.signIn((await store.addAgent('Jo Park')).account);
  await getTab(page, 'Settings').click();
  await captureScreen(page, 'settings-agent');

  for (const [title, name] of [
    ['Alert when customer is idle', 'timer'],
    ['Critical keywords', 'keywords'],
    ['Auto-replies', 'auto-replies'],
  ]) {
    await getRow(page, title).click();
    await captureScreen(page, `settings-agent-${name}`);
    await getButton(page, 'Back').click();
  }
});

test('notification permission', async ({ adminDevice }) => {
  const { page } = adminDevice;
  await openSetting(page, 'Notifications');
  await captureScreenVariants(page, 'settings-permission-granted');

  await page.getByRole('switch').click();
  await setNotificationPermission(page, 'denied');
  await adminDevice.setForeground(false);
  await adminDevice.setForeground(true);
  await expect(page.getByText('Notifications are blocked')).toBeVisible();
  await captureScreen(page, 'settings-permission-denied');

  await setNotificationPermission(page, 'undetermined');
  await adminDevice.setForeground(false);
  await adminDevice.setForeground(true);
  await getButton(page, 'Not now').click();
  await waitForSheetToClose(page);
  await captureScreen(page, 'settings-permission-undetermined');
});

test('timer editor', async ({ adminDevice: { page } }) => {
  await openSetting(page, 'Alert when unanswered');
  await captureScreenVariants(page, 'settings-timer');

  await getField(page, 'Minutes').fill('2000');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-timer-invalid');

  await page.route(SETTINGS_URL, route => route.fulfill({ status: 500 }));
  const releaseRequests = await holdRequests(page, SETTINGS_URL);
  await getField(page, 'Minutes').fill('90');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-saving');
  releaseRequests();
  await expect(page.getByText("Couldn't save")).toBeVisible();
  await captureScreen(page, 'settings-save-failed');
});

test('keywords', async ({ store, adminDevice: { page } }) => {
  await openSetting(page, 'Critical keywords');
  await captureScreen(page, 'settings-keywords-empty');

  await createRules(store);
  await expect(getButton(page, 'Remove refund')).toBeVisible();
  await captureScreenVariants(page, 'settings-keywords');

  await getField(page, 'Add keywords').fill(`scam, ${LONG_NAME}`);
  await getButton(page, 'Add').click();
  await captureScreen(page, 'settings-keywords-invalid');
});

test('auto-replies', async ({ store, adminDevice: { page } }) => {
  await openSetting(page, 'Auto-replies');
  await captureScreen(page, 'settings-auto-replies-empty');

  await createRules(store);
  await expect(getRow(page, 'Keyword, Off')).toBeVisible();
  await captureScreenVariants(page, 'settings-auto-replies');

  await getRow(page, 'Outside opening hours').click();
  await captureScreenVariants(page, 'settings-auto-reply-editor');
  await getRow(page, 'Time zone').click();
  await captureScreen(page, 'settings-time-zones');
  await getField(page, 'Search by city or UTC offset').fill('new y');
  await captureScreen(page, 'settings-time-zones-search');
  await page.getByRole('radio', { name: /^New York/ }).click();
  await waitForSheetToClose(page);
  await getField(page, 'Closes').fill('25');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-auto-reply-invalid');

  await getButton(page, 'Delete auto-reply').click();
  await captureScreen(page, 'settings-auto-reply-delete');
  await dismissSheet(page);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'settings-auto-reply-discard');
  await getButton(page, 'Discard changes').click();
  await getRow(page, 'Keyword, Off').click();
  await captureScreen(page, 'settings-auto-reply-keyword');
});

test('team', async ({ store, adminDevice: { page } }) => {
  for (const name of ['Jo Park', 'Noor Aziz', LONG_NAME]) {
    await store.addAgent(name);
  }
  await openSetting(page, 'Team');
  await getButton(page, 'Invite a colleague').click();
  await getField(page, 'Work email').fill(buildAccount('Lee Tanaka').email);
  await captureScreenVariants(page, 'settings-invite');
  await getButton(page, 'Send invite').click();
  await expect(getRow(page, 'Cancel invite')).toBeVisible();
  await captureScreenVariants(page, 'settings-team');

  await getRow(page, 'Jo Park').click();
  await captureScreen(page, 'settings-team-member');
  await getButton(page, 'Remove from team').click();
  await expect(getButton(page, 'Remove')).toBeVisible();
  await captureScreen(page, 'settings-team-remove');
  await dismissSheet(page);
  await getRow(page, 'Sam Rivera').click();
  await page.getByRole('radio', { name: /^Agent/ }).click();
  await expect(page.getByText('A store needs at least one admin')).toBeVisible();
  await captureScreen(page, 'settings-team-last-admin');
});
