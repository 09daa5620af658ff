import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, AGENT_ID, CONVERSATION_ID, startAppInChat } from '../../../test';
import { renderWithProviders } from '../../../test/render';
import { InboxRow } from './InboxRow';

const renderRow = async app =>
  renderWithProviders(<InboxRow conversationId={CONVERSATION_ID} />, app);

it('shows the draft in place of the last message', async () => {
  const app = await renderRow(await startAppInChat());

  app.changeDraft(CONVERSATION_ID, { text: 'Let me check' });

  expect(screen.getByText('Draft: Let me check')).toBeOnTheScreen();
});

it('offers its swipe actions to screen readers', async () => {
  await renderRow(await startAppInChat());

  const { accessibilityActions } = screen.getByRole('button').props;

  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Take', 'Mark read', 'Close']);
});

it("takes the chat through a screen reader's action", async () => {
  const { server } = await renderRow(await startAppInChat());

  fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Take' },
  });
  await advanceTime();

  expect(server.getConversation(CONVERSATION_ID).assignee_id).toBe(AGENT_ID);
});

it('keeps nothing of the previous conversation when it is recycled', async () => {
  const app = await startAppInChat();
  app.server.updateConversation(CONVERSATION_ID, { has_critical: true, assignee_id: AGENT_ID });
  app.changeDraft(CONVERSATION_ID, { text: 'Let me check' });
  await advanceTime(20 * 60_000);
  const customer = { id: 'customer-2', name: 'Tom Berg', email: null, page_url: null };
  const { id } = app.server.createConversation({ customer }, ['Hi']);
  await advanceTime();
  await renderRow(app);

  screen.rerender(<InboxRow conversationId={id} />);

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Tom Berg, 1 unread, Hi, now, Open, Unassigned'
  );
});
