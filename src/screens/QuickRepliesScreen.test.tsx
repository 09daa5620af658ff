import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, FakeServer, startSignedInApp } from '../../test';
import {
  buildQuickReply,
  QUICK_REPLY_ROUTES,
  registerQuickReplyRoutes,
} from '../../test/quickReplies';
import { renderWithProviders } from '../../test/render';
import { QuickRepliesScreen } from './QuickRepliesScreen';

const REPLY = buildQuickReply({ title: 'Shipping' });

async function renderScreen(server = new FakeServer()) {
  const listStoredReplies = registerQuickReplyRoutes(server, [REPLY]);
  await renderWithProviders(<QuickRepliesScreen />, await startSignedInApp(server));
  await advanceTime(100);
  return { server, listStoredReplies };
}

const queryRow = () => screen.queryByRole('button', { name: /^Shipping, / });
const getStar = () => screen.getByRole('checkbox', { name: 'Favorite: Shipping' });

async function deleteWithScreenReader(): Promise<void> {
  fireEvent(screen.getByRole('button', { name: /^Shipping, / }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
  await advanceTime(100);
}

it('shows the star before the server responds', async () => {
  const { server } = await renderScreen();
  server.http.holdNextResponse(QUICK_REPLY_ROUTES.update);

  fireEvent.press(getStar());
  await advanceTime(100);

  expect(getStar()).toBeChecked();
});

it('removes the star and says why when the server is unreachable', async () => {
  const { server } = await renderScreen();
  server.http.isReachable = false;

  fireEvent.press(getStar());
  await advanceTime(100);

  expect(getStar()).not.toBeChecked();
  expect(screen.getByText(/Couldn't change your favorites. Check your/)).toBeOnTheScreen();
});

it('restores the row and says why when the deletion fails', async () => {
  const { server } = await renderScreen();
  server.http.isReachable = false;

  await deleteWithScreenReader();

  expect(queryRow()).toBeOnTheScreen();
  expect(screen.getByText(/Couldn't delete the reply/)).toBeOnTheScreen();
});

it('keeps the reply when Undo is pressed before the deletion reaches the server', async () => {
  const { server, listStoredReplies } = await renderScreen();
  const releaseDeletion = server.http.holdNextRequest(QUICK_REPLY_ROUTES.delete);
  await deleteWithScreenReader();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await advanceTime(100);
  releaseDeletion();
  await advanceTime(100);

  expect(listStoredReplies()).toEqual([REPLY]);
});

it('treats a reply that another device deleted as deleted', async () => {
  const { server } = await renderScreen();
  server.http.failNext(QUICK_REPLY_ROUTES.delete, 404, 'quick_reply_not_found');

  await deleteWithScreenReader();

  expect(screen.getByText('Deleted “Shipping”')).toBeOnTheScreen();
});
