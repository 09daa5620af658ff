import { act } from '@testing-library/react-native';

import { signIn } from '../src/auth/sessionThunks';
import { draftChanged, type DraftContent } from '../src/drafts/draftsSlice';
import { selectDisplayedMessages } from '../src/messages/threadSelectors';
import { threadOpened } from '../src/messages/threadsSlice';
import { resyncConversation } from '../src/messages/threadThunks';
import type { Services } from '../src/native/services';
import { queueDraft } from '../src/outbox/outboxThunks';
import { createRuntime } from '../src/state/createRuntime';
import type { AppDispatch, AppStore, RootState } from '../src/state/store';
import { requireActiveStoreId } from '../src/stores/activeStore';
import { openStore } from '../src/stores/openStore';
import { advanceTime } from './advanceTime';
import { CONVERSATION_ID, STORE_ID } from './builders';
import { createTestServices, type TestServices } from './createTestServices';
import { FakeServer } from './FakeServer';

const runningApps = new Set<TestApp>();

afterEach(() => act(() => runningApps.forEach(app => app.stop())));

/** The real runtime (store, sync, outbox and persistence) without views, on a fake phone. */
export class TestApp {
  store!: AppStore;
  private stopRuntime = (): void => undefined;

  constructor(
    readonly server = new FakeServer(),
    readonly services: TestServices = createTestServices(server)
  ) {}

  get state(): RootState {
    return this.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  /** Starts with whatever the phone's storage holds. */
  async start(services: Services = this.services): Promise<void> {
    const runtime = createRuntime(services);
    this.store = runtime.store;
    this.stopRuntime = runtime.start();
    runningApps.add(this);
    await advanceTime();
  }

  stop(): void {
    this.stopRuntime();
    runningApps.delete(this);
  }

  async restart(): Promise<void> {
    this.stop();
    await advanceTime();
    await this.start();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.server.setReachable(isOnline);
    act(() => this.services.network.setValue(isOnline));
    await advanceTime();
  }

  async setForeground(isForeground: boolean): Promise<void> {
    act(() => this.services.lifecycle.setValue(isForeground));
    await advanceTime();
  }

  /** Does what the conversation screen does when it gets focus, but marks nothing as read. */
  async openConversation(conversationId: string): Promise<void> {
    act(() => void this.dispatch(threadOpened({ conversationId, openedAtMs: Date.now() })));
    this.dispatch(resyncConversation(conversationId)).catch(() => undefined);
    await advanceTime();
  }

  changeDraft(conversationId: string, content: Partial<DraftContent>): void {
    const storeId = requireActiveStoreId(this.state);
    act(() => void this.dispatch(draftChanged({ conversationId, storeId, ...content })));
  }

  async sendMessage(
    conversationId: string,
    text: string,
    content: Partial<DraftContent> = {}
  ): Promise<void> {
    this.changeDraft(conversationId, { text, ...content });
    act(() => this.dispatch(queueDraft(conversationId)));
    await advanceTime();
  }

  listDisplayedBodies(conversationId: string): (string | null)[] {
    return selectDisplayedMessages(this.state, conversationId).map(({ body }) => body);
  }
}

/** Starts a signed-in app with one open chat, `CONVERSATION_ID`, of customer messages. */
export async function startAppInChat(
  bodies = ['Hello'],
  server = new FakeServer()
): Promise<TestApp> {
  server.createConversation({ id: CONVERSATION_ID }, bodies);
  const app = await startSignedInApp(server);
  await app.openConversation(CONVERSATION_ID);
  return app;
}

/** Starts the runtime, signs in as `server.profile`, opens `STORE_ID` and waits for the sync. */
export async function startSignedInApp(
  server = new FakeServer(),
  services = createTestServices(server)
): Promise<TestApp> {
  const app = new TestApp(server, services);
  await app.start();
  await app.dispatch(signIn());
  await app.dispatch(openStore(STORE_ID));
  await advanceTime();
  return app;
}
