import {
  expect,
  getButton,
  getComposer,
  getField,
  getTab,
  openChat,
  openMessageActions,
  swipeLeft,
  test,
} from './support';
import { createQuickReplies, getQuickReply, listQuickReplies } from './support/quickReplies';

test(
  'the starred reply is listed first, and fills the composer without sending',
  { tag: '@acceptance' },
  async ({ store, adminDevice: { page } }) => {
    const { conversationId } = await store.startChat();
    await createQuickReplies(store.admin, [
      { title: 'Ask for order number', body: 'What is your order number?' },
      { title: 'Refund', body: 'Your refund is on its way.' },
      { title: 'Shipping', body: 'It ships today.', favorite: true },
    ]);
    await openChat(page, 'Maya Okafor');

    await getButton(page, 'Insert a quick reply').click();
    const rows = page.getByRole('dialog').getByRole('button', { name: /, / });
    await expect(rows).toHaveCount(4);
    await expect(rows.first()).toHaveAccessibleName('Shipping, It ships today.');
    await rows.first().click();

    await expect(getComposer(page)).toHaveValue('It ships today.');
    expect(await store.admin.listMessages(conversationId)).toHaveLength(1);
  }
);

test('the composer grows at once for a four-line reply', async ({
  store,
  adminDevice: { page },
}) => {
  await store.startChat();
  await createQuickReplies(store.admin, [{ title: 'Steps', body: 'One\nTwo\nThree\nFour' }]);
  await openChat(page, 'Maya Okafor');

  await getButton(page, 'Insert a quick reply').click();
  await getQuickReply(page, 'Steps').click();

  await expect(getComposer(page)).toHaveValue('One\nTwo\nThree\nFour');
  const hiddenHeight = await getComposer(page).evaluate(
    field => field.scrollHeight - field.clientHeight
  );
  expect(hiddenHeight).toBe(0);
});

test('a cached reply is inserted at the cursor after an offline restart', async ({
  store,
  adminDevice,
}) => {
  const { page } = adminDevice;
  await store.startChat();
  await createQuickReplies(store.admin, [{ title: 'Shipping', body: 'It ships today.' }]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('It ships today.');
  await adminDevice.goOffline();
  await adminDevice.restart();
  await openChat(page, 'Maya Okafor');
  await getComposer(page).pressSequentially('Hi! !');
  await getComposer(page).press('ArrowLeft');

  await getButton(page, 'Insert a quick reply').click();
  await getQuickReply(page, 'Shipping').click();

  await expect(getComposer(page)).toHaveValue('Hi! It ships today.!');
});

test('a reply written with placeholder chips is suggested for "/" and filled in', async ({
  store,
  adminDevice: { page },
}) => {
  await store.startChat();
  await getTab(page, 'Quick replies').click();
  await getButton(page, 'New quick reply').first().click();
  await getField(page, 'Title').fill('Greeting');
  await getField(page, 'Reply').pressSequentially('Hi , {{agent.name}} here.');
  await getField(page, 'Reply').press('Home');
  for (let offset = 0; offset < 'Hi '.length; offset += 1) {
    await getField(page, 'Reply').press('ArrowRight');
  }
  await getButton(page, "Insert Customer's first name").click();
  await getButton(page, 'Save').click();
  await getTab(page, 'Inbox').click();
  await openChat(page, 'Maya Okafor');

  await getComposer(page).pressSequentially('/gre');
  await getQuickReply(page, 'Greeting').click();

  await expect(getComposer(page)).toHaveValue('Hi Maya, Sam Rivera here.');
});

test('an own message is saved as a quick reply', async ({ store, adminDevice: { page } }) => {
  const { conversationId } = await store.startChat();
  await store.admin.sendMessage(conversationId, 'It ships today.');
  await openChat(page, 'Maya Okafor');

  await openMessageActions(page, 'It ships today.');
  await getButton(page, 'Save as quick reply').click();
  await getField(page, 'Title').fill('Shipping');
  await getButton(page, 'Save').click();

  await expect(getComposer(page)).toBeVisible();
  expect(await listQuickReplies(store.admin)).toMatchObject([
    { title: 'Shipping', body: 'It ships today.' },
  ]);
});

test('Undo restores a reply that was deleted by a swipe', async ({
  store,
  adminDevice: { page },
}) => {
  const reply = { title: 'Shipping', body: 'It ships today.', favorite: true };
  await createQuickReplies(store.admin, [reply]);
  await getTab(page, 'Quick replies').click();
  await swipeLeft(getQuickReply(page, 'Shipping'));
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Create your first quick reply')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getQuickReply(page, 'Shipping')).toBeVisible();
  expect(await listQuickReplies(store.admin)).toMatchObject([reply]);
});
