import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../test';
import { fillField, pressControl } from '../../test/interactions';
import {
  buildQuickReply,
  QUICK_REPLY_ROUTES,
  registerQuickReplyRoutes,
} from '../../test/quickReplies';
import { renderApp } from '../../test/render';

const FAVORITE = buildQuickReply({ title: 'Shipping', favorite: true });

async function openEditor(buttonName: string | RegExp = 'New quick reply') {
  const server = new FakeServer();
  const listStoredReplies = registerQuickReplyRoutes(server, [FAVORITE]);
  await renderApp(server);
  await pressControl('tab', 'Quick replies');
  await pressControl('button', buttonName);
  return { server, listStoredReplies };
}

function fillForm(): void {
  fillField('Title', 'Refund');
  fillField('Reply', 'It is on its way.');
}

it('names the missing fields instead of saving', async () => {
  const { server } = await openEditor();

  await pressControl('button', 'Save');

  expect(screen.getByText('Give the reply a title.')).toBeOnTheScreen();
  expect(screen.getByText('Write the reply.')).toBeOnTheScreen();
  expect(server.http.listRequests(QUICK_REPLY_ROUTES.save)).toEqual([]);
});

it('keeps the text and names the cause when the save fails', async () => {
  const { server } = await openEditor();
  server.http.failNext(QUICK_REPLY_ROUTES.save, 422, 'quick_reply_limit_exceeded');
  fillForm();

  await pressControl('button', 'Save');

  expect(screen.getByText(/Delete one first/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('It is on its way.');
});

it('creates one reply when the save is repeated after a lost response', async () => {
  const { server, listStoredReplies } = await openEditor();
  server.http.loseNextResponse(QUICK_REPLY_ROUTES.save);
  fillForm();

  await pressControl('button', 'Save');
  await pressControl('button', 'Save');

  expect(listStoredReplies().map(({ title }) => title)).toEqual(['Shipping', 'Refund']);
});

it('keeps the star of an edited reply', async () => {
  const { listStoredReplies } = await openEditor(/^Shipping, /);
  fillForm();

  await pressControl('button', 'Save');

  expect(listStoredReplies()).toMatchObject([{ id: FAVORITE.id, title: 'Refund', favorite: true }]);
});

it('deletes the reply with its Delete button', async () => {
  const { listStoredReplies } = await openEditor(/^Shipping, /);

  await pressControl('button', 'Delete quick reply');

  expect(listStoredReplies()).toEqual([]);
});

it('warns about a placeholder that will not be filled in', async () => {
  await openEditor();

  fillField('Reply', 'Hi {{name}}');

  expect(screen.getByText(/^\{\{name\}\} won't be filled in/)).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await openEditor();
  fillForm();

  await pressControl('button', 'Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('closes without a question when nothing changed', async () => {
  await openEditor();

  await pressControl('button', 'Back');

  expect(screen.queryByLabelText('Title')).toBeNull();
});
