import {
  expect,
  getBubble,
  getButton,
  getComposer,
  openChat,
  openMessageActions,
  test,
} from './support';

test(
  "an edit shows as edited, live on a colleague's device",
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page }, openDevice }) => {
    const { conversationId } = await store.startChat();
    await store.admin.sendMessage(conversationId, 'It ships on Monday');
    const colleague = await openDevice((await store.addAgent()).account);
    await openChat(colleague.page, 'Maya Okafor');
    await openChat(page, 'Maya Okafor');

    await openMessageActions(page, 'It ships on Monday');
    await getButton(page, 'Edit').click();
    await expect(page.getByText('Editing message')).toBeVisible();
    await getComposer(page).fill('It ships on Tuesday');
    await getButton(page, 'Save edit').click();

    for (const devicePage of [page, colleague.page]) {
      await expect(getBubble(devicePage, 'It ships on Tuesday')).toBeVisible();
      await expect(devicePage.getByText('edited ·')).toBeVisible();
    }
  }
);

test(
  'a customer message can be pinned but not edited or deleted',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page } }) => {
    await store.startChat('Order #48213');
    await openChat(page, 'Maya Okafor');

    await openMessageActions(page, 'Order #48213');

    await expect(getButton(page, 'Pin')).toBeVisible();
    await expect(getButton(page, 'Edit')).toBeHidden();
    await expect(getButton(page, 'Delete')).toBeHidden();
    await getButton(page, 'Pin').click();
    await expect(getButton(page, '1 pinned, Order #48213')).toBeVisible();
  }
);

test('a deleted message disappears for the customer', async ({ store, adminDevice: { page } }) => {
  const { customer, conversationId } = await store.startChat();
  await store.admin.sendMessage(conversationId, 'Wrong chat, sorry');
  await openChat(page, 'Maya Okafor');

  await openMessageActions(page, 'Wrong chat');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this message?')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getBubble(page, 'Message deleted')).toBeVisible();
  await expect.poll(() => customer.listMessages()).toHaveLength(1);
});

test('a reaction reaches the customer', async ({ store, adminDevice: { page } }) => {
  const { customer } = await store.startChat();
  await openChat(page, 'Maya Okafor');

  await openMessageActions(page, 'Where is my order?');
  await page.getByRole('checkbox', { name: 'React with ❤️' }).click();

  await expect(page.getByRole('checkbox', { name: '❤️ from Sam Rivera' })).toBeChecked();
  await expect
    .poll(async () => (await customer.listMessages())[0].reactions)
    .toEqual([{ emoji: '❤️', count: 1 }]);
});

test('Copy puts the text on the clipboard', async ({ store, context, adminDevice: { page } }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await store.startChat('Order #48213');
  await openChat(page, 'Maya Okafor');

  await openMessageActions(page, 'Order #48213');
  await getButton(page, 'Copy').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Order #48213');
});

test('a pin that cannot be saved rolls back with a message', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await store.startChat();
  await openChat(page, 'Maya Okafor');
  await openMessageActions(page, 'Where is my order?');
  await adminDevice.goOffline();

  await getButton(page, 'Pin').click();

  await expect(page.getByText("Couldn't change the pin")).toBeVisible();
  await expect(page.getByText('1 pinned')).toBeHidden();
});

test('the pinned list jumps to a message whose page is not loaded', async ({
  store,
  adminDevice: { page },
}) => {
  const { conversationId } = await store.startChat();
  for (let index = 1; index <= 150; index++) {
    const { id } = await store.admin.sendMessage(conversationId, `Reply ${index}.`);
    if (index === 40) {
      await store.admin.http.put(`/messages/${id}/pin`);
    }
  }
  await openChat(page, 'Maya Okafor');

  await getButton(page, '1 pinned, Reply 40.').click();
  await page.getByRole('button', { name: /^Reply 40\./ }).click();

  await expect(getBubble(page, 'Reply 40.')).toBeInViewport();
  await getButton(page, 'Go to latest message').click();
  await expect(getBubble(page, 'Reply 150.')).toBeInViewport();
});
