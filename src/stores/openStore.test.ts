import {
  advanceTime,
  buildMember,
  buildTwoStoreProfile,
  CONVERSATION_ID,
  FakeServer,
  OTHER_STORE_ID,
  startAppInChat,
  STORE_ID,
} from '../../test';
import { selectInboxIds } from '../conversations/conversationSelectors';
import { loadInbox } from '../conversations/inboxThunks';
import { memberQueries } from './memberQueries';
import { openStore } from './openStore';

const OTHER_CONVERSATION_ID = 'other-store-conversation';
const { listMembers } = memberQueries.endpoints;

function startAppWithTwoStores() {
  const server = new FakeServer(buildTwoStoreProfile());
  server.createConversation({ id: OTHER_CONVERSATION_ID, store_id: OTHER_STORE_ID });
  return startAppInChat(['Hello'], server);
}

async function switchStore(app, storeId) {
  await app.dispatch(openStore(storeId));
  await advanceTime();
}

it("shows the new store's chats and none of the previous store's events", async () => {
  const app = await startAppWithTwoStores();

  await switchStore(app, OTHER_STORE_ID);
  app.server.createMessage(CONVERSATION_ID);
  await advanceTime();

  expect(Object.keys(app.state.conversations.byId)).toEqual([OTHER_CONVERSATION_ID]);
});

it("ignores the previous store's late response", async () => {
  const app = await startAppWithTwoStores();
  const releaseResponse = app.server.http.holdNextResponse('GET /stores/:id/conversations');
  app.dispatch(loadInbox()).catch(() => undefined);
  await advanceTime();

  await switchStore(app, OTHER_STORE_ID);
  releaseResponse();
  await advanceTime();

  expect(Object.keys(app.state.conversations.byId)).toEqual([OTHER_CONVERSATION_ID]);
});

it("shows a store's own cache when switching back offline", async () => {
  const app = await startAppWithTwoStores();
  await switchStore(app, OTHER_STORE_ID);
  await app.setOnline(false);

  await switchStore(app, STORE_ID);

  expect(selectInboxIds(app.state)).toEqual([CONVERSATION_ID]);
});

it('opens the last active store after a restart', async () => {
  const app = await startAppWithTwoStores();
  await switchStore(app, OTHER_STORE_ID);

  await app.restart();

  expect(app.state.auth.activeStoreId).toBe(OTHER_STORE_ID);
});

it('keeps caching the active store after a request to open a foreign one', async () => {
  const app = await startAppWithTwoStores();
  await switchStore(app, 'foreign-store');
  app.server.createMessage(CONVERSATION_ID, { body: 'Later' });
  await app.setOnline(false);
  await app.setOnline(true);
  await app.setOnline(false);

  await app.restart();

  expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual(['Hello', 'Later']);
});

describe('a cached query', () => {
  async function restartOfflineWithCachedMembers() {
    const app = await startAppInChat();
    await app.dispatch(listMembers.initiate(STORE_ID));
    await app.setOnline(false);
    await app.restart();
    void app.dispatch(listMembers.initiate(STORE_ID));
    return app;
  }

  it('has its data offline', async () => {
    const app = await restartOfflineWithCachedMembers();

    expect(listMembers.select(STORE_ID)(app.state).data).toHaveLength(2);
  });

  it('is refetched after the connection returns', async () => {
    const app = await restartOfflineWithCachedMembers();
    const items = [buildMember({ display_name: 'Renamed' })];
    app.server.http.setHandler('GET /stores/:id/members', () => ({ items }));

    await app.setOnline(true);

    expect(listMembers.select(STORE_ID)(app.state).data).toEqual(items);
  });
});
