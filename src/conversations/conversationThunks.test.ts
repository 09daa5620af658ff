import {
  advanceTime,
  AGENT_ID,
  COLLEAGUE_ID,
  CONVERSATION_ID,
  FakeServer,
  startAppInChat,
  startSignedInApp,
} from '../../test';
import { POLL_INTERVAL_MS } from '../realtime/maintainConnection';
import { selectConversation, selectIsErased, selectUnreadCount } from './conversationSelectors';
import { assignConversation, changeStatus, markRead } from './conversationThunks';

const READ_ROUTE = 'PUT /conversations/:id/read-state';

async function readUpTo(app, sequence) {
  const message = app.server.listMessages(CONVERSATION_ID)[sequence - 1];
  app.dispatch(markRead(CONVERSATION_ID, message, { isForced: false }));
  await advanceTime();
}

const getUnreadCount = app => selectUnreadCount(app.state, CONVERSATION_ID);

describe('read state', () => {
  it('counts the messages after the read position', async () => {
    const app = await startAppInChat(['1', '2', '3']);
    app.server.http.holdNextRequest(READ_ROUTE);

    await readUpTo(app, 2);

    expect(getUnreadCount(app)).toBe(1);
  });

  it('never moves back', async () => {
    const app = await startAppInChat(['1', '2', '3']);
    await readUpTo(app, 3);

    app.server.sockets.publishEvent({
      type: 'read_state.updated',
      conversation_id: CONVERSATION_ID,
      read_message_count: 1,
    });
    await advanceTime();

    expect(getUnreadCount(app)).toBe(0);
  });

  it("follows the agent's other device", async () => {
    const app = await startAppInChat(['1', '2']);

    app.server.markRead(CONVERSATION_ID, 2);
    await advanceTime();

    expect(getUnreadCount(app)).toBe(0);
  });

  it('reaches the server after an offline restart', async () => {
    const app = await startAppInChat(['1', '2']);
    await app.setOnline(false);
    await readUpTo(app, 2);

    await app.restart();
    await app.setOnline(true);

    expect(app.server.readCountById.get(CONVERSATION_ID)).toBe(2);
  });

  it('reaches the server after a failed request', async () => {
    const app = await startAppInChat(['1', '2']);
    app.server.http.failNext(READ_ROUTE, 503);

    await readUpTo(app, 2);
    await advanceTime(POLL_INTERVAL_MS);

    expect(app.server.readCountById.get(CONVERSATION_ID)).toBe(2);
  });

  it('is fetched for an old chat that an event brings into the inbox', async () => {
    const server = new FakeServer();
    server.createConversation({ id: CONVERSATION_ID }, ['1', '2']);
    server.markRead(CONVERSATION_ID, 2);
    await advanceTime(1000);
    Array.from({ length: 50 }, () => server.createConversation());
    const app = await startSignedInApp(server);

    server.createMessage(CONVERSATION_ID);
    await advanceTime();

    expect(getUnreadCount(app)).toBe(1);
  });
});

it('learns who was faster when Take is refused', async () => {
  const app = await startAppInChat();
  app.server.sockets.scheduleDelivery = () => undefined;
  app.server.updateConversation(CONVERSATION_ID, { assignee_id: COLLEAGUE_ID });

  const take = assignConversation(CONVERSATION_ID, { assigneeId: AGENT_ID, isTake: true });

  await expect(app.dispatch(take)).rejects.toMatchObject({ code: 'already_assigned' });
  expect(selectConversation(app.state, CONVERSATION_ID).assignee_id).toBe(COLLEAGUE_ID);
});

it('refuses Close while a reply is unsent', async () => {
  const app = await startAppInChat();
  app.server.http.holdNextRequest('POST /conversations/:id/messages');
  await app.sendMessage(CONVERSATION_ID, 'Unsent');

  const close = changeStatus(CONVERSATION_ID, { status: 'closed' });

  await expect(app.dispatch(close)).rejects.toMatchObject({ code: 'unsent_messages' });
});

it('erases a cached chat that answers 404', async () => {
  const app = await startAppInChat();
  app.server.conversationById.delete(CONVERSATION_ID);

  await app.openConversation(CONVERSATION_ID);

  expect(selectIsErased(app.state, CONVERSATION_ID)).toBe(true);
  expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual([]);
});
