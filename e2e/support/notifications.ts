import type { Locator, Page } from '@playwright/test';

import { PERMISSION_KEY, SHOW_BANNERS_KEY } from '../../dev/preview/services/notificationKeys';

/** Without this call the preview draws no banners in tests, since they cover the header. */
export async function showNotificationBanners(page: Page): Promise<void> {
  await page.evaluate(key => sessionStorage.setItem(key, 'true'), SHOW_BANNERS_KEY);
}

/** The app reads the permission when a store opens and when it returns to the foreground. */
export async function setNotificationPermission(
  page: Page,
  permission: 'granted' | 'denied' | 'undetermined'
): Promise<void> {
  await page.evaluate(({ key, value }) => sessionStorage.setItem(key, value), {
    key: PERMISSION_KEY,
    value: permission,
  });
}

/** The notifications in the system tray, whether it is expanded or collapsed. */
export function getNotifications(page: Page): Locator {
  return page.locator('#notification-tray button');
}

export async function pressNotification(page: Page, text: string): Promise<void> {
  const notification = getNotifications(page).filter({ hasText: text });
  await notification.evaluate(banner => banner.closest('details')?.setAttribute('open', ''));
  await notification.click();
}
