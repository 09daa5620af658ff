import { screen } from '@testing-library/react-native';

import { buildMembership } from '../../test';
import { openSetting, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/render';
import { SettingsServer } from '../../test/SettingsServer';

it('hides Team from an agent', async () => {
  await renderApp(new SettingsServer('agent'));

  await pressControl('tab', 'Settings');

  expect(screen.getByText('Only admins can change store rules.')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
});

it('applies the chosen appearance', async () => {
  await renderApp();
  await openSetting('Appearance');

  await pressControl('radio', 'Light');

  expect(screen.getByLabelText('Appearance, Light')).toBeOnTheScreen();
});

it("opens the store's dashboard", async () => {
  const server = new SettingsServer();
  server.settings.dashboard_url = 'https://dashboard.example.com/';
  const { services } = await renderApp(server);

  await openSetting('Open dashboard');

  expect(services.links.openedUrls).toEqual(['https://dashboard.example.com/']);
});

it("shows that the store's notifications are paused", async () => {
  const { server } = await renderApp();
  server.http.setHandler('PATCH /stores/:id/membership', ({ body }) => buildMembership(body));
  await openSetting('Notifications');

  await pressControl('switch', 'Notify me about Fern & Field');
  await pressControl('button', 'Back');

  expect(screen.getByRole('button', { name: 'Notifications, Paused' })).toBeOnTheScreen();
});

it('resets the push switch when saving fails', async () => {
  const { server } = await renderApp();
  server.http.failNext('PATCH /stores/:id/membership', 500);
  await openSetting('Notifications');

  await pressControl('switch', 'Notify me about Fern & Field');

  expect(screen.getByRole('switch')).toBeChecked();
});

it('confirms a deletion request on the sign-in screen', async () => {
  const { server } = await renderApp();
  server.http.setHandler('POST /me/deletion-request', () => server.endSession());
  await openSetting('Request data deletion');

  await pressControl('button', 'Delete my data');

  expect(screen.getByText(/^Deletion requested/)).toBeOnTheScreen();
});

it('keeps the session when a deletion request fails', async () => {
  const { server, services } = await renderApp();
  server.http.failNext('POST /me/deletion-request', 500);
  await openSetting('Request data deletion');

  await pressControl('button', 'Delete my data');

  expect(screen.getByText(/^Couldn't send your request/)).toBeOnTheScreen();
  expect(await services.refreshTokenStorage.readToken()).not.toBeNull();
});
