import {
  captureScreen,
  captureScreenVariants,
  dismissSheet,
  expect,
  getBubble,
  getButton,
  getComposer,
  holdRequests,
  openChat,
  openMessageActions,
  scrollList,
  sendReply,
  test,
} from '../support';
import { backdateResponses, LONG_NAME, markRead } from './scenes';

const MESSAGES_URL = /\/conversations\/[^/]+\/messages$/;
const DAY_MS = 24 * 60 * 60_000;

test('conversation', async ({ store, device }) => {
  const { page } = device;
  const { admin } = store;
  await admin.http.patch(`/stores/${store.id}/settings`, { keywords: ['refund'] });
  await admin.http.post(`/stores/${store.id}/auto-replies`, {
    trigger: 'first_message',
    body: "Thanks for writing. We'll be right with you.",
    active: true,
  });
  const { customer, conversationId } = await store.startChat(
    'Order #48213, the terracotta planter'
  );
  const complaint = await customer.sendMessage('It arrived cracked. I want a refund please');
  const reply = await admin.sendMessage(conversationId, 'So sorry, Maya.');
  await admin.http.patch(`/messages/${reply.id}`, {
    body: 'So sorry, Maya. Your refund is on its way today.',
  });
  await admin.http.put(`/messages/${complaint.id}/reactions/👀`);
  await admin.http.put(`/messages/${(await customer.listMessages())[0].id}/pin`);
  await customer.markRead(reply.id);
  await admin.sendMessage(conversationId, 'Your return label: https://shop.example.com/r/48213');
  await device.signIn(admin.account);
  await openChat(page, 'Maya Okafor');
  await captureScreenVariants(page, 'conversation');

  await openMessageActions(page, 'Your return label');
  await captureScreenVariants(page, 'actions-own');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this message?')).toBeVisible();
  await captureScreen(page, 'actions-delete-confirmation');
  await dismissSheet(page);
  await openMessageActions(page, 'It arrived cracked');
  await captureScreen(page, 'actions-customer');
  await dismissSheet(page);
  await openMessageActions(page, 'So sorry');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'composer-editing');
  await getButton(page, 'Cancel editing').click();

  await getComposer(page).fill(
    'Here is what happens next:\n1. We send a new planter\n2. You keep the old one\n3. No charge'
  );
  await captureScreen(page, 'composer-multi-line');
  await getComposer(page).fill('A very long answer. '.repeat(201));
  await captureScreen(page, 'composer-too-long');
  await getComposer(page).fill('');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'conversation-closed');
});

test('teamwork', async ({ store, device, openDevice }) => {
  const { page } = device;
  const colleague = await store.addAgent('Jo Park');
  await store.addAgent('Noor Aziz');
  const { customer, conversationId } = await store.startChat('Can I change my delivery address?');
  const { page: colleaguePage } = await openDevice(colleague.account);
  await openChat(colleaguePage, 'Maya Okafor');
  await getButton(colleaguePage, 'Assign').click();
  await captureScreen(colleaguePage, 'assign-agent');
  await getButton(colleaguePage, 'Take').click();
  await expect(colleaguePage.getByText('You took the chat')).toBeVisible();

  const mistake = await colleague.sendMessage(conversationId, 'Wrong chat');
  await colleague.http.delete(`/messages/${mistake.id}`);
  await colleague.sendMessage(conversationId, 'Of course. What is the new one?');
  await colleague.sendMessage(conversationId, 'The parcel leaves at 3, so be quick.', {
    is_note: true,
  });
  await markRead(store.admin, conversationId);
  await customer.sendMessage('14 Linden Road, Bristol');
  await device.signIn(store.admin.account);
  await openChat(page, 'Maya Okafor');
  await expect(page.getByText('New messages')).toBeVisible();
  const typingTimer = setInterval(() => {
    customer.sendTyping();
    void getComposer(colleaguePage).press('a');
  }, 1000);
  await expect(page.getByText('Jo Park is replying')).toBeVisible();
  await captureScreen(page, 'conversation-teamwork');
  clearInterval(typingTimer);

  await getButton(page, 'Write a private note').click();
  await getComposer(page).fill('I have told the warehouse');
  await captureScreenVariants(page, 'composer-note');
  await getButton(page, 'Assign').click();
  await captureScreenVariants(page, 'assign-admin');
});

test('unsent messages', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Where is my order?')).toBeVisible();
  await page.route(MESSAGES_URL, route =>
    route.fulfill({ status: 503, json: { code: 'database_unavailable', detail: '' } })
  );
  await sendReply(page, 'It left our warehouse this morning.');
  await sendReply(page, 'You should have it by Thursday.');
  await expect(getButton(page, 'Tap to retry')).toBeVisible({ timeout: 30_000 });
  await captureScreenVariants(page, 'message-failed');

  await adminDevice.goOffline();
  await getButton(page, 'Tap to retry').click();
  await captureScreen(page, 'message-pending');
});

test('conversation without messages', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  const { customer } = await store.startChat();
  await page.route(MESSAGES_URL, route => route.fulfill({ status: 500 }));
  const releaseMessages = await holdRequests(page, MESSAGES_URL);
  await openChat(page, 'Maya Okafor');
  await captureScreen(page, 'conversation-skeleton');
  releaseMessages();
  await expect(page.getByText("Couldn't load this chat")).toBeVisible();
  await captureScreen(page, 'conversation-error');

  await adminDevice.goOffline();
  await captureScreen(page, 'conversation-not-saved');
  await customer.eraseData();
  await adminDevice.goOnline();
  await expect(page.getByText('This chat no longer exists')).toBeVisible();
  await captureScreen(page, 'conversation-erased');
});

test('history and pins', async ({ store, adminDevice: { page } }) => {
  const { customer, conversationId } = await store.startChat();
  for (let index = 1; index <= 30; index++) {
    const question = await customer.sendMessage(`Do you have planter no. ${index}?`);
    await store.admin.sendMessage(conversationId, 'Yes, it is in stock.');
    if (index <= 20) {
      await store.admin.http.put(`/messages/${question.id}/pin`);
    }
  }
  await store.admin.sendMessage(conversationId, 'That was the whole list.');
  await backdateResponses(page, MESSAGES_URL, Array(50).fill(2 * DAY_MS));
  await holdRequests(page, /before_sequence/);
  await openChat(page, 'Maya Okafor');
  await expect(page.getByText('20 pinned')).toBeVisible();
  await openMessageActions(page, 'That was the whole list');
  await captureScreen(page, 'actions-after-24-hours-at-pin-limit');
  await dismissSheet(page);

  await page.getByText('20 pinned').click();
  await captureScreen(page, 'pinned-list');
  await dismissSheet(page);
  await expect(async () => {
    await scrollList(page, -3000);
    await expect(page.getByRole('progressbar')).toBeVisible({ timeout: 500 });
  }).toPass();
  await customer.sendMessage('One more question');
  await captureScreen(page, 'conversation-loading-history');
});

test('unusual content', async ({ store, adminDevice: { page } }) => {
  const { customer } = await store.startChat('Supercalifragilistic'.repeat(4), LONG_NAME);
  await customer.sendMessage('🌿🪴😍👩🏽‍🌾🇯🇵');
  await customer.sendMessage('مرحباً، هل تشحنون إلى الأردن؟ أريد أن أطلب ثلاث أوانٍ كبيرة');
  await customer.sendMessage('<b>Is this bold?</b> {{name}} $t(common.you)');
  await openChat(page, LONG_NAME);
  await sendReply(page, 'نعم، نشحن إلى الأردن');
  await captureScreenVariants(page, 'conversation-unusual-content');
});
