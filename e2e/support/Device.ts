import { expect, type Page, type Route, type WebSocketRoute } from '@playwright/test';

import type { Account } from '../../dev/identity/testLogins';
import type { StackSettings } from '../../dev/stack/settings';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const GOING_AWAY_CODE = 1001;

/** One agent's phone: the preview in a browser context of its own. */
export class Device {
  private readonly sockets = new Set<WebSocketRoute>();
  private isSocketBlocked = false;

  private constructor(
    readonly page: Page,
    private readonly settings: StackSettings
  ) {}

  static async launch(page: Page, settings: StackSettings): Promise<Device> {
    const device = new Device(page, settings);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.routeWebSocket('**/ws', socket => device.forwardSocket(socket));
    await page.addInitScript(overrideOnlineState);
    await page.goto(settings.previewUrl);
    return device;
  }

  /** Completes the identity provider's page, and returns when the app has its session. */
  async signIn({ name, email }: Account): Promise<void> {
    const signInButton = this.page.getByRole('button', { name: 'Continue with work account' });
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), signInButton.click()]);
    await popup.getByLabel('Name').fill(name);
    await popup.getByLabel('Email').fill(email);
    await Promise.all([
      this.page.waitForResponse(`${this.settings.apiUrl}/me`),
      popup.getByRole('button', { name: 'Sign in', exact: true }).click({ noWaitAfter: true }),
    ]);
    await expect(signInButton).toBeHidden();
  }

  /** Restarts the app with its stored data. It also works offline. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Playwright's `setOffline` is not used: it leaves sockets open and blocks the app's own files. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.settings.apiUrl}/**`, abortRequest);
    await this.page.evaluate(setOnlineState, false);
    await this.blockSocket();
  }

  async goOnline(): Promise<void> {
    this.unblockSocket();
    await this.page.unroute(`${this.settings.apiUrl}/**`, abortRequest);
    await this.page.evaluate(setOnlineState, true);
  }

  /** Closes the WebSocket and refuses new ones, while HTTP keeps working. */
  async blockSocket(): Promise<void> {
    this.isSocketBlocked = true;
    await Promise.all([...this.sockets].map(socket => socket.close({ code: GOING_AWAY_CODE })));
    this.sockets.clear();
  }

  unblockSocket(): void {
    this.isSocketBlocked = false;
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      },
      isForeground ? 'visible' : 'hidden'
    );
  }

  private async forwardSocket(socket: WebSocketRoute): Promise<void> {
    if (this.isSocketBlocked) {
      await socket.close({ code: GOING_AWAY_CODE });
    } else {
      socket.connectToServer();
      this.sockets.add(socket);
    }
  }
}

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/** Runs in the page. The state is in session storage, so that it survives a reload. */
function overrideOnlineState(): void {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('isOnline') !== 'false',
  });
}

/** Runs in the page. */
function setOnlineState(isOnline: boolean): void {
  sessionStorage.setItem('isOnline', String(isOnline));
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}
