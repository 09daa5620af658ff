import {
  dismissSheet,
  expect,
  getButton,
  getComposer,
  getInboxRow,
  getTab,
  openChat,
  scrollList,
  swipeLeft,
  test,
  waitForSheetToClose,
} from './support';

test(
  'a new store shows the empty inbox',
  { tag: '@acceptance' },
  async ({ adminDevice: { page } }) => {
    await expect(page.getByText('No conversations yet')).toBeVisible();
  }
);

test(
  'an inbound message appears within 2 s, unread, under All and Unread',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page } }) => {
    await expect(page.getByText('No conversations yet')).toBeVisible();
    const customer = await store.addCustomer('Maya Okafor');

    await customer.sendMessage('Is the blue one back in stock?');

    const row = getInboxRow(page, 'Maya Okafor');
    await expect(row.getByText('1', { exact: true })).toBeVisible({ timeout: 2000 });
    await page.getByRole('checkbox', { name: 'Unread' }).check();
    await expect(row).toHaveAccessibleName(/1 unread/);
  }
);

test('Take moves a chat to Mine', { tag: '@acceptance' }, async ({ store, openDevice }) => {
  await store.startChat();
  const { page } = await openDevice((await store.addAgent()).account);
  await getTab(page, 'Mine').click();
  await getButton(page, 'Show all chats').click();
  await openChat(page, 'Maya Okafor');

  await getButton(page, 'Assign').click();
  await getButton(page, 'Take').click();

  await waitForSheetToClose(page);
  await getButton(page, 'Back').click();
  await getTab(page, 'Mine').click();
  await expect(getInboxRow(page, 'Maya Okafor')).toHaveAccessibleName(/Assigned to Jo Park/);
});

test('the slower of two agents who tap Take is told who has the chat', async ({
  store,
  adminDevice,
}) => {
  const { page } = adminDevice;
  const { conversationId } = await store.startChat();
  const colleague = await store.addAgent('Jo Park');
  await openChat(page, 'Maya Okafor');
  await getButton(page, 'Assign').click();
  await expect(page.getByRole('radio', { name: 'Jo Park' })).toBeVisible();
  await adminDevice.blockSocket();
  await colleague.setAssignee(conversationId, colleague.id);

  await getButton(page, 'Take').click();

  await expect(page.getByText('Jo Park already has this chat')).toBeVisible();
});

test('Undo reopens a chat that a swipe closed', async ({ store, adminDevice: { page } }) => {
  await store.startChat();
  const row = getInboxRow(page, 'Maya Okafor');
  await swipeLeft(row);
  await getButton(page, 'Close').click();
  await expect(row).toHaveAccessibleName(/Closed/);

  await getButton(page, 'Undo').click();

  await expect(row).toHaveAccessibleName(/Open/);
});

test('a filter survives a restart', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  const { conversationId } = await store.startChat('Thanks!', 'Hana Sato');
  await store.admin.setStatus(conversationId, 'closed');
  await store.startChat('Hello', 'Luca Bianchi');
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Closed' }).check();
  await dismissSheet(page);

  await adminDevice.restart();

  await expect(getInboxRow(page, 'Hana Sato')).toBeVisible();
  await expect(getInboxRow(page, 'Luca Bianchi')).toBeHidden();
});

test('Longest waiting puts the oldest unanswered chat first', async ({
  store,
  adminDevice: { page },
}) => {
  const { conversationId } = await store.startChat('Answered', 'Hana Sato');
  await store.startChat('First', 'Luca Bianchi');
  await store.startChat('Second', 'Maya Okafor');
  await store.admin.sendMessage(conversationId, 'Here you go');

  await getButton(page, 'Sort: Newest').click();
  await page.getByRole('radio', { name: 'Longest waiting' }).click();

  const getTop = async (name: string) => (await getInboxRow(page, name).boundingBox())?.y ?? NaN;
  await expect(async () => {
    expect(await getTop('Luca Bianchi')).toBeLessThan(await getTop('Maya Okafor'));
    expect(await getTop('Maya Okafor')).toBeLessThan(await getTop('Hana Sato'));
  }).toPass();
});

test('Mark all as read clears the tab badge', async ({ store, adminDevice: { page } }) => {
  await store.startChat('One', 'Hana Sato');
  await store.startChat('Two', 'Luca Bianchi');
  await expect(getTab(page, 'Inbox, 2 unread')).toBeVisible();

  await getButton(page, 'Filter').click();
  await getButton(page, 'Mark all as read').click();

  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('scrolling loads the chats beyond the first page', async ({ store, device }) => {
  const { conversationId } = await store.startChat('The oldest', 'Hana Sato');
  await store.admin.setStatus(conversationId, 'closed');
  for (let index = 0; index < 55; index++) {
    await store.startChat('Hello', `Customer ${index}`);
  }
  await device.signIn(store.admin.account);

  await expect(async () => {
    await scrollList(device.page, 3000);
    await expect(getInboxRow(device.page, 'Hana Sato')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a draft stays with its chat across a restart', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  await store.startChat('One', 'Hana Sato');
  await store.startChat('Two', 'Luca Bianchi');
  await openChat(page, 'Hana Sato');
  await getComposer(page).fill('The large size is back');

  await adminDevice.restart();

  await expect(getInboxRow(page, 'Hana Sato')).toContainText('Draft: The large size is back');
  await openChat(page, 'Luca Bianchi');
  await expect(getComposer(page)).toHaveValue('');
});
