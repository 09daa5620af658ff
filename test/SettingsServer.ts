import type { Role } from '../src/api/memberApi';
import type { AutoReply, StoreSettings } from '../src/api/settingsApi';
import type { StoreResource } from '../src/api/socketProtocol';
import {
  buildMembership,
  buildProfile,
  buildStoreSettings,
  generateId,
  getCurrentTime,
  STORE_ID,
} from './builders';
import { FakeServer } from './FakeServer';
import { waitForTransition } from './interactions';

export function buildAutoReply(overrides: Partial<AutoReply> = {}): AutoReply {
  return {
    id: generateId('auto-reply'),
    trigger: 'first_message',
    keyword: null,
    hours: null,
    body: 'Welcome!',
    active: true,
    created_at: getCurrentTime(),
    ...overrides,
  };
}

/** Adds the store's rules to the fake server. */
export class SettingsServer extends FakeServer {
  settings: StoreSettings = buildStoreSettings();
  autoReplies: AutoReply[] = [];

  constructor(role: Role = 'admin') {
    super(buildProfile({ memberships: [buildMembership({ role })] }));
    this.http.setHandler('GET /stores/:id/settings', () => this.settings);
    this.http.setHandler('PATCH /stores/:id/settings', ({ body }) =>
      Object.assign(this.settings, body)
    );
    this.http.setHandler('GET /stores/:id/auto-replies', () => ({ items: this.autoReplies }));
    this.http.setHandler('POST /stores/:id/auto-replies', ({ body }) => {
      this.autoReplies.push(buildAutoReply(body as Partial<AutoReply>));
    });
    this.http.setHandler('PUT /stores/:id/auto-replies/:replyId', ({ body, params }) => {
      Object.assign(this.autoReplies.find(({ id }) => id === params.replyId) ?? {}, body);
    });
    this.http.setHandler('GET /stores/:id/invites', () => ({ items: [] }));
    this.http.setHandler('GET /time-zones', () => ({ items: [] }));
  }

  /** Tells the app that another admin changed `resource`. */
  async publishChange(resource: StoreResource): Promise<void> {
    this.sockets.publishEvent({ type: 'store.updated', store_id: STORE_ID, resource });
    await waitForTransition();
  }
}
