import {
  expect,
  getBubble,
  getButton,
  getComposer,
  getInboxRow,
  holdRequests,
  openChat,
  scrollList,
  sendReply,
  test,
  type TestStore,
} from './support';

async function startLongChat(store: TestStore, replyCount: number) {
  const chat = await store.startChat('The very first message');
  for (let index = 1; index <= replyCount; index++) {
    await store.admin.sendMessage(chat.conversationId, `Reply ${index}.`);
  }
  return chat;
}

test('a reply reaches the customer, and their answer appears live', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat();
  await openChat(page, 'Maya Okafor');

  await sendReply(page, 'It ships today');
  await expect.poll(() => JSON.stringify(customer.events)).toContain('It ships today');
  await customer.sendMessage('Thank you!');

  await expect(getBubble(page, 'Thank you!')).toBeInViewport();
});

test('opening a chat marks it read', async ({ store, adminDevice: { page } }) => {
  await store.startChat();

  await openChat(page, 'Maya Okafor');

  await expect
    .poll(async () => (await store.admin.findConversation('Maya Okafor')).unread_count)
    .toBe(0);
});

test('a short chat opened from a search result is marked read', async ({
  store,
  adminDevice: { page },
}) => {
  await store.startChat('Order 77120 has not arrived');
  await getButton(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search chats' }).fill('7712');

  await page.getByRole('button', { name: /has not arrived/ }).click();

  await expect
    .poll(async () => (await store.admin.findConversation('Maya Okafor')).unread_count)
    .toBe(0);
});

test('messages that arrive in the background stay unread', async ({ store, adminDevice }) => {
  const { customer } = await store.startChat();
  await openChat(adminDevice.page, 'Maya Okafor');
  await expect
    .poll(async () => (await store.admin.findConversation('Maya Okafor')).unread_count)
    .toBe(0);

  await adminDevice.setForeground(false);
  await customer.sendMessage('Hello?');
  await customer.sendMessage('Anyone there?');

  await expect(getBubble(adminDevice.page, 'Anyone there?')).toBeVisible();
  expect((await store.admin.findConversation('Maya Okafor')).unread_count).toBe(2);
});

test('an older page loads without moving the visible messages', async ({
  store,
  adminDevice: { page },
}) => {
  await startLongChat(store, 110);
  const releaseOlderPage = await holdRequests(page, /before_sequence/);
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Reply 110.')).toBeInViewport();
  await expect(async () => {
    await scrollList(page, -5000);
    await expect(getBubble(page, 'Reply 61.')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const getTop = async () => (await getBubble(page, 'Reply 61.').boundingBox())?.y ?? NaN;
  const topBefore = await getTop();

  releaseOlderPage();

  await expect(getBubble(page, 'Reply 60.')).toBeVisible();
  await expect.poll(async () => Math.abs((await getTop()) - topBefore)).toBeLessThan(12);
});

test('a new message does not move an agent who reads history', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await startLongChat(store, 45);
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Reply 45.')).toBeInViewport();
  await scrollList(page, -700);
  await expect(getButton(page, 'Go to latest message')).toBeVisible();

  await customer.sendMessage('One more thing');

  await expect(getButton(page, '1 new message')).toBeVisible();
  await expect(getBubble(page, 'Reply 25.')).toBeInViewport();
  await getButton(page, '1 new message').click();
  await expect(getBubble(page, 'One more thing')).toBeInViewport();
});

test('Close and Reopen leave activity lines', async ({ store, adminDevice: { page } }) => {
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Where is my order?')).toBeVisible();

  await getButton(page, 'Close').click();
  await getButton(page, 'Reopen').click();

  await expect(page.getByText('You closed the chat')).toBeVisible();
  await expect(page.getByText('You reopened the chat')).toBeVisible();
});

test('Close is refused when the customer wrote unseen', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  const { customer } = await store.startChat();
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Where is my order?')).toBeVisible();
  await adminDevice.blockSocket();
  await customer.sendMessage('Wait, one more thing');

  await getButton(page, 'Close').click();

  await expect(page.getByText('The customer just wrote again')).toBeVisible();
  await expect(getBubble(page, 'Wait, one more thing')).toBeVisible();
});

test('a private note reaches a colleague and nothing of it reaches the customer', async ({
  store,
  adminDevice: { page },
  openDevice,
}) => {
  const { customer } = await store.startChat();
  const colleague = await openDevice((await store.addAgent()).account);
  await openChat(page, 'Maya Okafor');

  await getButton(page, 'Write a private note').click();
  await getComposer(page).fill('Second breakage this week');
  await getButton(page, 'Add note').click();

  await expect(getInboxRow(colleague.page, 'Maya Okafor')).toContainText('Note: Second breakage');
  expect(customer.events.map(({ type }) => type)).toEqual(['ready', 'message.created']);
});

test("the customer's typing shows and then expires", async ({ store, adminDevice: { page } }) => {
  const { customer } = await store.startChat();
  await openChat(page, 'Maya Okafor');

  await expect(async () => {
    customer.sendTyping();
    await expect(page.getByText('Maya is typing')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await expect(page.getByText('Maya is typing')).toBeHidden();
});

test("an agent's typing shows to the customer and to a colleague", async ({
  store,
  adminDevice: { page },
  openDevice,
}) => {
  const { customer } = await store.startChat();
  const colleague = await openDevice((await store.addAgent('Jo Park')).account);
  await openChat(page, 'Maya Okafor');
  await openChat(colleague.page, 'Maya Okafor');

  await getComposer(colleague.page).fill('Let me check');

  await expect(page.getByText('Jo Park is replying')).toBeVisible();
  await expect.poll(() => customer.events.map(({ type }) => type)).toContain('typing');
});

test('a reply shows Seen once the widget reports reading it', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer, conversationId } = await store.startChat();
  const reply = await store.admin.sendMessage(conversationId, 'It ships today');
  await openChat(page, 'Maya Okafor');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();

  await customer.markRead(reply.id);

  await expect(page.getByText('Seen')).toBeVisible();
});
