import type { Page } from '@playwright/test';

/** Leaves matching requests unanswered until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp): Promise<() => void> {
  let releaseRequests: () => void = () => undefined;
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(url, route => released.then(() => route.fallback()));
  return releaseRequests;
}
