import { waitFor } from '@testing-library/react-native';

import { startReplayServer } from '../../test/replayServer';
import {
  buildMessage,
  CONVERSATION_ID,
  createTestServices,
  FakeServer,
  STORE_ID,
} from '../../test';
import { CLOSE_CODES } from '../api/socketProtocol';
import { signIn } from '../auth/sessionThunks';
import { selectDisplayedMessages } from '../messages/threadSelectors';
import { threadOpened } from '../messages/threadsSlice';
import { createRuntime } from '../state/createRuntime';

jest.useRealTimers();

const SUBSCRIPTION_STEPS = [
  { expect: 'subscribe' },
  { send: { type: 'subscribed', store_id: STORE_ID, server_time: new Date().toISOString() } },
];
const SERVICE_RESTART_CODE = 1012;

let stopApp;

afterEach(() => stopApp());

/** HTTP goes to the fake server, and the socket to a real WebSocket server that replays `script`. */
async function startAppWithScript(script) {
  const server = new FakeServer();
  server.createConversation({ id: CONVERSATION_ID });
  const replayServer = await startReplayServer(script);
  const services = Object.assign(createTestServices(server), {
    openSocket: replayServer.openSocket,
  });
  const { store, start } = createRuntime(services);
  const stopRuntime = start();
  stopApp = async () => {
    stopRuntime();
    await replayServer.stop();
  };
  await store.dispatch(signIn());
  store.dispatch(threadOpened({ conversationId: CONVERSATION_ID, openedAtMs: 0 }));
  return { records: replayServer.records, server, store };
}

const waitUntil = assertion => waitFor(assertion, { timeout: 20_000 });

it('subscribes with the Bearer header', async () => {
  const { records, server } = await startAppWithScript([SUBSCRIPTION_STEPS]);

  await waitUntil(() =>
    expect(records).toEqual([
      { authorization: `Bearer ${[...server.accessTokens][0]}` },
      { frame: { type: 'subscribe', store_id: STORE_ID } },
    ])
  );
});

it('merges duplicated and reordered events, and ignores an unknown type', async () => {
  const original = buildMessage({ sequence: 2, revision: 3, body: 'Original' });
  const edited = { ...original, revision: 4, body: 'Edited' };
  const last = buildMessage({ sequence: 3, revision: 5, body: 'Last' });
  const events = [
    { type: 'message.updated', message: edited },
    { type: 'message.created', message: original },
    { type: 'future.event' },
    { type: 'message.created', message: original },
    { type: 'message.created', message: last },
  ];

  const { store } = await startAppWithScript([
    [...SUBSCRIPTION_STEPS, ...events.map(event => ({ send: event }))],
  ]);

  await waitUntil(() =>
    expect(selectDisplayedMessages(store.getState(), CONVERSATION_ID)).toMatchObject([
      { body: 'Hello' },
      { body: 'Edited' },
      { body: 'Last' },
    ])
  );
});

it('asks for the changes after its cursor when the server restarts', async () => {
  const { server } = await startAppWithScript([
    [...SUBSCRIPTION_STEPS, { close: SERVICE_RESTART_CODE }],
    SUBSCRIPTION_STEPS,
  ]);

  await waitUntil(() =>
    expect(server.http.listRequests('GET /conversations/:id/messages')).toMatchObject([
      { query: {} },
      { query: { after: server.getConversation(CONVERSATION_ID).revision } },
    ])
  );
});

it('reconnects with a new token after the server refuses the old one', async () => {
  const { records, server } = await startAppWithScript([
    [{ close: CLOSE_CODES.unauthorized }],
    SUBSCRIPTION_STEPS,
  ]);

  await waitUntil(() =>
    expect(records).toContainEqual({ authorization: `Bearer ${[...server.accessTokens][1]}` })
  );
});
