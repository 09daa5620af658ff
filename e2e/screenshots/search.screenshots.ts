import {
  captureScreen,
  captureScreenVariants,
  expect,
  getButton,
  getField,
  test,
} from '../support';

const SEARCH_URL = '**/search?*';

test('search', async ({ store, adminDevice }) => {
  const { page } = adminDevice;
  const field = getField(page, 'Search chats');
  const customer = await store.addCustomer('Olivia Oakes');
  await customer.sendMessage('Thanks for the quick answer!', {
    visitor_email: 'olivia@example.com',
  });
  const { conversationId } = await store.startChat(
    'Do you ship the oak stand to Italy?',
    'Luca Bianchi'
  );
  await store.admin.sendMessage(conversationId, 'We do! The oak stand takes about five days.');
  await store.admin.sendMessage(conversationId, 'Only two left in oak.', { is_note: true });
  await page.getByRole('button', { name: /^Search/ }).click();
  await captureScreen(page, 'search-prompt');

  await page.route(SEARCH_URL, () => undefined);
  await field.fill('oa');
  await captureScreen(page, 'search-loading');

  await page.route(SEARCH_URL, route => route.fulfill({ status: 500 }), { times: 1 });
  await field.fill('oak');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'search-error');

  await page.unroute(SEARCH_URL);
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await captureScreenVariants(page, 'search-results');

  await field.fill('voucher');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await adminDevice.goOffline();
  await field.fill('oak');
  await captureScreen(page, 'search-offline');
});

test('search with unusual content', async ({ store, adminDevice: { page } }) => {
  await store.startChat(
    `${'I have been waiting for weeks now. '.repeat(20)}The order is #48213. ${'Please help. '.repeat(20)}`,
    'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff'
  );
  await store.startChat('مرحبًا، أين طلبي رقم 48219؟ لم يصل بعد.', 'أميرة حداد');
  await store.startChat('📦 4821 🙏🏽', '🌸🌸');
  await store.startChat('Any news on 48210?', '');
  await page.getByRole('button', { name: /^Search/ }).click();
  await getField(page, 'Search chats').fill('4821');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await captureScreenVariants(page, 'search-unusual-content');
});
