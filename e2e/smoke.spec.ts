import { expect, test } from './support';

test('a signed-in agent receives a customer message live', async ({
  store,
  adminDevice: { page },
}) => {
  await page.getByText('All', { exact: true }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  const customer = await store.addCustomer('Maya Okafor');

  await customer.sendMessage('Is the blue one back in stock?');

  await expect(page.getByText('Is the blue one back in stock?')).toBeVisible();
});
