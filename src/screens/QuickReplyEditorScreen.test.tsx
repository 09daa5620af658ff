import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, FakeServer } from '../../test';
import {
  buildQuickReply,
  QUICK_REPLY_ROUTES,
  registerQuickReplyRoutes,
} from '../../test/quickReplies';
import { renderApp } from '../../test/render';

const FAVORITE = buildQuickReply({ title: 'Shipping', favorite: true });

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
  await advanceTime(500);
}

async function openEditor(buttonName: string | RegExp = 'New quick reply') {
  const server = new FakeServer();
  const listStoredReplies = registerQuickReplyRoutes(server, [FAVORITE]);
  await renderApp(server);
  fireEvent.press(screen.getByRole('tab', { name: 'Quick replies' }));
  await advanceTime(100);
  await pressButton(buttonName);
  return { server, listStoredReplies };
}

function fillForm(): void {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Refund');
  fireEvent.changeText(screen.getByLabelText('Reply'), 'It is on its way.');
}

it('names the missing fields instead of saving', async () => {
  const { server } = await openEditor();

  await pressButton('Save');

  expect(screen.getByText('Give the reply a title.')).toBeOnTheScreen();
  expect(screen.getByText('Write the reply.')).toBeOnTheScreen();
  expect(server.http.listRequests(QUICK_REPLY_ROUTES.save)).toEqual([]);
});

it('keeps the text and names the cause when the save fails', async () => {
  const { server } = await openEditor();
  server.http.failNext(QUICK_REPLY_ROUTES.save, 422, 'quick_reply_limit_exceeded');
  fillForm();

  await pressButton('Save');

  expect(screen.getByText(/Delete one first/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('It is on its way.');
});

it('creates one reply when the save is repeated after a lost response', async () => {
  const { server, listStoredReplies } = await openEditor();
  server.http.loseNextResponse(QUICK_REPLY_ROUTES.save);
  fillForm();

  await pressButton('Save');
  await pressButton('Save');

  expect(listStoredReplies().map(({ title }) => title)).toEqual(['Shipping', 'Refund']);
});

it('keeps the star of an edited reply', async () => {
  const { listStoredReplies } = await openEditor(/^Shipping, /);
  fillForm();

  await pressButton('Save');

  expect(listStoredReplies()).toMatchObject([{ id: FAVORITE.id, title: 'Refund', favorite: true }]);
});

it('deletes the reply with its Delete button', async () => {
  const { listStoredReplies } = await openEditor(/^Shipping, /);

  await pressButton('Delete quick reply');

  expect(listStoredReplies()).toEqual([]);
});

it('warns about a placeholder that will not be filled in', async () => {
  await openEditor();

  fireEvent.changeText(screen.getByLabelText('Reply'), 'Hi {{name}}');

  expect(screen.getByText(/^\{\{name\}\} won't be filled in/)).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await openEditor();
  fillForm();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('closes without a question when nothing changed', async () => {
  await openEditor();

  await pressButton('Back');

  expect(screen.queryByLabelText('Title')).toBeNull();
});
