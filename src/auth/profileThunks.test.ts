import {
  advanceTime,
  buildProfile,
  buildTwoStoreProfile,
  CONVERSATION_ID,
  FakeServer,
  OTHER_STORE_ID,
  startAppInChat,
  startSignedInApp,
  STORE_ID,
} from '../../test';
import { openStore } from '../stores/openStore';

const startAppWithTwoStores = () =>
  startAppInChat(['Hello'], new FakeServer(buildTwoStoreProfile()));

it('leaves a revoked store, and names it instead of opening the remaining one', async () => {
  const app = await startAppWithTwoStores();

  app.server.revokeMembership(STORE_ID);
  await advanceTime();

  expect(app.state.auth).toMatchObject({ activeStoreId: null, revokedStoreName: 'Fern & Field' });
});

it("erases a revoked store's chats, drafts and unsent messages", async () => {
  const app = await startAppWithTwoStores();
  await app.setOnline(false);
  await app.sendMessage(CONVERSATION_ID, 'Unsent reply');
  app.changeDraft(CONVERSATION_ID, { text: 'Unsent draft' });
  await advanceTime(1000);

  app.server.revokeMembership(STORE_ID);
  await app.setOnline(true);
  await advanceTime(2000);

  const remainingData = [app.state, [...app.services.storage.items]];
  expect(JSON.stringify(remainingData)).not.toContain(CONVERSATION_ID);
});

it('detects a revocation by a 403 while the socket is blocked', async () => {
  const app = await startAppInChat();
  app.server.sockets.isReachable = false;
  app.server.sockets.closeSockets();
  app.server.revokeMembership(STORE_ID);

  await app.sendMessage(CONVERSATION_ID, 'Refused');

  expect(app.state.auth.activeStoreId).toBeNull();
});

it('stays in the active store when another one is revoked', async () => {
  const app = await startAppWithTwoStores();
  await app.dispatch(openStore(OTHER_STORE_ID));

  app.server.revokeMembership(STORE_ID);
  await advanceTime(2000);

  expect(app.state.auth.activeStoreId).toBe(OTHER_STORE_ID);
  expect([...app.services.storage.items.keys()].join()).not.toContain(STORE_ID);
});

it('finds a new invite on return to the foreground', async () => {
  const app = await startSignedInApp(new FakeServer(buildProfile({ memberships: [] })));
  await app.setForeground(false);
  app.server.profile = buildProfile();

  await app.setForeground(true);

  expect(app.state.auth.activeStoreId).toBe(STORE_ID);
});
