import { screen } from '@testing-library/react-native';

import { fillField, openSetting, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/render';
import { buildAutoReply, SettingsServer } from '../../test/SettingsServer';

async function openEditor() {
  const server = new SettingsServer();
  server.autoReplies = [buildAutoReply()];
  await renderApp(server);
  await openSetting('Auto-replies');
  await pressControl('button', /^First message/);
  return server;
}

it('saves hours as they are typed', async () => {
  const server = await openEditor();

  await pressControl('radio', /^Outside opening hours/);
  await pressControl('checkbox', 'Mon');
  await pressControl('checkbox', 'Sat');
  fillField('Opens', '8.30');
  fillField('Closes', '5 pm');
  await pressControl('button', 'Save');

  expect(server.autoReplies).toMatchObject([
    { hours: { tz: 'UTC', days: [2, 3, 4, 5, 6], from: '08:30', to: '17:00' } },
  ]);
});

it('requires a keyword for the keyword trigger', async () => {
  await openEditor();

  await pressControl('radio', /^Keyword/);
  await pressControl('button', 'Save');

  expect(screen.getByText('Enter at least one keyword.')).toBeOnTheScreen();
});

it('names the length range of a blank reply', async () => {
  await openEditor();

  fillField('Reply', '  ');
  await pressControl('button', 'Save');

  expect(screen.getByText('Write a reply of 1 to 2,000 characters.')).toBeOnTheScreen();
});

it("merges typed text with another admin's change to a different field", async () => {
  const server = await openEditor();
  fillField('Reply', 'Hello and welcome');
  Object.assign(server.autoReplies[0], { active: false, body: 'Hi' });
  await server.publishChange('auto_replies');

  await pressControl('button', 'Save');

  expect(server.autoReplies).toMatchObject([{ active: false, body: 'Hello and welcome' }]);
});

it('recreates an auto-reply that another admin deleted during the edit', async () => {
  const server = await openEditor();
  fillField('Reply', 'Hello and welcome');
  server.autoReplies = [];
  await server.publishChange('auto_replies');

  await pressControl('button', 'Save');

  expect(server.autoReplies).toMatchObject([{ body: 'Hello and welcome' }]);
});

it('asks before discarding a change', async () => {
  await openEditor();
  await pressControl('switch', 'Active');

  await pressControl('button', 'Back');

  expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
});
