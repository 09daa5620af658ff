import {
  captureScreen,
  captureScreenVariants,
  dismissSheet,
  expect,
  getButton,
  getComposer,
  getField,
  getTab,
  openChat,
  swipeLeft,
  test,
} from '../support';
import { createQuickReplies, getQuickReply } from '../support/quickReplies';

const LIST_URL = '**/quick-replies';
const REPLIES = [
  {
    title: 'Refund on its way',
    body: "I've issued your refund, {{customer.first_name}}. It reaches your card in 3 to 5 working days.",
    favorite: true,
  },
  { title: 'Ask for order number', body: 'Could you send me your order number?' },
  {
    title: 'Greeting',
    body: "Hi {{customer.first_name}}, I'm {{agent.name}} from {{store.name}}.",
  },
  { title: 'Shipping times', body: 'Orders placed before 2 pm ship the same day.' },
  { title: 'Returns', body: 'You can return anything within 30 days.\nThe label is free.' },
  { title: 'Thank you', body: 'Thanks for shopping with us!' },
];
const UNUSUAL_REPLIES = [
  {
    title: 'Warranty_and_international_returns_rules',
    body: 'All planters are covered. '.repeat(70),
  },
  { title: '🌿🌿🌿', body: '🙏🏽💚🪴' },
  { title: 'شكرًا لتواصلك', body: 'مرحبًا {{customer.first_name}}، سيصل طلبك خلال ثلاثة أيام عمل.' },
];

test('quick replies tab', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await getTab(page, 'Quick replies').click();
  await expect(page.getByText('Create your first quick reply')).toBeVisible();
  await captureScreen(page, 'quick-replies-empty');

  await createQuickReplies(store.admin, REPLIES);
  await expect(getQuickReply(page, 'Thank you')).toBeVisible();
  await captureScreenVariants(page, 'quick-replies-list');

  await swipeLeft(getQuickReply(page, 'Greeting'));
  await captureScreen(page, 'quick-replies-swipe');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'quick-replies-deleted');
  await expect(getButton(page, 'Undo')).toBeHidden();

  await getField(page, 'Search replies').fill('voucher');
  await captureScreen(page, 'quick-replies-no-match');
});

test('quick replies with unusual content, offline', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await createQuickReplies(store.admin, UNUSUAL_REPLIES);
  await getTab(page, 'Quick replies').click();
  await expect(getQuickReply(page, 'شكرًا لتواصلك')).toBeVisible();
  await captureScreenVariants(page, 'quick-replies-unusual-content');

  await adminDevice.goOffline();
  await captureScreen(page, 'quick-replies-offline');
});

test('quick replies loading and error', async ({ store, device }) => {
  const { page } = device;
  let failRequests = (): void => undefined;
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route(LIST_URL, route => failure.then(() => route.fulfill({ status: 500 })));
  await device.signIn(store.admin.account);
  await getTab(page, 'Quick replies').click();
  await captureScreen(page, 'quick-replies-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'quick-replies-error');

  await device.goOffline();
  await captureScreen(page, 'quick-replies-not-cached');
});

test('quick reply editor', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await createQuickReplies(store.admin, REPLIES);
  await getTab(page, 'Quick replies').click();
  await getButton(page, 'New quick reply').first().click();
  await captureScreen(page, 'quick-reply-editor-new');

  await getField(page, 'Title').fill('What to say when a planter arrives broken in two');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'quick-reply-editor-invalid');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'quick-reply-editor-discard');
  await getButton(page, 'Discard changes').click();

  await getQuickReply(page, 'Refund on its way').click();
  await captureScreenVariants(page, 'quick-reply-editor');

  await adminDevice.goOffline();
  await getField(page, 'Reply').fill('Sorry about that, {{customer.name}}!');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'quick-reply-editor-save-failed');
});

test('quick replies in the composer', async ({ store, adminDevice: { page } }) => {
  await store.startChat('It arrived cracked. Can I get my money back?');
  await openChat(page, 'Maya Okafor');
  await getButton(page, 'Insert a quick reply').click();
  await captureScreen(page, 'quick-reply-sheet-empty');

  await createQuickReplies(store.admin, REPLIES);
  await expect(getQuickReply(page, 'Greeting')).toBeVisible();
  await captureScreenVariants(page, 'quick-reply-sheet');

  await getField(page, 'Search replies').fill('voucher');
  await captureScreen(page, 'quick-reply-sheet-no-match');
  await dismissSheet(page);

  await getComposer(page).fill('/re');
  await captureScreenVariants(page, 'composer-suggestions');
});
