import { expect, type Locator, type Page } from '@playwright/test';

const LONG_PRESS_MS = 600;
const SWIPE_DISTANCE = 260;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Matches a tab by its label, whatever unread count follows it. */
export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

export function getInboxRow(page: Page, customerName: string): Locator {
  return page.getByRole('button', {
    name: new RegExp(`^${customerName}, (?!.*customer details$)`),
  });
}

/** Matches a bubble that contains `text`. */
export function getBubble(page: Page, text: string | RegExp): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export function getComposer(page: Page): Locator {
  return getField(page, 'Message');
}

export async function openChat(page: Page, customerName: string): Promise<void> {
  await getInboxRow(page, customerName).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

export async function openMessageActions(page: Page, text: string): Promise<void> {
  await getBubble(page, text).click({ delay: LONG_PRESS_MS, position: { x: 8, y: 8 } });
  await expect(getButton(page, 'Dismiss')).toBeVisible();
}

export async function dismissSheet(page: Page): Promise<void> {
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await waitForSheetToClose(page);
}

export async function waitForSheetToClose(page: Page): Promise<void> {
  await expect(getButton(page, 'Dismiss')).toBeHidden();
}

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const { mouse } = row.page();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error('The row to swipe is not visible');
  }
  const [x, y] = [box.x + box.width - 20, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x - SWIPE_DISTANCE, y, { steps: 12 });
  await mouse.up();
}

/** A negative `distance` scrolls towards the top. */
export async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, distance);
}
