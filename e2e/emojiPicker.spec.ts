import {
  expect,
  getButton,
  getField,
  openChat,
  openMessageActions,
  test,
  waitForSheetToClose,
} from './support';

test('the full picker adds and removes a reaction with a skin tone', async ({
  store,
  adminDevice: { page },
}) => {
  const { conversationId } = await store.startChat('Thank you!');
  const getReactions = async () => (await store.admin.listMessages(conversationId))[0]?.reactions;
  async function pickEmoji(): Promise<void> {
    await openMessageActions(page, 'Thank you!');
    await getButton(page, 'More emoji').click();
    await getButton(page, 'Change skin tone').click();
    await page.getByRole('radio', { name: 'Medium skin tone' }).click();
    await getField(page, 'Search emoji').fill('victory');
    await getButton(page, 'victory hand, Medium skin tone').click();
    await waitForSheetToClose(page);
  }
  await openChat(page, 'Maya Okafor');

  await pickEmoji();
  await expect.poll(getReactions).toMatchObject([{ emoji: '✌🏽' }]);

  await pickEmoji();
  await expect.poll(getReactions).toEqual([]);
});
