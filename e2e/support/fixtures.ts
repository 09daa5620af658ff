import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import type { Account } from '../../dev/identity/testLogins';
import type { StackSettings } from '../../dev/stack/settings';
import { Device } from './Device';
import { buildAccount, TestStore } from './TestStore';

/** Chromium logs each failed request, which offline and error tests cause on purpose. */
const NETWORK_LOG_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  settings: StackSettings;
  /** Uncaught exceptions and console errors. The test fails unless it is empty at the end. */
  pageErrors: string[];
  /** A new "Fern & Field" whose only member is its admin, Sam Rivera. */
  store: TestStore;
  /** The app in `page`, signed out. */
  device: Device;
  /** `device`, signed in as the admin of `store`. */
  adminDevice: Device;
  /** Opens the app on another device and signs `account` in. */
  openDevice: (account: Account) => Promise<Device>;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError => errors.push(webError.error().stack ?? 'Uncaught exception'));
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_MESSAGE.test(message.text())) {
      errors.push(message.text());
    }
  });
}

function readStackSettings(): StackSettings {
  return JSON.parse(process.env.E2E_STACK_SETTINGS ?? '') as StackSettings;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  settings: ({}, use) => use(readStackSettings()),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, 'uncaught exceptions and console errors').toEqual([]);
    },
    { auto: true },
  ],

  async store({ settings }, use) {
    const store = await TestStore.create(settings, 'Fern & Field', buildAccount('Sam Rivera'));
    await use(store);
    store.disconnectCustomers();
  },

  async device({ page, settings }, use) {
    await use(await Device.launch(page, settings));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async adminDevice({ device, store }, use) {
    await device.signIn(store.admin.account);
    await use(device);
  },

  async openDevice({ browser, settings, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      const device = await Device.launch(await context.newPage(), settings);
      await device.signIn(account);
      return device;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
