import fc from 'fast-check';

import { markRead } from '../../src/conversations/conversationThunks';
import { changeInboxView } from '../../src/conversations/inboxThunks';
import { findLastContiguousMessage } from '../../src/messages/thread';
import { selectDisplayedMessages } from '../../src/messages/threadSelectors';
import { threadOpened } from '../../src/messages/threadsSlice';
import {
  loadOlderMessages,
  resyncConversation,
  revealMessage,
} from '../../src/messages/threadThunks';
import { retryRequested } from '../../src/outbox/outboxSlice';
import { queueDraft } from '../../src/outbox/outboxThunks';
import { openStore } from '../../src/stores/openStore';
import { advanceTime } from '../advanceTime';
import {
  AGENT_ID,
  buildNumberedBodies,
  buildTwoStoreProfile,
  COLLEAGUE_ID,
  getCurrentTime,
  OTHER_STORE_ID,
  STORE_ID,
} from '../builders';
import { FakeServer } from '../FakeServer';
import { startSignedInApp, type TestApp } from '../TestApp';
import { createProcessStorage } from './faults';

/** A message that is queued this shortly before a kill may not have reached storage. */
const WRITE_WINDOW_MS = 50;
/** More than one page, so that the app has to start again from the newest one. */
const BURST_MESSAGE_COUNT = 55;

export interface QueuedMessage {
  conversationId: string;
  body: string;
  queuedAtMs: number;
  mayBeLost: boolean;
}

/** `choice` selects the step's conversation, message or other argument. */
type Action = (simulation: Simulation, choice: number) => unknown;

const ACTIONS = {
  sendMessage: (simulation, choice) => simulation.sendMessage(choice),
  retryFailedMessages: simulation => simulation.retryFailedMessages(),
  openConversation: (simulation, choice) => simulation.openConversation(choice),
  readOpenConversation: simulation => simulation.readOpenConversation(),
  loadHistory: (simulation, choice) => simulation.loadHistory(choice),
  changeView: ({ app }, choice) =>
    app.dispatch(changeInboxView({ scope: choice % 2 ? 'mine' : 'all', unread: choice % 3 === 1 })),
  switchStore: ({ app }, choice) =>
    void app.dispatch(openStore(choice % 2 ? OTHER_STORE_ID : STORE_ID)),
  restartApp: simulation => simulation.restartApp(),
  setOnline: ({ app }, choice) => app.setOnline(choice % 4 !== 1),
  setForeground: ({ app }, choice) => app.setForeground(choice % 4 !== 1),
  setReachable: ({ server }, choice) => server.setReachable(choice % 4 !== 1),
  closeSockets: ({ server }) => server.sockets.closeSockets(),
  expireAccessTokens: ({ server }) => server.accessTokens.clear(),
  createConversation: ({ server }) => server.createConversation(),
  createCustomerMessages: (simulation, choice) => {
    const conversationId = simulation.pickConversationId(choice);
    for (const body of buildNumberedBodies(choice % 7 === 6 ? BURST_MESSAGE_COUNT : 1)) {
      simulation.server.createMessage(conversationId, { body });
    }
  },
  editMessage: (simulation, choice) =>
    ['Edited', 'Edited again'].forEach(body =>
      simulation.server.updateMessage(simulation.pickMessage(choice).id, { body })
    ),
  togglePin: (simulation, choice) => {
    const { id, pinned } = simulation.pickMessage(choice % 6);
    const pinned_at = pinned ? null : getCurrentTime();
    simulation.server.updateMessage(id, { pinned: !pinned, pinned_at });
  },
  assignConversation: (simulation, choice) =>
    simulation.server.updateConversation(simulation.pickConversationId(choice), {
      assignee_id: choice % 5 < 3 ? AGENT_ID : COLLEAGUE_ID,
    }),
  readOnOtherDevice: (simulation, choice) => {
    const { conversation_id, sequence } = simulation.pickMessage(choice);
    simulation.server.markRead(conversation_id, sequence);
  },
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

export interface Step {
  action: ActionName;
  choice: number;
  pauseMs: number;
}

export const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  action: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])) },
    {
      weight: 1,
      arbitrary: fc.constantFrom<ActionName>(
        'sendMessage',
        'createCustomerMessages',
        'openConversation',
        'editMessage',
        'togglePin'
      ),
    }
  ),
  choice: fc.nat(1000),
  pauseMs: fc.oneof(fc.nat(10), fc.nat(500), fc.nat(6000)),
});

/** One agent's app and its server, driven by generated steps. */
export class Simulation {
  /** Everything that the agent sent, in order. */
  readonly queuedMessages: QueuedMessage[] = [];
  /** The chat that was last opened, once it has loaded without showing an error. */
  syncedConversationId: string | null = null;
  private lastOpenRequest: Promise<void> | undefined;
  private processStorage: ReturnType<typeof createProcessStorage> | undefined;

  private constructor(
    readonly server: FakeServer,
    readonly app: TestApp
  ) {}

  static async start(): Promise<Simulation> {
    const server = new FakeServer(buildTwoStoreProfile());
    server.createConversation({}, buildNumberedBodies(2 * BURST_MESSAGE_COUNT));
    server.createConversation();
    server.createConversation({ store_id: OTHER_STORE_ID });
    const simulation = new Simulation(server, await startSignedInApp(server));
    await simulation.restartApp();
    return simulation;
  }

  async runStep({ action, choice, pauseMs }: Step): Promise<void> {
    await (ACTIONS[action] as Action)(this, choice);
    await advanceTime(pauseMs);
  }

  listConversationIds(): string[] {
    return [...this.server.conversationById.values()]
      .filter(({ store_id }) => store_id === this.app.state.auth.activeStoreId)
      .map(({ id }) => id);
  }

  pickConversationId(choice: number): string {
    return pickItem(this.listConversationIds(), choice);
  }

  pickMessage(choice: number) {
    const messages = this.server.listMessages(this.pickConversationId(choice));
    return pickItem(
      messages.filter(({ sender_type }) => sender_type === 'customer'),
      choice
    );
  }

  async sendMessage(choice: number): Promise<void> {
    const conversationId = this.pickConversationId(choice);
    const body = `Reply ${this.queuedMessages.length + 1}`;
    this.app.changeDraft(conversationId, { text: body });
    await advanceTime(choice % 10);
    this.app.dispatch(queueDraft(conversationId));
    this.queuedMessages.push({ conversationId, body, queuedAtMs: Date.now(), mayBeLost: false });
  }

  openConversation(choice: number): void {
    const conversationId = this.pickConversationId(choice);
    this.syncedConversationId = null;
    this.app.dispatch(threadOpened({ conversationId, openedAtMs: Date.now() }));
    const request = this.app.dispatch(resyncConversation(conversationId));
    this.lastOpenRequest = request;
    request.then(
      () => {
        if (request === this.lastOpenRequest) {
          this.syncedConversationId = conversationId;
        }
      },
      () => undefined
    );
  }

  retryFailedMessages(): void {
    for (const { clientId, status } of this.app.state.outbox.items) {
      if (status === 'failed') {
        this.app.dispatch(retryRequested({ clientId }));
      }
    }
  }

  readOpenConversation(): void {
    const id = this.app.state.threads.openConversationId;
    const message = id && findLastContiguousMessage(selectDisplayedMessages(this.app.state, id));
    if (id && message) {
      this.app.dispatch(markRead(id, message, { isForced: false }));
    }
  }

  loadHistory(choice: number): void {
    const id = this.app.state.threads.openConversationId;
    if (id) {
      const { sequence } = pickItem(this.server.listMessages(id), choice);
      const thunk = choice % 2 ? revealMessage(id, sequence) : loadOlderMessages(id);
      this.app.dispatch(thunk).catch(() => undefined);
    }
  }

  /** Kills the app, so that writes in progress are lost, and starts it again. */
  async restartApp(): Promise<void> {
    for (const message of this.queuedMessages) {
      message.mayBeLost ||= Date.now() - message.queuedAtMs < WRITE_WINDOW_MS;
    }
    this.processStorage?.kill();
    this.app.stop();
    this.processStorage = createProcessStorage(this.app.services.storage);
    await this.app.start({ ...this.app.services, storage: this.processStorage });
    await advanceTime(WRITE_WINDOW_MS);
  }
}

function pickItem<Item>(items: Item[], choice: number): Item {
  return items[choice % items.length] as Item;
}
