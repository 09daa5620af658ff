import type { Page } from '@playwright/test';

import { expect, getBubble, getButton, getField, getInboxRow, scrollList, test } from './support';

async function searchChats(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: /^Search/ }).click();
  await getField(page, 'Search chats').fill(query);
}

async function scrollToBubble(page: Page, text: string, distance: number): Promise<void> {
  await expect(async () => {
    await scrollList(page, distance);
    await expect(getBubble(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test('a result opens an old message, from which the chat scrolls both ways', async ({
  store,
  adminDevice: { page },
}) => {
  const { conversationId } = await store.startChat();
  for (let index = 1; index <= 180; index += 1) {
    const body = index === 60 ? 'Order #48213 has shipped' : `Update ${index}.`;
    await store.admin.sendMessage(conversationId, body);
  }

  await searchChats(page, '4821');
  await page.getByRole('button', { name: /Order #48213 has shipped/ }).click();

  await expect(getBubble(page, 'Order #48213')).toBeInViewport();
  await scrollToBubble(page, 'Update 10.', -400);
  await scrollToBubble(page, 'Update 100.', 400);
  // The button counts the customer's message, which is unread until the end is displayed.
  await getButton(page, '1 new message').click();
  await expect(getBubble(page, 'Update 180.')).toBeInViewport();
});

test('a message that is deleted leaves the open results', async ({
  store,
  adminDevice: { page },
}) => {
  const { conversationId } = await store.startChat();
  const message = await store.admin.sendMessage(conversationId, 'The door code is 7731');
  await searchChats(page, '7731');
  await expect(page.getByRole('button', { name: /door code/ })).toBeVisible();

  await store.admin.http.delete(`/messages/${message.id}`);

  await expect(page.getByText('No results')).toBeVisible();
});

test('offline search finds a saved chat without its accents, and says that it is offline', async ({
  store,
  adminDevice,
}) => {
  const { page } = adminDevice;
  await store.startChat('Is it in stock?', 'Zoë Müller');
  await expect(getInboxRow(page, 'Zoë Müller')).toBeVisible();
  await adminDevice.goOffline();

  await searchChats(page, 'ZOE muller');

  await expect(page.getByText('Offline – searching saved chats only')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Zoë Müller, Open/ })).toBeVisible();
});
