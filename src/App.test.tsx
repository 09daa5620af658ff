import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, FakeServer } from '../test';
import { renderApp } from '../test/render';

it('opens the inbox after sign-in', async () => {
  await renderApp(new FakeServer(), { isSignedIn: false });

  fireEvent.press(screen.getByRole('button', { name: 'Continue with work account' }));
  await advanceTime(100);

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('shows the messages of the chat that is pressed', async () => {
  const server = new FakeServer();
  server.createConversation({}, ['Where is my order?', 'It is late']);
  await renderApp(server);

  fireEvent.press(screen.getByRole('button', { name: /^Maya Chen, 2 unread/ }));
  await advanceTime(100);

  expect(await screen.findByText('Where is my order?')).toBeOnTheScreen();
});
