import type { SystemNotification } from '../../../src/native/notificationServices';

const BANNER_DURATION_MS = 6000;

const TRAY_HTML = `
  <style>
    details { position: fixed; inset: 0 8px auto; z-index: 10000; pointer-events: none; }
    summary, button { pointer-events: auto; cursor: pointer; color: #fff; background: #39424c; }
    summary {
      width: fit-content; margin: 0 auto; padding: 1px 10px; border-radius: 0 0 8px 8px;
      font: 600 11px system-ui;
    }
    button {
      display: grid; gap: 2px; width: 100%; margin-top: 6px; padding: 12px 16px; border: 0;
      border-radius: 18px; box-shadow: 0 6px 24px #0008; font: 14px system-ui; text-align: left;
    }
    button > * { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  </style>
  <details hidden><summary></summary><div></div></details>`;

/** Draws notifications as banners, which collapse into a tab at the top edge as a phone's do. */
export class NotificationTray {
  private readonly details: HTMLDetailsElement;
  private collapseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onPress: (notification: SystemNotification) => void) {
    const host = document.createElement('aside');
    host.id = 'notification-tray';
    const root = host.attachShadow({ mode: 'open' });
    root.innerHTML = TRAY_HTML;
    document.body.append(host);
    this.details = root.lastElementChild as HTMLDetailsElement;
  }

  renderNotifications(notifications: SystemNotification[]): void {
    this.details.hidden = notifications.length === 0;
    this.details.firstElementChild?.replaceChildren(`System tray (${notifications.length})`);
    this.details.lastElementChild?.replaceChildren(
      ...notifications.map(notification => this.createBanner(notification))
    );
  }

  expandBriefly(): void {
    this.details.open = true;
    clearTimeout(this.collapseTimer);
    this.collapseTimer = setTimeout(() => (this.details.open = false), BANNER_DURATION_MS);
  }

  private createBanner(notification: SystemNotification): HTMLElement {
    const banner = document.createElement('button');
    banner.append(
      createTextElement('small', notification.storeName ?? 'Shopbell'),
      createTextElement('strong', notification.title),
      createTextElement('span', notification.body)
    );
    banner.addEventListener('click', () => {
      this.details.open = false;
      this.onPress(notification);
    });
    return banner;
  }
}

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}
