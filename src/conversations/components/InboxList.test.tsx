import { screen } from '@testing-library/react-native';

import { advanceTime, FakeServer, startSignedInApp } from '../../../test';
import { renderWithProviders } from '../../../test/render';
import { trackRenders } from '../../../test/trackRenders';
import { Stack } from '../../navigation/Stack';
import { selectInboxIds } from '../conversationSelectors';
import { loadNextInboxPage } from '../inboxThunks';
import { InboxList } from './InboxList';

const CHAT_COUNT = 2000;

it('re-renders one row for an incoming message with 2,000 chats loaded', async () => {
  // Rows also render on a tick of their clock, which this start time keeps out of the test.
  jest.setSystemTime(Date.parse('2027-01-11T09:00:00Z'));
  const server = new FakeServer();
  Array.from({ length: CHAT_COUNT }, () => server.createConversation());
  const app = await startSignedInApp(server);
  while (selectInboxIds(app.state).length < CHAT_COUNT) {
    await app.dispatch(loadNextInboxPage());
  }
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen component={InboxList} name="Tabs" options={{ headerShown: false }} />
    </Stack.Navigator>,
    app
  );
  const rows = screen.getAllByRole('button');
  const listRenderedRows = trackRenders(rows);

  server.createMessage(selectInboxIds(app.state)[3], { body: 'Anyone there?' });
  await advanceTime(100);

  expect(rows.length).toBeGreaterThan(5);
  expect(listRenderedRows()).toHaveLength(1);
  expect(listRenderedRows()[0]).toHaveAccessibleName(/Anyone there\?/);
});
