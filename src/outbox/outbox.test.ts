import {
  advanceTime,
  buildLocalFile,
  buildTwoStoreProfile,
  CONVERSATION_ID,
  FakeServer,
  HttpError,
  OTHER_STORE_ID,
  startAppInChat,
} from '../../test';
import { openStore } from '../stores/openStore';
import { messageDiscarded, retryRequested } from './outboxSlice';
import { queueDraft } from './outboxThunks';

const SEND_ROUTE = 'POST /conversations/:id/messages';
const ALL_RETRIES_MS = 7000;

const listStatuses = app => app.state.outbox.items.map(({ status }) => status);
const listSentBodies = app => app.server.listAgentBodies(CONVERSATION_ID);

function failAllAttempts(app, status = 503) {
  for (let index = 0; index < 4; index += 1) {
    app.server.http.failNext(SEND_ROUTE, status);
  }
}

describe('sending', () => {
  it('replaces the pending item with the confirmed message', async () => {
    const app = await startAppInChat();

    await app.sendMessage(CONVERSATION_ID, 'On its way');

    expect(app.state.outbox.items).toEqual([]);
    expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual(['Hello', 'On its way']);
  });

  it('drops NUL and surrounding whitespace', async () => {
    const app = await startAppInChat();

    await app.sendMessage(CONVERSATION_ID, ' a\u0000b\n');

    expect(listSentBodies(app)).toEqual(['ab']);
  });

  it('sends once when Send is pressed twice', async () => {
    const app = await startAppInChat();
    app.changeDraft(CONVERSATION_ID, { text: 'Once' });

    app.dispatch(queueDraft(CONVERSATION_ID));
    app.dispatch(queueDraft(CONVERSATION_ID));
    await advanceTime();

    expect(listSentBodies(app)).toEqual(['Once']);
  });

  it('confirms an item by its event while the response is outstanding', async () => {
    const app = await startAppInChat();
    app.server.http.holdNextResponse(SEND_ROUTE);

    await app.sendMessage(CONVERSATION_ID, 'Event first');

    expect(app.state.outbox.items).toEqual([]);
  });

  it('shows one message when the server commits and both response and event are lost', async () => {
    const app = await startAppInChat();
    app.server.sockets.scheduleDelivery = () => undefined;
    app.server.http.loseNextResponse(SEND_ROUTE);

    await app.sendMessage(CONVERSATION_ID, 'Once');
    await advanceTime(1000);

    expect(app.server.http.listRequests(SEND_ROUTE)).toHaveLength(2);
    expect(listSentBodies(app)).toEqual(['Once']);
    expect(app.listDisplayedBodies(CONVERSATION_ID)).toEqual(['Hello', 'Once']);
  });

  it('does not take a customer message with the same client_id as confirmation', async () => {
    const app = await startAppInChat();
    app.server.http.holdNextRequest(SEND_ROUTE);
    await app.sendMessage(CONVERSATION_ID, 'Pending');

    app.server.createMessage(CONVERSATION_ID, { client_id: app.state.outbox.items[0].clientId });
    await advanceTime();

    expect(listStatuses(app)).toEqual(['pending']);
  });

  it('holds a message until the one before it is confirmed', async () => {
    const app = await startAppInChat();
    const releaseRequest = app.server.http.holdNextRequest(SEND_ROUTE);
    await app.sendMessage(CONVERSATION_ID, '1');
    await app.sendMessage(CONVERSATION_ID, '2');

    releaseRequest();
    await advanceTime();

    expect(listSentBodies(app)).toEqual(['1', '2']);
  });

  it('does not hold the messages of another conversation', async () => {
    const app = await startAppInChat();
    const { id: otherId } = app.server.createConversation();
    app.server.http.holdNextRequest(SEND_ROUTE);
    await app.sendMessage(CONVERSATION_ID, 'Held');

    await app.sendMessage(otherId, 'Sent');

    expect(app.server.listAgentBodies(otherId)).toEqual(['Sent']);
  });

  it('lets a send finish after a store switch', async () => {
    const app = await startAppInChat(['Hello'], new FakeServer(buildTwoStoreProfile()));
    const releaseRequest = app.server.http.holdNextRequest(SEND_ROUTE);
    await app.sendMessage(CONVERSATION_ID, 'In flight');

    await app.dispatch(openStore(OTHER_STORE_ID));
    releaseRequest();
    await advanceTime();

    expect(app.state.outbox.items).toEqual([]);
    expect(app.server.http.listRequests(SEND_ROUTE)).toHaveLength(1);
  });
});

describe('offline', () => {
  it('sends a photo and two texts in order after a restart', async () => {
    const app = await startAppInChat();
    await app.setOnline(false);
    await app.sendMessage(CONVERSATION_ID, '', { files: [buildLocalFile()] });
    await app.sendMessage(CONVERSATION_ID, '1');
    await app.sendMessage(CONVERSATION_ID, '2');

    await app.restart();
    await app.setOnline(true);

    expect(listSentBodies(app)).toEqual([null, '1', '2']);
    expect(app.server.listMessages(CONVERSATION_ID)[1].attachments).toHaveLength(1);
  });

  it('keeps a message pending while the server is unreachable', async () => {
    const app = await startAppInChat();
    app.server.setReachable(false);

    await app.sendMessage(CONVERSATION_ID, 'Waiting');
    await advanceTime(120_000);

    expect(listStatuses(app)).toEqual(['pending']);
  });

  it('keeps a message pending when the network is lost without closing the socket', async () => {
    const app = await startAppInChat();
    app.server.http.isReachable = false;
    app.server.sockets.scheduleDelivery = () => undefined;

    await app.sendMessage(CONVERSATION_ID, 'In a tunnel');
    await advanceTime(60_000);

    expect(listStatuses(app)).toEqual(['pending']);
  });

  it('sends when HTTP returns and the socket stays blocked', async () => {
    const app = await startAppInChat();
    app.server.setReachable(false);
    await app.sendMessage(CONVERSATION_ID, 'Over HTTP');

    app.server.http.isReachable = true;
    await advanceTime(5000);

    expect(listSentBodies(app)).toEqual(['Over HTTP']);
  });
});

describe('failures', () => {
  it.each([429, 500, 503])('retries after status %i', async status => {
    const app = await startAppInChat();
    app.server.http.failNext(SEND_ROUTE, status, 'server_code');

    await app.sendMessage(CONVERSATION_ID, 'Retried');
    await advanceTime(1000);

    expect(listSentBodies(app)).toEqual(['Retried']);
  });

  it('retries after a timeout', async () => {
    const app = await startAppInChat();
    app.server.http.holdNextRequest(SEND_ROUTE);

    await app.sendMessage(CONVERSATION_ID, 'Retried');
    await advanceTime(31_000);

    expect(listSentBodies(app)).toEqual(['Retried']);
  });

  it('waits for Retry-After', async () => {
    const app = await startAppInChat();
    app.server.http.interceptNext(SEND_ROUTE, () => {
      throw new HttpError(429, 'rate_limited', { 'retry-after': '20' });
    });

    await app.sendMessage(CONVERSATION_ID, 'Limited');
    await advanceTime(19_000);

    expect(app.server.http.listRequests(SEND_ROUTE)).toHaveLength(1);
  });

  it('marks a message as failed after its retries, and holds the next one', async () => {
    const app = await startAppInChat();
    failAllAttempts(app);

    await app.sendMessage(CONVERSATION_ID, '1');
    await app.sendMessage(CONVERSATION_ID, '2');
    await advanceTime(60_000);

    expect(listStatuses(app)).toEqual(['failed', 'pending']);
  });

  it.each([
    ['retried', retryRequested, ['1', '2']],
    ['discarded', messageDiscarded, ['2']],
  ])('releases the held message when the failed one is %s', async (_, buildAction, expected) => {
    const app = await startAppInChat();
    failAllAttempts(app);
    await app.sendMessage(CONVERSATION_ID, '1');
    await app.sendMessage(CONVERSATION_ID, '2');
    await advanceTime(ALL_RETRIES_MS);

    app.dispatch(buildAction({ clientId: app.state.outbox.items[0].clientId }));
    await advanceTime();

    expect(listSentBodies(app)).toEqual(expected);
  });

  it('keeps a rejected message with its reason, and sends the next one', async () => {
    const app = await startAppInChat();
    app.server.http.failNext(SEND_ROUTE, 422, 'message_too_long');

    await app.sendMessage(CONVERSATION_ID, '1');
    await app.sendMessage(CONVERSATION_ID, '2');

    expect(app.state.outbox.items).toMatchObject([
      { body: '1', status: 'rejected', errorCode: 'message_too_long' },
    ]);
    expect(listSentBodies(app)).toEqual(['2']);
  });

  it("offers a retry after a proxy's 404, which has no code", async () => {
    const app = await startAppInChat();
    failAllAttempts(app, 404);

    await app.sendMessage(CONVERSATION_ID, 'Misrouted');
    await advanceTime(ALL_RETRIES_MS);

    expect(listStatuses(app)).toEqual(['failed']);
  });

  it('never treats a 401 as a rejection', async () => {
    const app = await startAppInChat();
    app.server.http.setHandler(SEND_ROUTE, () => {
      throw new HttpError(401, 'invalid_token');
    });

    await app.sendMessage(CONVERSATION_ID, 'Unauthorized');
    await advanceTime(ALL_RETRIES_MS);

    expect(listStatuses(app)).toEqual(['failed']);
  });

  it('drops the messages of a conversation that was erased', async () => {
    const app = await startAppInChat();
    await app.setOnline(false);
    await app.sendMessage(CONVERSATION_ID, 'Too late');

    app.server.eraseConversation(CONVERSATION_ID);
    await app.setOnline(true);

    expect(app.state.outbox.items).toEqual([]);
  });
});
