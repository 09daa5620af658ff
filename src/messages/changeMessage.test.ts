import { advanceTime, AGENT_ID, COLLEAGUE_ID, CONVERSATION_ID, startAppInChat } from '../../test';
import { changeMessage } from './changeMessage';
import { selectDisplayedMessages } from './threadSelectors';

const REACTION_ROUTE = 'PUT /messages/:id/reactions/:emoji';
const ADD_REACTION = { kind: 'reaction', emoji: '👍', isAdded: true } as const;

const getOwnMessage = app => selectDisplayedMessages(app.state, CONVERSATION_ID)[1];

async function startAppWithOwnMessage() {
  const app = await startAppInChat();
  await app.sendMessage(CONVERSATION_ID, 'Original');
  return { app, message: getOwnMessage(app) };
}

describe.each([
  [{ kind: 'edit', body: 'Edited' }, 'PATCH /messages/:id', { body: 'Edited' }],
  [{ kind: 'delete' }, 'DELETE /messages/:id', { deleted: true, body: null }],
  [{ kind: 'pin', isPinned: true }, 'PUT /messages/:id/pin', { pinned: true }],
  [ADD_REACTION, REACTION_ROUTE, { reactions: [{ agent_id: AGENT_ID, emoji: '👍' }] }],
] as const)('%j', (change, route, expectedFields) => {
  it('is displayed before the server answers', async () => {
    const { app, message } = await startAppWithOwnMessage();
    app.server.http.holdNextRequest(route);

    app.dispatch(changeMessage(message.id, change)).catch(() => undefined);

    expect(getOwnMessage(app)).toMatchObject(expectedFields);
  });

  it("is replaced by the server's message", async () => {
    const { app, message } = await startAppWithOwnMessage();

    await app.dispatch(changeMessage(message.id, change));

    expect(app.server.getMessage(message.id)).toMatchObject(expectedFields);
    expect(getOwnMessage(app)).toEqual(app.server.getMessage(message.id));
  });

  it('is rolled back when the server refuses it', async () => {
    const { app, message } = await startAppWithOwnMessage();
    app.server.http.failNext(route, 409, 'message_deleted');

    await expect(app.dispatch(changeMessage(message.id, change))).rejects.toThrow();

    expect(getOwnMessage(app)).toEqual(message);
  });
});

it('applies quick toggles in their order', async () => {
  const { app, message } = await startAppWithOwnMessage();
  const releaseRequest = app.server.http.holdNextRequest(REACTION_ROUTE);
  void app.dispatch(changeMessage(message.id, ADD_REACTION));
  void app.dispatch(changeMessage(message.id, { ...ADD_REACTION, isAdded: false }));
  await advanceTime();

  releaseRequest();
  await advanceTime();

  expect(app.server.getMessage(message.id).reactions).toEqual([]);
});

it("keeps a colleague's concurrent reaction through a rollback", async () => {
  const { app, message } = await startAppWithOwnMessage();
  const reactions = [{ agent_id: COLLEAGUE_ID, emoji: '👍' }];
  app.server.http.holdNextRequest(REACTION_ROUTE);
  app.dispatch(changeMessage(message.id, ADD_REACTION)).catch(() => undefined);

  app.server.updateMessage(message.id, { reactions });
  await advanceTime(30_000);

  expect(getOwnMessage(app).reactions).toEqual(reactions);
});
