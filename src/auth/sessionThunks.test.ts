import {
  advanceTime,
  buildProfile,
  buildTwoStoreProfile,
  COLLEAGUE_ID,
  CONVERSATION_ID,
  FakeServer,
  startAppInChat,
  STORE_ID,
  TestApp,
} from '../../test';
import { selectInboxIds } from '../conversations/conversationSelectors';
import { loadInbox } from '../conversations/inboxThunks';
import { selectIsOffline } from '../realtime/connectionSlice';
import { DEVICE_PREFIX } from '../state/storageFormat';
import { memberQueries } from '../stores/memberQueries';
import { signIn, signOut } from './sessionThunks';

const listStoredKeys = app => [...app.services.storage.items.keys()];

/** The first send stays in flight and never reaches the server. */
async function startAppWithUnsentMessage() {
  const app = await startAppInChat();
  app.server.http.holdNextRequest('POST /conversations/:id/messages');
  await app.sendMessage(CONVERSATION_ID, 'Unsent reply');
  app.changeDraft(CONVERSATION_ID, { text: 'Unsent draft' });
  await advanceTime(1000);
  return app;
}

async function signInAsColleague(app) {
  app.server.profile = buildProfile({ agent: { ...buildProfile().agent, id: COLLEAGUE_ID } });
  await app.dispatch(signIn());
  await advanceTime(10_000);
}

async function expireSession(app) {
  app.server.endSession();
  await advanceTime(1000);
}

describe('sign-in', () => {
  it.each([
    ['opens the only store', buildProfile(), STORE_ID],
    ['leaves the choice between two stores', buildTwoStoreProfile(), null],
    ['opens no store without a membership', buildProfile({ memberships: [] }), null],
  ])('%s', async (_, profile, activeStoreId) => {
    const app = new TestApp(new FakeServer(profile));
    await app.start();

    await app.dispatch(signIn());

    expect(app.state.auth).toMatchObject({ profile, activeStoreId, signInStatus: 'idle' });
  });

  it('reports a cancellation', async () => {
    const app = new TestApp();
    await app.start();
    app.services.identityProvider.result = null;

    await app.dispatch(signIn());

    expect(app.state.auth.signInStatus).toBe('cancelled');
  });

  it("reports the code of the server's refusal", async () => {
    const app = new TestApp();
    await app.start();
    app.server.http.failNext('POST /auth/session', 401, 'sign_in_failed');

    await app.dispatch(signIn());

    expect(app.state.auth).toMatchObject({
      signInStatus: 'failed',
      signInErrorCode: 'sign_in_failed',
    });
  });
});

describe('restart', () => {
  it('shows saved chats and the offline state with an expired access token', async () => {
    const app = await startAppInChat();
    app.server.accessTokens.clear();
    app.server.setReachable(false);

    await app.restart();

    expect(selectInboxIds(app.state)).toEqual([CONVERSATION_ID]);
    expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual(['Hello']);
    expect(selectIsOffline(app.state)).toBe(true);
  });

  it('opens the only store offline when it was never opened before', async () => {
    const app = await startAppInChat();
    await app.setOnline(false);
    app.services.storage.items.delete(`${DEVICE_PREFIX}activeStoreId`);

    await app.restart();

    expect(app.state.auth.activeStoreId).toBe(STORE_ID);
  });

  it('asks for sign-in when the keychain has lost the token', async () => {
    const app = await startAppInChat();
    app.services.refreshTokenStorage.token = null;

    await app.restart();

    expect(app.state.auth).toMatchObject({ profile: null, signInStatus: 'expired' });
  });
});

describe('sign-out', () => {
  it('ends the server session', async () => {
    const app = await startAppInChat();

    await app.dispatch(signOut());
    await advanceTime();

    expect(app.server.refreshTokens.size).toBe(0);
  });

  it('erases everything but the preferences, also offline', async () => {
    const app = await startAppWithUnsentMessage();
    await app.setOnline(false);

    await app.dispatch(signOut());
    await advanceTime(2000);

    expect(listStoredKeys(app)).toEqual([`${DEVICE_PREFIX}preferences`]);
    expect(app.services.refreshTokenStorage.token).toBeNull();
  });

  it('stores nothing of a change made just before it', async () => {
    const app = await startAppInChat();

    app.changeDraft(CONVERSATION_ID, { text: 'Last keystroke' });
    await app.dispatch(signOut());
    await advanceTime(2000);

    expect(listStoredKeys(app)).toEqual([`${DEVICE_PREFIX}preferences`]);
  });

  it('erases the unsent messages before the profile', async () => {
    const app = await startAppWithUnsentMessage();
    const removeItem = jest.spyOn(app.services.storage, 'removeItem');

    await app.dispatch(signOut());
    await advanceTime();

    const keys = removeItem.mock.calls.map(([key]) => key);
    expect(keys.findIndex(key => key.includes('/outbox/'))).toBeLessThan(
      keys.indexOf(`${DEVICE_PREFIX}profile`)
    );
  });

  it('ignores a response that arrives afterwards', async () => {
    const app = await startAppInChat();
    const releaseResponse = app.server.http.holdNextResponse('GET /stores/:id/conversations');
    app.dispatch(loadInbox()).catch(() => undefined);
    await advanceTime();

    await app.dispatch(signOut());
    releaseResponse();
    await advanceTime();

    expect(app.state.conversations.byId).toEqual({});
  });

  it('clears cached queries when the keychain fails', async () => {
    const app = await startAppInChat();
    await app.dispatch(memberQueries.endpoints.listMembers.initiate(STORE_ID));
    jest.spyOn(app.services.refreshTokenStorage, 'deleteToken').mockRejectedValue(new Error());

    await app.dispatch(signOut());

    expect(app.state.resources.queries).toEqual({});
  });
});

describe('expired session', () => {
  it("sends the outbox after the same agent's next sign-in", async () => {
    const app = await startAppWithUnsentMessage();
    await expireSession(app);
    expect(app.state.auth.signInStatus).toBe('expired');

    await app.restart();
    await app.dispatch(signIn());
    await advanceTime();

    expect(app.server.listAgentBodies(CONVERSATION_ID)).toEqual(['Unsent reply']);
    expect(app.state.drafts[CONVERSATION_ID].text).toBe('Unsent draft');
  });

  it('erases the cached chats', async () => {
    const app = await startAppWithUnsentMessage();

    await expireSession(app);

    expect(listStoredKeys(app).filter(key => key.includes('/cache/'))).toEqual([]);
  });
});

it.each([
  ['signs out', app => app.dispatch(signOut())],
  ['loses the session', expireSession],
])("shows and sends nothing of A's when A %s and B signs in", async (_, endSession) => {
  const app = await startAppWithUnsentMessage();
  await endSession(app);

  await signInAsColleague(app);

  const remainingData = [app.state, [...app.services.storage.items]];
  expect(JSON.stringify(remainingData)).not.toContain('Unsent');
  expect(app.server.listMessages(CONVERSATION_ID)).toHaveLength(1);
});
