import { expect, getButton, getField, getInboxRow, getTab, test } from './support';
import { getNotifications, showNotificationBanners } from './support/notifications';
import { getRow, openSetting } from './support/settings';

const CLOSE_DELAY_MS = 20_000;
const UNANSWERED_DURATION_MS = 70_000;

test(
  'a critical keyword flags the row, adds an alert and pushes to the assignee',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page: adminPage }, openDevice }) => {
    const assignee = await store.addAgent('Jo Park');
    const { customer, conversationId } = await store.startChat('Hello', 'Maya Okafor');
    await store.admin.setAssignee(conversationId, assignee.id);
    const { page } = await openDevice(assignee.account);
    await showNotificationBanners(page);
    await openSetting(adminPage, 'Critical keywords');
    await getField(adminPage, 'Add keywords').fill('refund');
    await getButton(adminPage, 'Add').click();
    await expect(getButton(adminPage, 'Remove refund')).toBeVisible();

    await customer.sendMessage('I want a REFUND');

    await expect(getInboxRow(page, 'Maya Okafor')).toHaveAccessibleName(/Critical/);
    await expect(getNotifications(page)).toContainText(['Maya Okafor wrote “refund”']);
    await getTab(page, 'Notifications, 1 unread').click();
    await expect(getRow(page, 'Unread, Maya Okafor wrote “refund”')).toContainText(
      'I want a REFUND'
    );
  }
);

test(
  'a 1 minute delay raises exactly one alert in 70 seconds, and none for a chat closed meanwhile',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page } }) => {
    test.setTimeout(UNANSWERED_DURATION_MS * 2);
    await openSetting(page, 'Alert when unanswered');
    await getField(page, 'Minutes').fill('1');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Alert when unanswered, 1 min')).toBeVisible();
    await getTab(page, 'Notifications').click();

    const closedChat = await store.startChat('Never mind', 'Luca Bianchi');
    await store.startChat('Is anyone there?', 'Maya Okafor');
    await page.waitForTimeout(CLOSE_DELAY_MS);
    await store.admin.setStatus(closedChat.conversationId, 'closed');
    await page.waitForTimeout(UNANSWERED_DURATION_MS - CLOSE_DELAY_MS);

    await expect(getRow(page, 'Unread')).toHaveText([
      /Maya Okafor is waitingNo reply for 1 minute\. Nobody is assigned yet\./,
    ]);
  }
);

test(
  'a customer who writes twice outside opening hours gets one auto-reply',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page } }) => {
    const autoReplyText = 'We are closed and will answer in the morning';
    const formatHourFromNow = offset => String((new Date().getUTCHours() + offset) % 24);
    await openSetting(page, 'Auto-replies');
    await getButton(page, 'New auto-reply').click();
    await getField(page, 'Reply').fill(autoReplyText);
    await page.getByRole('radio', { name: 'Outside opening hours' }).click();
    await getField(page, 'Opens').fill(formatHourFromNow(6));
    await getField(page, 'Closes').fill(formatHourFromNow(15));
    await getButton(page, 'Save').click();
    await expect(getRow(page, 'Outside opening hours, On')).toBeVisible();

    const { customer } = await store.startChat('Hello?');
    await customer.sendMessage('Anyone awake?');

    const messages = await customer.listMessages();
    expect(messages.map(({ body }) => body)).toEqual(['Hello?', autoReplyText, 'Anyone awake?']);
  }
);
