import { expect, test } from './support';

test.beforeEach(async ({ page, settings, store }) => {
  await page.goto(`${settings.widgetUrl}/?store_id=${store.id}`);
  await page.getByRole('button', { name: 'Start chat' }).click();
  await page.getByLabel('Message', { exact: true }).fill('Is the <b>blue</b> one in stock?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('listitem')).toContainText('Is the <b>blue</b> one in stock?');
});

test('the widget page shows a reply live', async ({ page, store: { admin } }) => {
  const conversation = await admin.findConversation('Maya Okafor');

  await admin.sendMessage(conversation.id, 'It is!');

  await expect(page.getByRole('listitem').last()).toContainText('It is!Sam Rivera');
});

test('the widget page shows an edit live', async ({ page, store: { admin } }) => {
  const conversation = await admin.findConversation('Maya Okafor');
  const message = await admin.sendMessage(conversation.id, 'It is!');

  await admin.http.patch(`/messages/${message.id}`, { body: 'Only two left.' });

  await expect(page.getByRole('listitem').last()).toContainText(/Only two left\..*edited/);
});

test('the widget page removes a deleted message', async ({ page, store: { admin } }) => {
  const conversation = await admin.findConversation('Maya Okafor');
  const message = await admin.sendMessage(conversation.id, 'Wrong chat');
  await expect(page.getByText('Wrong chat')).toBeVisible();

  await admin.http.delete(`/messages/${message.id}`);

  await expect(page.getByText('Wrong chat')).toBeHidden();
});

test('the widget page reports a displayed reply as read', async ({ store: { admin } }) => {
  const conversation = await admin.findConversation('Maya Okafor');

  const message = await admin.sendMessage(conversation.id, 'It is!');

  await expect
    .poll(() => admin.findConversation('Maya Okafor'))
    .toMatchObject({ customer_read_sequence: message.sequence });
});

test('the widget page shows a reaction live', async ({ page, store: { admin } }) => {
  const conversation = await admin.findConversation('Maya Okafor');

  await admin.http.put(`/messages/${conversation.last_message.id}/reactions/👍`);

  await expect(page.getByRole('listitem')).toContainText('👍 1');
});

test('the widget page erases the customer’s data', async ({ page, store: { admin } }) => {
  page.on('dialog', dialog => dialog.accept());

  await page.getByRole('button', { name: 'Erase my data' }).click();

  await expect(page.getByRole('button', { name: 'Start chat' })).toBeVisible();
  await expect(admin.findConversation('Maya Okafor')).rejects.toThrow('has no conversation');
});

test('the widget page sends a photo', async ({ page, store: { admin } }) => {
  await page.locator('input[type=file]').setInputFiles('assets/icon.png');

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('img', { name: 'icon.png' })).toHaveJSProperty('complete', true);
  const conversation = await admin.findConversation('Maya Okafor');
  expect(conversation.last_message.attachment_kind).toBe('image');
});

test('the widget page links to a document from an agent', async ({ page, store: { admin } }) => {
  const conversation = await admin.findConversation('Maya Okafor');
  const attachment = await admin.uploadFile(new File(['Wash at 40°C.'], 'care guide.txt'));

  await admin.sendMessage(conversation.id, null, { attachments: [attachment] });

  const url = await page.getByRole('link', { name: 'care guide.txt' }).getAttribute('href');
  expect(await (await fetch(url)).text()).toBe('Wash at 40°C.');
});
