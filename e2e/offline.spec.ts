import { expect, getBubble, getButton, openChat, sendReply, test } from './support';

const SEND_URL = /\/conversations\/[^/]+\/messages$/;

test(
  'two texts sent offline arrive in order, once each',
  { tag: '@acceptance' },
  async ({ store, adminDevice }) => {
    const { page } = adminDevice;
    const { customer } = await store.startChat('Hello');
    await openChat(page, 'Maya Okafor');
    await adminDevice.goOffline();
    await sendReply(page, 'First');
    await sendReply(page, 'Second');
    await expect(page.getByRole('img', { name: 'Sending' })).toHaveCount(2);

    await adminDevice.goOnline();

    await expect(page.getByRole('img', { name: 'Sending' })).toHaveCount(0);
    expect((await customer.listMessages()).map(({ body }) => body)).toEqual([
      'Hello',
      'First',
      'Second',
    ]);
  }
);

test('a cold start offline shows the saved chat', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Where is my order?')).toBeVisible();
  await adminDevice.goOffline();
  await adminDevice.setForeground(false);

  await adminDevice.restart();

  await expect(page.getByText('Offline – showing saved chats')).toBeVisible();
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Where is my order?')).toBeVisible();
});

test('a lost response is retried into one message', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  const { customer } = await store.startChat('Hello');
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Hello')).toBeVisible();
  await adminDevice.blockSocket();
  await page.route(SEND_URL, route => route.fetch().then(() => route.abort()), { times: 1 });

  await sendReply(page, 'Only once');

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible({ timeout: 20_000 });
  await expect(getBubble(page, 'Only once')).toHaveCount(1);
  expect(customer.events.filter(event => JSON.stringify(event).includes('Only once'))).toHaveLength(
    1
  );
});

test('Tap to retry sends a message that the server kept failing', async ({
  store,
  adminDevice: { page },
}) => {
  const { customer } = await store.startChat('Hello');
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'Hello')).toBeVisible();
  await page.route(SEND_URL, route => route.fulfill({ status: 503 }));
  await sendReply(page, 'Try again');
  await expect(getButton(page, 'Tap to retry')).toBeVisible({ timeout: 30_000 });
  await page.unroute(SEND_URL);

  await getButton(page, 'Tap to retry').click();

  await expect.poll(() => customer.listMessages()).toHaveLength(2);
});

test('an edit, a deletion and a pin made meanwhile appear after reconnecting', async ({
  store,
  adminDevice,
}) => {
  const { page } = adminDevice;
  const { conversationId } = await store.startChat();
  const colleague = await store.addAgent();
  const edited = await colleague.sendMessage(conversationId, 'To edit');
  const deleted = await colleague.sendMessage(conversationId, 'To delete');
  const pinned = await colleague.sendMessage(conversationId, 'To pin');
  await openChat(page, 'Maya Okafor');
  await expect(getBubble(page, 'To pin')).toBeVisible();
  await adminDevice.blockSocket();
  await expect(page.getByRole('alert').filter({ hasText: 'Reconnecting…' })).toBeVisible();
  await colleague.http.patch(`/messages/${edited.id}`, { body: 'Now edited' });
  await colleague.http.delete(`/messages/${deleted.id}`);
  await colleague.http.put(`/messages/${pinned.id}/pin`);

  adminDevice.unblockSocket();

  await expect(getBubble(page, 'Now edited')).toBeVisible({ timeout: 20_000 });
  await expect(getBubble(page, 'Message deleted')).toBeVisible();
  await expect(getButton(page, '1 pinned, To pin')).toBeVisible();
});
