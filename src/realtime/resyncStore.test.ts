import {
  advanceTime,
  AGENT_ID,
  buildConversation,
  COLLEAGUE_ID,
  CONVERSATION_ID,
  FakeServer,
  getCurrentTime,
  startAppInChat,
  startSignedInApp,
} from '../../test';
import { selectConversation, selectInboxIds } from '../conversations/conversationSelectors';
import { changeInboxView } from '../conversations/inboxThunks';
import { selectDisplayedMessages } from '../messages/threadSelectors';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './AgentSocket';
import { selectClockOffsetMs, selectIsOffline, selectIsSubscribed } from './connectionSlice';
import { POLL_INTERVAL_MS } from './maintainConnection';

const INBOX_ROUTE = 'GET /stores/:id/conversations';

/** The open socket stays open and receives nothing more. Later sockets work. */
function stallSocket({ server, services }) {
  const stalledSocket = services.sockets.at(-1);
  const { scheduleDelivery } = server.sockets;
  server.sockets.scheduleDelivery = (deliver, socket) =>
    socket !== stalledSocket && scheduleDelivery(deliver, socket);
}

describe('events', () => {
  it('keeps one row at revision 3 when revisions 3, 2 and 3 arrive', async () => {
    const app = await startSignedInApp();
    await advanceTime(1);

    for (const revision of [3, 2, 3]) {
      const conversation = buildConversation({ revision, last_sequence: revision });
      app.server.sockets.publishEvent({ type: 'conversation.updated', conversation });
      await advanceTime();
      expect(selectConversation(app.state, CONVERSATION_ID).revision).toBe(3);
    }

    expect(selectInboxIds(app.state)).toEqual([CONVERSATION_ID]);
  });

  it.each([
    ['leaves', AGENT_ID, COLLEAGUE_ID, []],
    ['enters', COLLEAGUE_ID, AGENT_ID, [CONVERSATION_ID]],
  ])('a reassigned chat %s Mine', async (_, previousAssigneeId, assigneeId, expectedIds) => {
    const server = new FakeServer();
    server.createConversation({ id: CONVERSATION_ID, assignee_id: previousAssigneeId });
    const app = await startSignedInApp(server);
    app.dispatch(changeInboxView({ scope: 'mine' }));
    await advanceTime();

    server.updateConversation(CONVERSATION_ID, { assignee_id: assigneeId });
    await advanceTime();

    expect(selectInboxIds(app.state)).toEqual(expectedIds);
  });

  it('does not restore an erased chat from a late event', async () => {
    const app = await startAppInChat();
    const conversation = { ...app.server.getConversation(CONVERSATION_ID), revision: 99 };

    app.server.eraseConversation(CONVERSATION_ID);
    app.server.sockets.publishEvent({ type: 'conversation.updated', conversation });
    await advanceTime();

    expect(selectConversation(app.state, CONVERSATION_ID)).toBeUndefined();
  });

  it("measures the server's clock", async () => {
    const app = await startSignedInApp();
    const server_time = new Date(Date.now() + 3_600_000).toISOString();

    app.server.sockets.publishEvent({ type: 'subscribed', store_id: 'store-1', server_time });
    await advanceTime();

    expect(selectClockOffsetMs(app.state)).toBe(3_600_000);
  });
});

describe('reconnection', () => {
  it('applies an edit, a deletion and a pin that happened offline', async () => {
    const app = await startAppInChat(['1', '2', '3']);
    const [first, second, third] = app.server.listMessages(CONVERSATION_ID);
    await app.setOnline(false);
    app.server.updateMessage(first.id, { body: 'Edited' });
    app.server.updateMessage(second.id, { body: null, deleted: true });
    app.server.updateMessage(third.id, { pinned: true, pinned_at: getCurrentTime() });

    await app.setOnline(true);

    expect(selectDisplayedMessages(app.state, CONVERSATION_ID)).toMatchObject([
      { body: 'Edited' },
      { deleted: true },
      { pinned: true },
    ]);
  });

  it('fetches a missed message although a later event arrived first', async () => {
    const app = await startAppInChat(['1']);
    await app.setOnline(false);
    app.server.createMessage(CONVERSATION_ID, { body: '2' });
    app.server.http.failNext('GET /conversations/:id/messages', 503);
    await app.setOnline(true);

    app.server.createMessage(CONVERSATION_ID, { body: '3' });
    await advanceTime(POLL_INTERVAL_MS);

    expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual(['1', '2', '3']);
  });

  it('removes a chat that was erased offline from state and storage', async () => {
    const server = new FakeServer();
    server.createConversation({ id: CONVERSATION_ID });
    const app = await startSignedInApp(server);
    await app.setOnline(false);
    server.eraseConversation(CONVERSATION_ID);
    await advanceTime(60_000);

    await app.restart();
    await app.setOnline(true);
    await advanceTime(1000);

    expect(JSON.stringify([app.state, [...app.services.storage.items]])).not.toContain('Maya');
  });

  it('removes a cached row that left the view offline', async () => {
    const server = new FakeServer();
    const { id } = server.createConversation({ assignee_id: AGENT_ID });
    server.markRead(id, 1);
    const app = await startSignedInApp(server);
    app.dispatch(changeInboxView({ scope: 'mine' }));
    await app.setOnline(false);
    server.updateConversation(id, { assignee_id: COLLEAGUE_ID });

    await app.setOnline(true);

    expect(selectInboxIds(app.state)).toEqual([]);
  });

  it('detects a socket that drops frames, and fetches the missed chat', async () => {
    const app = await startSignedInApp();
    stallSocket(app);
    const { id } = app.server.createConversation();

    await advanceTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
    expect(selectIsSubscribed(app.state)).toBe(false);
    await advanceTime(1000);

    expect(selectInboxIds(app.state)).toEqual([id]);
  });

  it('keeps one socket while its heartbeat is answered', async () => {
    const app = await startSignedInApp();

    await advanceTime(10 * HEARTBEAT_INTERVAL_MS);

    expect(app.services.sockets).toHaveLength(1);
  });

  it('shows a message once that arrived while the app was suspended', async () => {
    const app = await startAppInChat();
    await app.setForeground(false);
    stallSocket(app);
    app.server.createMessage(CONVERSATION_ID, { body: 'Announced' });

    await app.setForeground(true);
    await app.openConversation(CONVERSATION_ID);

    expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual(['Hello', 'Announced']);
  });

  it('backs off while connections fail', async () => {
    const app = await startSignedInApp();

    app.server.setReachable(false);
    await advanceTime(60_000);

    expect(app.services.sockets.length).toBeGreaterThan(5);
    expect(app.services.sockets.length).toBeLessThan(20);
  });
});

describe('polling', () => {
  it('fetches new chats and leaves the offline state while only HTTP works', async () => {
    const app = await startSignedInApp();
    app.server.setReachable(false);
    await advanceTime(POLL_INTERVAL_MS);
    expect(selectIsOffline(app.state)).toBe(true);
    const { id } = app.server.createConversation();

    app.server.http.isReachable = true;
    await advanceTime(POLL_INTERVAL_MS);

    expect(selectInboxIds(app.state)).toEqual([id]);
    expect(selectIsOffline(app.state)).toBe(false);
  });

  it('requests nothing while the socket works', async () => {
    const app = await startSignedInApp();
    const requestCount = app.server.http.listRequests(INBOX_ROUTE).length;

    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(app.server.http.listRequests(INBOX_ROUTE)).toHaveLength(requestCount);
  });
});
