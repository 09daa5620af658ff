import { advanceTime, AGENT_ID, COLLEAGUE_ID, CONVERSATION_ID, startAppInChat } from '../../test';
import { selectIsCustomerTyping, selectTypingColleague } from './typingSlice';
import { reportTyping, TYPING_EXPIRY_MS } from './typingThunks';

const isCustomerTyping = app => selectIsCustomerTyping(app.state, CONVERSATION_ID);

async function publishTyping({ server }, agent_id = null) {
  const event = { type: 'typing', conversation_id: CONVERSATION_ID, agent_id, is_note: false };
  server.sockets.publishEvent(event);
  await advanceTime();
}

it('expires after the last typing event', async () => {
  const app = await startAppInChat();
  await publishTyping(app);
  await advanceTime(3000);
  await publishTyping(app);

  await advanceTime(TYPING_EXPIRY_MS - 1);
  expect(isCustomerTyping(app)).toBe(true);
  await advanceTime(1);

  expect(isCustomerTyping(app)).toBe(false);
});

it.each([
  ['customer', false],
  ['system_auto', true],
])('after a message from %s, the customer is typing: %s', async (sender_type, expected) => {
  const app = await startAppInChat();
  await publishTyping(app);

  app.server.createMessage(CONVERSATION_ID, { sender_type });
  await advanceTime();

  expect(isCustomerTyping(app)).toBe(expected);
});

it("shows a colleague but not the agent's own other device", async () => {
  const app = await startAppInChat();

  await publishTyping(app, AGENT_ID);
  await publishTyping(app, COLLEAGUE_ID);

  expect(selectTypingColleague(app.state, CONVERSATION_ID).agentId).toBe(COLLEAGUE_ID);
});

it('sends a typing command', async () => {
  const app = await startAppInChat();

  app.dispatch(reportTyping(CONVERSATION_ID, true));

  expect(app.services.sockets[0].sentFrames.at(-1)).toEqual({
    type: 'typing',
    conversation_id: CONVERSATION_ID,
    is_note: true,
  });
});
