import { expect, getButton, getInboxRow, openChat, test } from './support';

test('an agent sees the details of the customer and copies their email', async ({
  store,
  device,
  context,
}) => {
  const { page } = device;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const customer = await store.addCustomer('Maya Okafor');
  await customer.sendMessage('Where is my order?', {
    visitor_email: 'maya@example.com',
    page_url: 'https://shop.example.com/planters',
  });
  await device.signIn((await store.addAgent()).account);
  await openChat(page, 'Maya Okafor');

  await page.getByRole('button', { name: /customer details$/ }).click();
  await getButton(page, 'Copy email, maya@example.com').click();

  await expect(page.getByRole('link')).toContainText('shop.example.com/planters');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('maya@example.com');
});

test("an admin erases a customer's data from the server and the phone", async ({
  store,
  adminDevice: { page },
}) => {
  const { conversationId } = await store.startChat();
  await openChat(page, 'Maya Okafor');

  await page.getByRole('button', { name: /customer details$/ }).click();
  await getButton(page, 'Delete customer data').click();
  await getButton(page, 'Delete permanently').click();
  await getButton(page, 'Back to inbox').click();

  await expect(getInboxRow(page, 'Maya Okafor')).toBeHidden();
  await expect(store.admin.listMessages(conversationId)).rejects.toThrow('status=404');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Maya');
});
