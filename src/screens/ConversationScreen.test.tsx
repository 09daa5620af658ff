import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  AGENT_ID,
  buildNumberedBodies,
  CONVERSATION_ID,
  startAppInChat,
} from '../../test';
import { renderWithProviders } from '../../test/render';
import { trackRenders } from '../../test/trackRenders';
import { selectUnreadCount } from '../conversations/conversationSelectors';
import { threadClosed } from '../messages/threadsSlice';
import { Stack } from '../navigation/Stack';
import { ConversationScreen } from './ConversationScreen';

const DAY_MS = 24 * 60 * 60 * 1000;

function renderChat(app) {
  return renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        component={ConversationScreen}
        initialParams={{ conversationId: CONVERSATION_ID }}
        name="Conversation"
      />
    </Stack.Navigator>,
    app
  );
}

describe('read state', () => {
  it('marks the chat as read when it opens', async () => {
    const { server } = await renderChat(await startAppInChat(['1', '2']));

    expect(server.readCountById.get(CONVERSATION_ID)).toBe(2);
  });

  it('leaves two messages unread that arrive in the background', async () => {
    const app = await renderChat(await startAppInChat());
    await app.setForeground(false);

    app.server.createMessage(CONVERSATION_ID);
    app.server.createMessage(CONVERSATION_ID);
    await advanceTime(100);

    expect(selectUnreadCount(app.state, CONVERSATION_ID)).toBe(2);
  });

  it('does not mark a message as read that is missing from the cache', async () => {
    const app = await startAppInChat(['Cached']);
    app.dispatch(threadClosed({ conversationId: CONVERSATION_ID }));
    await app.setOnline(false);
    app.server.createMessage(CONVERSATION_ID, { body: 'Missed' });
    await app.setOnline(true);
    app.server.createMessage(CONVERSATION_ID, { body: 'Received as an event' });
    await advanceTime();
    await app.setOnline(false);

    await renderChat(app);

    expect(selectUnreadCount(app.state, CONVERSATION_ID)).toBe(2);
  });
});

describe('message actions', () => {
  async function openActions(overrides) {
    const app = await startAppInChat([]);
    app.server.createMessage(CONVERSATION_ID, overrides);
    await advanceTime();
    await renderChat(app);
    fireEvent(screen.getByLabelText(/, Hello$/), 'accessibilityAction');
    await advanceTime(500);
  }

  const listModifyingActions = () => screen.queryAllByRole('button', { name: /^(Edit|Delete)$/ });

  it('offers Edit and Delete for a recent own message', async () => {
    await openActions({ sender_agent_id: AGENT_ID });

    expect(listModifyingActions()).toHaveLength(2);
  });

  it.each([
    ['a customer message', {}],
    [
      'an own message after 24 hours',
      { sender_agent_id: AGENT_ID, created_at: new Date(Date.now() - 2 * DAY_MS).toISOString() },
    ],
  ])('hides Edit and Delete for %s', async (_, overrides) => {
    await openActions(overrides);

    expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
    expect(listModifyingActions()).toEqual([]);
  });
});

describe('rendering', () => {
  const listBubbles = () => screen.getAllByLabelText(/^Maya.*, \d+:\d+, \d+$/);

  it('re-renders no bubble on a keystroke', async () => {
    await renderChat(await startAppInChat(buildNumberedBodies(5)));
    const listRenderedBubbles = trackRenders(listBubbles());

    fireEvent.changeText(screen.getByLabelText('Message'), 'H');
    await advanceTime(100);

    expect(screen.getByDisplayValue('H')).toBeOnTheScreen();
    expect(listRenderedBubbles()).toHaveLength(0);
  });

  it('re-renders no earlier bubble when a reply is sent', async () => {
    const app = await renderChat(await startAppInChat(buildNumberedBodies(5)));
    const listRenderedBubbles = trackRenders(listBubbles());

    await app.sendMessage(CONVERSATION_ID, 'On its way');

    expect(screen.getByText('On its way')).toBeOnTheScreen();
    expect(listRenderedBubbles()).toHaveLength(0);
  });
});
