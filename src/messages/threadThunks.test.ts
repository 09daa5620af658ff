import {
  advanceTime,
  buildNumberedBodies,
  CONVERSATION_ID,
  getCurrentTime,
  startAppInChat,
} from '../../test';
import { selectPinnedMessages, selectThread } from './threadSelectors';
import { returnedToEnd } from './threadsSlice';
import { loadNewerMessages, loadOlderMessages, revealMessage } from './threadThunks';

const MESSAGES_ROUTE = 'GET /conversations/:id/messages';
const BODIES = buildNumberedBodies(200);

const listBodies = app => app.listDisplayedBodies(CONVERSATION_ID);
const listPinnedBodies = app =>
  selectPinnedMessages(app.state, CONVERSATION_ID).map(({ body }) => body);

function updateMessageAt({ server }, sequence, change) {
  server.updateMessage(server.listMessages(CONVERSATION_ID)[sequence - 1].id, change);
}

function setPinAt(app, sequence, pinned) {
  updateMessageAt(app, sequence, { pinned, pinned_at: pinned ? getCurrentTime() : null });
}

describe('paging', () => {
  it('starts with the newest 50 messages', async () => {
    const app = await startAppInChat(BODIES);

    expect(listBodies(app)).toEqual(BODIES.slice(-50));
  });

  it('prepends an older page', async () => {
    const app = await startAppInChat(BODIES);

    await app.dispatch(loadOlderMessages(CONVERSATION_ID));

    expect(listBodies(app)).toEqual(BODIES.slice(-100));
  });

  it('requests nothing at the start of the chat', async () => {
    const app = await startAppInChat();

    await app.dispatch(loadOlderMessages(CONVERSATION_ID));

    expect(app.server.http.listRequests(MESSAGES_ROUTE)).toHaveLength(1);
  });

  it('keeps an edit that overtakes the page of its message', async () => {
    const app = await startAppInChat(BODIES);
    const releaseResponse = app.server.http.holdNextResponse(MESSAGES_ROUTE);
    void app.dispatch(loadOlderMessages(CONVERSATION_ID));
    await advanceTime();

    updateMessageAt(app, 101, { body: 'Edited' });
    await advanceTime();
    releaseResponse();
    await advanceTime();

    expect(listBodies(app)[0]).toBe('Edited');
  });

  it('restarts from the newest page after more than a page of missed messages', async () => {
    const app = await startAppInChat(BODIES.slice(0, 10));
    await app.setOnline(false);
    BODIES.slice(10).forEach(body => app.server.createMessage(CONVERSATION_ID, { body }));

    await app.setOnline(true);

    expect(listBodies(app)).toEqual(BODIES.slice(-50));
  });
});

describe('a jump', () => {
  async function startAppAtMessage(sequence) {
    const app = await startAppInChat(BODIES);
    await app.dispatch(revealMessage(CONVERSATION_ID, sequence));
    return app;
  }

  it('displays only the page around an old message', async () => {
    const app = await startAppAtMessage(75);

    expect(listBodies(app)).toEqual(BODIES.slice(50, 100));
  });

  it('requests nothing for a displayed message', async () => {
    const app = await startAppAtMessage(180);

    expect(app.server.http.listRequests(MESSAGES_ROUTE)).toHaveLength(1);
  });

  it('does not append a new message to the old page', async () => {
    const app = await startAppAtMessage(75);

    app.server.createMessage(CONVERSATION_ID, { body: 'New' });
    await advanceTime();

    expect(listBodies(app).at(-1)).toBe('100');
  });

  it('joins the newest page by paging forward', async () => {
    const app = await startAppAtMessage(75);

    await app.dispatch(loadNewerMessages(CONVERSATION_ID));

    expect(listBodies(app)).toEqual(BODIES.slice(50));
    expect(selectThread(app.state, CONVERSATION_ID).detachedRange).toBeNull();
  });

  it('returns to the newest page', async () => {
    const app = await startAppAtMessage(75);

    app.dispatch(returnedToEnd({ conversationId: CONVERSATION_ID }));

    expect(listBodies(app)).toEqual(BODIES.slice(-50));
  });
});

describe('pins', () => {
  it('lists a pin outside the loaded range without adding it to the messages', async () => {
    const app = await startAppInChat(BODIES);

    setPinAt(app, 3, true);
    await advanceTime();

    expect(listPinnedBodies(app)).toEqual(['3']);
    expect(listBodies(app)).toEqual(BODIES.slice(-50));
  });

  it('lists the most recent pin first', async () => {
    const app = await startAppInChat(['1', '2', '3']);

    for (const sequence of [2, 3, 1]) {
      setPinAt(app, sequence, true);
      await advanceTime(1000);
    }

    expect(listPinnedBodies(app)).toEqual(['1', '3', '2']);
  });

  it('drops an old pin that was removed during a long absence', async () => {
    const app = await startAppInChat(['1']);
    setPinAt(app, 1, true);
    await advanceTime();
    await app.setOnline(false);
    setPinAt(app, 1, false);
    BODIES.forEach(body => app.server.createMessage(CONVERSATION_ID, { body }));

    await app.setOnline(true);

    expect(listPinnedBodies(app)).toEqual([]);
  });

  it('does not restore a removed pin from a page that a newer one replaced', async () => {
    const app = await startAppInChat(['1']);
    setPinAt(app, 1, true);
    const releaseResponse = app.server.http.holdNextResponse(MESSAGES_ROUTE);
    await app.openConversation(CONVERSATION_ID);
    setPinAt(app, 1, false);
    BODIES.forEach(body => app.server.createMessage(CONVERSATION_ID, { body }));
    await app.openConversation(CONVERSATION_ID);

    releaseResponse();
    await advanceTime();

    expect(listPinnedBodies(app)).toEqual([]);
  });
});

it('keeps the 20 most recently opened threads', async () => {
  const app = await startAppInChat();

  for (let index = 0; index < 20; index += 1) {
    await advanceTime(1);
    await app.openConversation(app.server.createConversation().id);
  }

  expect(Object.keys(app.state.threads.byConversationId)).toHaveLength(20);
  expect(selectThread(app.state, CONVERSATION_ID)).toBeUndefined();
});
