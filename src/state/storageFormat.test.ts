// Phones in use hold this data. Never edit the fixture: add a migration and a second fixture.

import { buildTwoStoreProfile, CONVERSATION_ID, FakeServer, STORE_ID, TestApp } from '../../test';
import storageV1 from '../../test/fixtures/storageV1.json';
import { selectDraft } from '../drafts/draftsSlice';

async function startOfflineAppWithStorage(entries) {
  const app = new TestApp(new FakeServer(buildTwoStoreProfile()));
  app.server.createConversation({ id: CONVERSATION_ID });
  app.server.refreshTokens.add('stored-token');
  app.services.refreshTokenStorage.token = 'stored-token';
  for (const [key, value] of Object.entries(entries)) {
    app.services.storage.items.set(key, JSON.stringify(value));
  }
  await app.setOnline(false);
  await app.start();
  return app;
}

it('opens the session of version 1', async () => {
  const { state } = await startOfflineAppWithStorage(storageV1);

  expect(state.auth.profile.agent.display_name).toBe('Ana Silva');
  expect(state.auth.activeStoreId).toBe(STORE_ID);
});

it('opens the preferences of version 1', async () => {
  const { state } = await startOfflineAppWithStorage(storageV1);

  expect(state.preferences).toMatchObject({ appearance: 'light', inboxView: { scope: 'mine' } });
});

it('opens a draft of version 1', async () => {
  const { state } = await startOfflineAppWithStorage(storageV1);

  expect(selectDraft(state, CONVERSATION_ID).text).toBe('Let me check');
});

it('sends the outbox of version 1 in the order of its indexes', async () => {
  const app = await startOfflineAppWithStorage(storageV1);

  await app.setOnline(true);

  expect(app.server.listMessages(CONVERSATION_ID).slice(1)).toMatchObject([
    { client_id: 'client-b', body: 'First', attachments: [{ id: 'media-1' }] },
    { client_id: 'client-a', body: 'Second', is_note: true },
  ]);
});

it('deletes a cache of another version', async () => {
  const obsoleteKey = 'shopbell/cache/agent-1/store-1/v0/conversations';
  const app = await startOfflineAppWithStorage({ ...storageV1, [obsoleteKey]: [] });

  await app.setOnline(true);

  expect(app.services.storage.items.has(obsoleteKey)).toBe(false);
});
