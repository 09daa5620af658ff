import { screen } from '@testing-library/react-native';

import { advanceTime, FakeServer, startSignedInApp } from '../../../test';
import { renderWithProviders } from '../../../test/render';
import { InboxRow } from './InboxRow';

it('shows a message that arrives', async () => {
  const server = new FakeServer();
  const { id } = server.createConversation();
  await renderWithProviders(<InboxRow conversationId={id} />, await startSignedInApp(server));

  server.createMessage(id, { body: 'Anyone there?' });
  await advanceTime();

  expect(screen.getByText('Anyone there?')).toBeOnTheScreen();
});
