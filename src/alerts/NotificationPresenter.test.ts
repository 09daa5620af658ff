import {
  advanceTime,
  buildMembership,
  buildProfile,
  CONVERSATION_ID,
  FakeServer,
  OTHER_STORE_ID,
  startSignedInApp,
  STORE_ID,
} from '../../test';
import { buildAlert, buildPush, serveAlerts } from '../../test/alertBuilders';
import { signOut } from '../auth/sessionThunks';
import { alertQueries } from './alertQueries';
import { NotificationPresenter } from './NotificationPresenter';

let app;
let server;
let stopPresenter;

beforeEach(async () => {
  const otherMembership = buildMembership({
    store_id: OTHER_STORE_ID,
    store_name: 'Copper Kettle',
  });
  server = new FakeServer(buildProfile({ memberships: [buildMembership(), otherMembership] }));
  server.createConversation({ id: CONVERSATION_ID });
  app = await startSignedInApp(server);
  startPresenter();
});

function startPresenter() {
  const { pushGateway, notificationCenter } = app.services;
  stopPresenter = new NotificationPresenter(app.store, pushGateway, notificationCenter).start();
}

async function emitPush(overrides) {
  const push = buildPush(overrides);
  app.services.pushGateway.emitPush(push);
  await advanceTime();
  return push;
}

function listNotifications() {
  return [...app.services.notificationCenter.notifications.values()];
}

function listAcknowledgedIds() {
  const frames = app.services.sockets.flatMap(({ sentFrames }) => sentFrames);
  return frames.filter(({ type }) => type === 'ack').map(({ id }) => id);
}

describe('display', () => {
  it("keeps one notification per conversation, with the latest push's text", async () => {
    app.services.pushGateway.playScript([
      { delayMs: 0, push: buildPush({ preview: 'First' }) },
      { delayMs: 0, push: buildPush({ preview: 'Other', conversation_id: 'conversation-2' }) },
      { delayMs: 1000, push: buildPush({ preview: 'Second', customer_message_count: 2 }) },
    ]);
    await advanceTime(1000);

    expect(listNotifications().map(({ body }) => body)).toEqual(['Second', 'Other']);
  });

  it('names the store for an agent who has several', async () => {
    await emitPush({ store_id: OTHER_STORE_ID });

    expect(listNotifications()).toMatchObject([{ storeName: 'Copper Kettle' }]);
  });

  it('shows nothing for the chat on screen', async () => {
    await app.openConversation(CONVERSATION_ID);

    await emitPush();

    expect(listNotifications()).toEqual([]);
  });

  it('notifies about the open chat while the app is in the background', async () => {
    await app.openConversation(CONVERSATION_ID);
    app.services.lifecycle.setValue(false);

    await emitPush();

    expect(listNotifications()).toHaveLength(1);
  });

  it.each(['agent_delay', 'customer_idle', 'assignment'])(
    'shows kind=%s for a chat that the agent has read',
    async kind => {
      server.markRead(CONVERSATION_ID, 1);
      await advanceTime();

      await emitPush({ kind });

      expect(listNotifications()).toHaveLength(1);
    }
  );
});

describe('cancellation', () => {
  it.each([
    ['the chat is opened', () => app.openConversation(CONVERSATION_ID)],
    ['another device reads the chat', () => server.markRead(CONVERSATION_ID, 1)],
    ['the customer is erased', () => server.eraseConversation(CONVERSATION_ID)],
    ['the agent signs out', () => app.dispatch(signOut())],
    ['the membership is revoked', () => server.revokeMembership(STORE_ID)],
  ])('clears the notification when %s', async (_, causeChange) => {
    await emitPush();

    await causeChange();
    await advanceTime();

    expect(listNotifications()).toEqual([]);
  });

  it('keeps the notification when only an earlier message is read', async () => {
    await emitPush({ customer_message_count: 2 });

    server.markRead(CONVERSATION_ID, 1);
    await advanceTime();

    expect(listNotifications()).toHaveLength(1);
  });

  it("clears a timer's notification when its alert is read", async () => {
    const { id } = await emitPush({ kind: 'agent_delay' });

    serveAlerts(server, [buildAlert({ id, kind: 'agent_delay', read: true })]);
    await app.dispatch(alertQueries.endpoints.listAlerts.initiate(STORE_ID));
    await advanceTime();

    expect(listNotifications()).toEqual([]);
  });

  it('clears a notification whose chat was read while the app was not running', async () => {
    await emitPush();
    stopPresenter();
    server.markRead(CONVERSATION_ID, 1);

    await app.restart();
    startPresenter();
    await advanceTime();

    expect(listNotifications()).toEqual([]);
  });

  it('keeps a new push that arrives as the previous message is read', async () => {
    await emitPush();

    app.services.pushGateway.emitPush(buildPush({ preview: 'Second', customer_message_count: 2 }));
    server.markRead(CONVERSATION_ID, 1);
    await advanceTime();

    expect(listNotifications()).toMatchObject([{ body: 'Second' }]);
  });
});

describe('acknowledgement', () => {
  it('acknowledges a displayed push', async () => {
    app.services.lifecycle.setValue(false);

    const { id } = await emitPush({ kind: 'critical' });

    expect(listAcknowledgedIds()).toEqual([id]);
  });

  it('acknowledges without permission while the tab badge is visible', async () => {
    app.services.pushGateway.permission = 'denied';

    const { id } = await emitPush({ kind: 'critical' });

    expect(listAcknowledgedIds()).toEqual([id]);
  });

  it('does not acknowledge without permission in the background', async () => {
    app.services.pushGateway.permission = 'denied';
    app.services.lifecycle.setValue(false);

    await emitPush({ kind: 'critical' });

    expect(listAcknowledgedIds()).toEqual([]);
  });

  it("does not acknowledge another store's push without permission", async () => {
    app.services.pushGateway.permission = 'denied';

    await emitPush({ kind: 'critical', store_id: OTHER_STORE_ID });

    expect(listAcknowledgedIds()).toEqual([]);
  });

  it('acknowledges only the pushes that the system accepted', async () => {
    jest
      .spyOn(app.services.notificationCenter, 'displayNotification')
      .mockRejectedValueOnce(new Error('Notification service is unavailable'));

    await emitPush();
    const { id } = await emitPush();

    expect(listAcknowledgedIds()).toEqual([id]);
  });
});
