import {
  captureScreen,
  captureScreenVariants,
  getButton,
  getField,
  getTab,
  openChat,
  openMessageActions,
  test,
} from '../support';

test('emoji picker', async ({ store, adminDevice: { page } }) => {
  const field = getField(page, 'Search emoji');
  await store.startChat('It arrived today, thank you!');
  await openChat(page, 'Maya Okafor');
  await openMessageActions(page, 'It arrived today');
  await getButton(page, 'More emoji').click();
  await field.waitFor();
  await captureScreenVariants(page, 'emoji-picker');

  await getTab(page, 'Food and drink').click();
  await captureScreen(page, 'emoji-picker-category');

  await field.fill('hand');
  await getButton(page, 'Change skin tone').click();
  await page.getByRole('radio', { name: 'Medium skin tone' }).click();
  await getButton(page, 'Change skin tone').click();
  await captureScreen(page, 'emoji-picker-skin-tones');

  await getButton(page, 'Change skin tone').click();
  await field.fill('qwerty');
  await captureScreen(page, 'emoji-picker-no-match');
});
