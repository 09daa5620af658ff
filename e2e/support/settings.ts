import { expect, type Locator, type Page } from '@playwright/test';

import { getTab } from './chat';

/** Matches a row by its title, whatever value follows it. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function openSetting(page: Page, title: string): Promise<void> {
  await getTab(page, 'Settings').click();
  await getRow(page, title).click();
}

/** Resolves once the socket is subscribed, which the app follows with a resync of its unread chats. */
export async function waitForSubscription(
  page: Page,
  action: () => Promise<unknown>
): Promise<void> {
  const [request] = await Promise.all([page.waitForRequest(/unread=true/), action()]);
  expect((await request.response())?.ok()).toBe(true);
}
