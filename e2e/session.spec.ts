import {
  buildAccount,
  expect,
  getButton,
  getInboxRow,
  getTab,
  openChat,
  sendReply,
  test,
  TestStore,
} from './support';

const NOT_LINKED_TEXT = 'Your account is not linked to a store. Ask your admin for an invite';

test('an account without a store gets in once it is invited', async ({ store, device }) => {
  const account = buildAccount('Noor Aziz');
  await device.signIn(account);
  await expect(device.page.getByText(NOT_LINKED_TEXT)).toBeVisible();
  await store.admin.http.post(`/stores/${store.id}/invites`, {
    email: account.email,
    role: 'agent',
  });

  await getButton(device.page, 'Check again').click();

  await expect(device.page.getByText('No conversations yet')).toBeVisible();
});

test('a member of two stores sees only the chats of the chosen one', async ({
  settings,
  store,
  device,
}) => {
  const { page } = device;
  const secondStore = await TestStore.create(settings, 'Copper Kettle', store.admin.account);
  await store.startChat('A planter, please', 'Maya Okafor');
  await secondStore.startChat('A kettle, please', 'Luca Bianchi');
  secondStore.disconnectCustomers();
  await device.signIn(store.admin.account);
  await page.getByRole('button', { name: 'Fern & Field' }).click();
  await expect(getInboxRow(page, 'Maya Okafor')).toBeVisible();

  await getButton(page, 'Fern & Field, switch store').click();
  await page.getByRole('radio', { name: 'Copper Kettle' }).click();

  await expect(getInboxRow(page, 'Luca Bianchi')).toBeVisible();
  await expect(getInboxRow(page, 'Maya Okafor')).toBeHidden();
});

test('a revoked agent leaves the open chat for the sign-in message', async ({ store, device }) => {
  await store.startChat();
  const agent = await store.addAgent();
  await device.signIn(agent.account);
  await openChat(device.page, 'Maya Okafor');

  await store.admin.http.delete(`/stores/${store.id}/members/${agent.id}`);

  await expect(device.page.getByText(NOT_LINKED_TEXT)).toBeVisible();
  await expect
    .poll(() => device.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Maya');
});

test("the next agent on the phone does not send the previous one's unsent message", async ({
  store,
  adminDevice,
}) => {
  const { page } = adminDevice;
  const { customer } = await store.startChat('Hello');
  const nextAgent = await store.addAgent();
  await openChat(page, 'Maya Okafor');
  await adminDevice.goOffline();
  await sendReply(page, 'Never sent');
  await getButton(page, 'Back').click();
  await getTab(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Delete and sign out').click();
  await expect(getButton(page, 'Continue with work account')).toBeVisible();
  await adminDevice.goOnline();

  await adminDevice.signIn(nextAgent.account);
  await openChat(page, 'Maya Okafor');
  await sendReply(page, 'From the next agent');

  await expect
    .poll(async () => (await customer.listMessages()).map(({ body }) => body))
    .toEqual(['Hello', 'From the next agent']);
});
