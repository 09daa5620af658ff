import type { Page } from '@playwright/test';

import { captureScreen, captureScreenVariants, getButton, openChat, test } from '../support';

async function openCustomerDetails(page: Page, customerName: string): Promise<void> {
  await openChat(page, customerName);
  await page.getByRole('button', { name: /customer details$/ }).click();
}

test('customer details for an admin', async ({ store, adminDevice: { page } }) => {
  const customer = await store.addCustomer('Maya Okafor');
  await customer.sendMessage('Is this one frost-proof?', {
    visitor_email: 'maya@example.com',
    page_url: 'https://fern.example.com/terracotta',
  });
  await openCustomerDetails(page, 'Maya Okafor');
  await captureScreenVariants(page, 'customer-details');

  await getButton(page, 'Delete customer data').click();
  await captureScreen(page, 'customer-erasure-confirmation');
});

test('customer details with long content, for an agent', async ({ store, device }) => {
  const name = 'أميرة بنت عبد الرحمن بن عبد العزيز حداد الدمشقية';
  const customer = await store.addCustomer(name);
  await customer.sendMessage('أين طلبي؟', {
    visitor_email: 'amira.bint.abdulrahman.haddad@mail.university.example.com',
    page_url: `https://fern.example.com/planters?campaign=${'spring-sale-'.repeat(20)}`,
  });
  await device.signIn((await store.addAgent()).account);
  await openCustomerDetails(device.page, name);
  await captureScreenVariants(device.page, 'customer-details-unusual-content');
});
