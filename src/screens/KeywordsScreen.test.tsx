import { screen } from '@testing-library/react-native';

import { fillField, openSetting, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/render';
import { SettingsServer } from '../../test/SettingsServer';

async function openKeywords() {
  const server = new SettingsServer();
  server.settings.keywords = ['refund', 'scam'];
  await renderApp(server);
  await openSetting('Critical keywords');
  return server;
}

it("adds typed keywords after another admin's", async () => {
  const server = await openKeywords();
  fillField('Add keywords', 'broken; Refund');
  server.settings.keywords.push('lawyer');
  await server.publishChange('settings');

  await pressControl('button', 'Add');

  expect(server.settings.keywords).toEqual(['refund', 'scam', 'lawyer', 'broken']);
});

it('keeps the typed keywords when saving fails', async () => {
  const server = await openKeywords();
  server.http.failNext('PATCH /stores/:id/settings', 500);

  fillField('Add keywords', 'broken');
  await pressControl('button', 'Add');

  expect(screen.getByLabelText('Add keywords')).toHaveDisplayValue('broken');
});

it('restores only the last removed keyword with Undo', async () => {
  const server = await openKeywords();
  await pressControl('button', 'Remove refund');
  await pressControl('button', 'Remove scam');

  await pressControl('button', 'Undo');

  expect(server.settings.keywords).toEqual(['scam']);
});
