import {
  advanceTime,
  buildNumberedBodies,
  CONVERSATION_ID,
  startAppInChat,
  STORE_ID,
} from '../../test';
import { signIn } from '../auth/sessionThunks';
import { selectInboxIds } from '../conversations/conversationSelectors';
import { changeInboxView } from '../conversations/inboxThunks';
import { loadOlderMessages } from '../messages/threadThunks';
import { selectHasStorageFailed } from '../realtime/connectionSlice';
import { CACHES_ROOT } from './storageFormat';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const listCacheKeys = ({ services }) =>
  [...services.storage.items.keys()].filter(key => key.startsWith(CACHES_ROOT));
const listUnsentBodies = app => app.state.outbox.items.map(({ body }) => body);

function rejectWrites({ services: { storage } }, isRejected) {
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key, value) =>
    isRejected(key, value) ? Promise.reject(new Error('Write refused')) : setItem(key, value);
}

async function startOfflineAppWithUnsentMessage() {
  const app = await startAppInChat();
  await app.setOnline(false);
  await app.sendMessage(CONVERSATION_ID, 'Unsent');
  await advanceTime(1000);
  return app;
}

describe('writing', () => {
  it('keeps session and outbox when a long history meets a limit of 2 MB a value', async () => {
    const app = await startAppInChat(Array(200).fill('😀'.repeat(4000)));
    rejectWrites(app, (_, value) => Buffer.byteLength(value) > MAX_VALUE_BYTES);
    for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) {
      await app.dispatch(loadOlderMessages(CONVERSATION_ID));
    }
    await app.setOnline(false);
    await app.sendMessage(CONVERSATION_ID, 'Unsent');

    await app.restart();

    expect(app.state.auth.activeStoreId).toBe(STORE_ID);
    expect(listUnsentBodies(app)).toEqual(['Unsent']);
  });

  it('caches only the newest page of a chat', async () => {
    const bodies = buildNumberedBodies(80);
    const app = await startAppInChat(bodies);
    await app.dispatch(loadOlderMessages(CONVERSATION_ID));
    await app.setOnline(false);

    await app.restart();

    expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual(bodies.slice(-50));
  });

  it('writes the cache at once when the app enters the background', async () => {
    const app = await startAppInChat();

    await app.setForeground(false);

    expect(listCacheKeys(app).join()).toContain(`thread/${CONVERSATION_ID}`);
  });

  it('writes only the draft on a keystroke', async () => {
    const app = await startAppInChat();
    app.changeDraft(CONVERSATION_ID, { text: 'a' });
    await advanceTime(1000);
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    app.changeDraft(CONVERSATION_ID, { text: 'ab' });
    await advanceTime(1000);

    expect(setItem.mock.calls).toEqual([[expect.stringContaining('/draft/'), expect.any(String)]]);
  });

  it('deletes the cache to store the outbox when storage is full', async () => {
    const app = await startOfflineAppWithUnsentMessage();
    rejectWrites(app, key => key.includes('/outbox/') && listCacheKeys(app).length > 0);

    await app.sendMessage(CONVERSATION_ID, 'Second');
    await app.restart();

    expect(listUnsentBodies(app)).toEqual(['Unsent', 'Second']);
  });

  it('still sends when nothing can be written', async () => {
    const app = await startAppInChat();
    app.services.storage.writeError = new Error('Disk full');

    await app.sendMessage(CONVERSATION_ID, 'Sent anyway');

    expect(app.server.listAgentBodies(CONVERSATION_ID)).toEqual(['Sent anyway']);
  });

  it('reports a failed write until a later one succeeds', async () => {
    const app = await startOfflineAppWithUnsentMessage();
    app.services.storage.writeError = new Error('Disk full');
    await app.sendMessage(CONVERSATION_ID, 'Second');
    expect(selectHasStorageFailed(app.state)).toBe(true);

    app.services.storage.writeError = null;
    await app.sendMessage(CONVERSATION_ID, 'Third');

    expect(selectHasStorageFailed(app.state)).toBe(false);
  });
});

describe('reading', () => {
  it('restores the inbox view', async () => {
    const app = await startAppInChat();
    const view = { scope: 'mine', unread: true, sort: 'oldest' } as const;
    app.dispatch(changeInboxView(view));

    await app.restart();

    expect(app.state.preferences.inboxView).toMatchObject(view);
  });

  it('keeps the outbox when the cache is corrupt', async () => {
    const app = await startOfflineAppWithUnsentMessage();
    listCacheKeys(app).forEach(key => app.services.storage.items.set(key, '{"byId":'));

    await app.restart();

    expect(selectInboxIds(app.state)).toEqual([]);
    expect(listUnsentBodies(app)).toEqual(['Unsent']);
  });

  it.each(['getAllKeys', 'getItem'] as const)('recovers when %s fails briefly', async method => {
    const app = await startOfflineAppWithUnsentMessage();
    const read = jest.spyOn(app.services.storage, method).mockRejectedValue(new Error('Busy'));
    await app.restart();

    read.mockRestore();
    await advanceTime(1000);

    expect(listUnsentBodies(app)).toEqual(['Unsent']);
  });

  it('keeps the outbox for the next sign-in when storage stays unreadable', async () => {
    const app = await startOfflineAppWithUnsentMessage();
    const read = jest.spyOn(app.services.storage, 'getAllKeys').mockRejectedValue(new Error());
    await app.restart();
    await advanceTime(1000);
    expect(app.state.auth).toMatchObject({ isRestored: true, signInStatus: 'failed' });

    read.mockRestore();
    await app.setOnline(true);
    await app.dispatch(signIn());
    await advanceTime();

    expect(app.server.listAgentBodies(CONVERSATION_ID)).toEqual(['Unsent']);
  });
});
