import {
  captureScreen,
  captureScreenVariants,
  dismissSheet,
  expect,
  getButton,
  getComposer,
  getInboxRow,
  getTab,
  holdRequests,
  openChat,
  scrollList,
  swipeLeft,
  test,
} from '../support';
import { backdateResponses, fillInbox, LONG_NAME } from './scenes';

const INBOX_URL = /\/conversations\?/;
const AGES_MS = [2, 12, 34, 26 * 60, 3 * 24 * 60].map(minutes => minutes * 60_000);

test('inbox without rows', async ({ store, device }) => {
  const { page } = device;
  await page.route(INBOX_URL, route => route.fulfill({ status: 500 }));
  const releaseInbox = await holdRequests(page, INBOX_URL);
  await device.signIn(store.admin.account);
  await captureScreen(page, 'inbox-skeleton');

  releaseInbox();
  await expect(page.getByText("Couldn't load your chats")).toBeVisible();
  await captureScreen(page, 'inbox-error');

  await page.unroute(INBOX_URL);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
  await getTab(page, 'Mine').click();
  await captureScreen(page, 'inbox-empty-mine');
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Critical' }).check();
  await dismissSheet(page);
  await captureScreen(page, 'inbox-empty-filter');
});

test('inbox with rows', async ({ store, device }) => {
  const { page } = device;
  await fillInbox(store);
  await backdateResponses(page, INBOX_URL, AGES_MS);
  await device.signIn(store.admin.account);
  await openChat(page, 'Daniel Weiss');
  await getComposer(page).fill('Shall I hold one for you?');
  await getButton(page, 'Back').click();
  await captureScreenVariants(page, 'inbox');

  await getButton(page, 'Sort: Newest').click();
  await captureScreen(page, 'inbox-sort');
  await dismissSheet(page);
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Open' }).check();
  await captureScreenVariants(page, 'inbox-filter');
  await page.getByRole('checkbox', { name: 'Open' }).uncheck();
  await dismissSheet(page);

  await device.blockSocket();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen(page, 'inbox-reconnecting');
  await device.goOffline();
  await captureScreen(page, 'inbox-offline');
  await device.goOnline();

  await swipeLeft(getInboxRow(page, 'Luca Bianchi'));
  await captureScreen(page, 'inbox-swipe');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'inbox-undo');
});

test('inbox with unusual content', async ({ store, device }) => {
  const { page } = device;
  for (let index = 1; index <= 48; index++) {
    await store.startChat('Is this in stock?', `Customer ${index}`);
  }
  await store.startChat('Hello?', '');
  await store.startChat('🌿🌿🌿🪴😍😍', '🌸 Flower Fan 🌸');
  await store.startChat('مرحباً، هل تشحنون إلى الأردن؟ أريد أن أطلب ثلاث أوانٍ كبيرة', 'ليلى حداد');
  await store.startChat('Supercalifragilistic'.repeat(10), LONG_NAME);
  await holdRequests(page, /cursor=/);
  await device.signIn(store.admin.account);
  await expect(getInboxRow(page, LONG_NAME)).toBeVisible();
  await captureScreenVariants(page, 'inbox-unusual-content');

  await expect(async () => {
    await scrollList(page, 3000);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 0.9, timeout: 500 });
  }).toPass();
  await captureScreen(page, 'inbox-loading-more');
});
