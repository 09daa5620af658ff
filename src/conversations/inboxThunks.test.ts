import { advanceTime, AGENT_ID, FakeServer, startSignedInApp } from '../../test';
import { resyncStore } from '../realtime/resyncStore';
import {
  selectInboxIds,
  selectInboxRequest,
  selectMyUnreadConversationCount,
  selectUnreadConversationCount,
} from './conversationSelectors';
import { changeInboxView, loadNextInboxPage, markAllRead } from './inboxThunks';

const INBOX_ROUTE = 'GET /stores/:id/conversations';

/** Returns the ids in the order of Newest. Every chat is unread. */
async function startAppWithChats(count) {
  const server = new FakeServer();
  const ids = Array.from({ length: count }, () => server.createConversation().id).reverse();
  await advanceTime(1000);
  return { app: await startSignedInApp(server), ids, server };
}

it('lists one page although more chats are cached for the unread badge', async () => {
  const { app, ids } = await startAppWithChats(70);

  expect(selectInboxIds(app.state)).toEqual(ids.slice(0, 50));
  expect(selectUnreadConversationCount(app.state)).toBe(70);
});

it('appends the next page', async () => {
  const { app, ids } = await startAppWithChats(70);

  await app.dispatch(loadNextInboxPage());

  expect(selectInboxIds(app.state)).toEqual(ids);
});

it('keeps the loaded pages through a resync', async () => {
  const { app, ids } = await startAppWithChats(70);
  await app.dispatch(loadNextInboxPage());

  await app.dispatch(resyncStore());

  expect(selectInboxIds(app.state)).toEqual(ids);
});

it('moves a chat from an unloaded page to the top when its customer writes', async () => {
  const { app, ids, server } = await startAppWithChats(120);

  server.createMessage(ids[119]);
  await advanceTime();

  expect(selectInboxIds(app.state)).toEqual([ids[119], ...ids.slice(0, 50)]);
});

it('keeps its rows and stores the error when a page fails', async () => {
  const { app, server } = await startAppWithChats(70);
  server.http.failNext(INBOX_ROUTE, 503, 'database_unavailable');

  await expect(app.dispatch(loadNextInboxPage())).rejects.toThrow();

  expect(selectInboxIds(app.state)).toHaveLength(50);
  expect(selectInboxRequest(app.state).errorCode).toBe('database_unavailable');
});

it("ignores the previous view's late page", async () => {
  const { app, ids, server } = await startAppWithChats(70);
  const releaseResponse = server.http.holdNextResponse(INBOX_ROUTE);
  app.dispatch(changeInboxView({ sort: 'latest' }));
  await advanceTime();

  app.dispatch(changeInboxView({ sort: 'oldest' }));
  await advanceTime();
  releaseResponse();
  await advanceTime();

  expect(selectInboxIds(app.state)).toEqual(ids.slice(-50).reverse());
});

it('filters the cache when the view changes offline', async () => {
  const { app, ids, server } = await startAppWithChats(3);
  server.updateConversation(ids[1], { assignee_id: AGENT_ID });
  await advanceTime();
  await app.setOnline(false);

  app.dispatch(changeInboxView({ scope: 'mine' }));
  await advanceTime();

  expect(selectInboxIds(app.state)).toEqual([ids[1]]);
});

it("counts the agent's unread chats beyond the first hundred", async () => {
  const { app, ids, server } = await startAppWithChats(120);
  await app.setOnline(false);
  server.updateConversation(ids[119], { assignee_id: AGENT_ID });

  await app.setOnline(true);

  expect(selectMyUnreadConversationCount(app.state)).toBe(1);
});

it('leaves a message unread that arrives during Mark all as read', async () => {
  const { app, ids, server } = await startAppWithChats(3);
  const releaseResponse = server.http.holdNextResponse('PUT /stores/:id/read-state');
  void app.dispatch(markAllRead());
  await advanceTime();

  server.createMessage(ids[0]);
  await advanceTime();
  releaseResponse();
  await advanceTime();

  expect(selectUnreadConversationCount(app.state)).toBe(1);
});
