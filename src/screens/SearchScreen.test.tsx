import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, FakeServer, startSignedInApp } from '../../test';
import { renderWithProviders } from '../../test/render';
import { searchCache } from '../search/cacheSearch';
import { SearchScreen } from './SearchScreen';

const SEARCH_ROUTE = 'GET /stores/:id/search';

async function renderScreen() {
  const server = new FakeServer();
  const { id } = server.createConversation();
  const message = server.createMessage(id, { body: 'Door code 7731' });
  server.http.setHandler(SEARCH_ROUTE, ({ query }) => {
    const chat = { conversation: server.getConversation(id), messages: server.listMessages(id) };
    return { items: searchCache([chat], String(query.query)) };
  });
  const app = await renderWithProviders(<SearchScreen />, await startSignedInApp(server));
  return { app, server, message };
}

async function typeQuery(query: string, pauseMs = 300): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search chats'), query);
  await advanceTime(pauseMs);
  await advanceTime(50);
}

const queryResult = () => screen.queryByRole('button', { name: /Door code 7731/ });

it('sends one request for a quickly typed query', async () => {
  const { server } = await renderScreen();

  await typeQuery('d', 50);
  await typeQuery('do', 50);
  await typeQuery('door ');

  expect(server.http.listRequests(SEARCH_ROUTE)).toMatchObject([{ query: { query: 'door' } }]);
});

it('keeps the earlier results while the next ones load', async () => {
  const { server } = await renderScreen();
  await typeQuery('door');
  server.http.holdNextResponse(SEARCH_ROUTE);

  await typeQuery('doorbell');

  expect(queryResult()).toBeOnTheScreen();
});

it('ignores a late response to an earlier query', async () => {
  const { server } = await renderScreen();
  const releaseResponse = server.http.holdNextResponse(SEARCH_ROUTE);
  await typeQuery('door');
  await typeQuery('doorbell');

  releaseResponse();
  await advanceTime(100);

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('shows the results after Retry', async () => {
  const { server } = await renderScreen();
  server.http.failNext(SEARCH_ROUTE, 500);
  await typeQuery('door');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(100);

  expect(queryResult()).toBeOnTheScreen();
});

it('removes the results of an erased customer', async () => {
  const { server, message } = await renderScreen();
  await typeQuery('door');

  server.eraseConversation(message.conversation_id);
  await advanceTime(100);

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('removes text that an edit removed', async () => {
  const { server, message } = await renderScreen();
  await typeQuery('door');

  server.updateMessage(message.id, { body: 'Ring the bell', edited_at: message.created_at });
  await advanceTime(100);

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('removes a message that was deleted while the socket was disconnected', async () => {
  const { server, message } = await renderScreen();
  await typeQuery('door');

  server.sockets.closeSockets();
  server.updateMessage(message.id, { body: null, deleted: true });
  await advanceTime(5000);
  await advanceTime(100);

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('searches the cache while offline', async () => {
  const { app } = await renderScreen();
  await app.setOnline(false);

  await typeQuery('door');

  expect(queryResult()).toBeOnTheScreen();
});
