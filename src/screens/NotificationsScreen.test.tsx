import { screen } from '@testing-library/react-native';

import { CONVERSATION_ID, createTestServices, FakeServer } from '../../test';
import { buildAlert, serveAlerts } from '../../test/alertBuilders';
import { pressControl, waitForTransition } from '../../test/interactions';
import { renderApp } from '../../test/render';

const DAY_MS = 24 * 60 * 60 * 1000;

async function renderFeed(alerts, { pageSize, permission = 'granted' } = {}) {
  const server = new FakeServer();
  const services = createTestServices(server);
  services.pushGateway.permission = permission;
  server.createConversation({ id: CONVERSATION_ID }, ['The planter is cracked']);
  serveAlerts(server, alerts, pageSize);
  await renderApp(server, { services });
  await pressControl('tab', /^Notifications/);
  return { server, services };
}

it('groups alerts by day', async () => {
  const yesterday = new Date(Date.now() - DAY_MS).toISOString();

  await renderFeed([buildAlert(), buildAlert(), buildAlert({ created_at: yesterday })]);

  expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

it('shows an alert that the server raises', async () => {
  const alerts = [];
  const { server } = await renderFeed(alerts);

  alerts.push(buildAlert());
  server.sockets.publishEvent({ type: 'alert.created', alert: alerts[0] });
  await waitForTransition();

  expect(screen.getByText('Maya Chen wrote “refund”')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderFeed([buildAlert(), buildAlert({ customer_name: 'Tom Novak' })], { pageSize: 1 });
  await waitForTransition();

  expect(screen.getByText('Tom Novak wrote “refund”')).toBeOnTheScreen();
});

it('opens the chat of a pressed alert', async () => {
  await renderFeed([buildAlert()]);

  await pressControl('button', /^Unread, Maya Chen/);

  expect(await screen.findByText('The planter is cracked')).toBeOnTheScreen();
});

it('marks only the pressed alert as read', async () => {
  const alerts = [buildAlert(), buildAlert({ customer_name: 'Tom Novak' })];
  await renderFeed(alerts);

  await pressControl('button', /^Unread, Maya Chen/);

  expect(alerts.map(({ read }) => read)).toEqual([true, false]);
});

it('clears the tab badge with Mark all as read', async () => {
  await renderFeed([buildAlert(), buildAlert()]);

  await pressControl('button', 'Mark all as read');

  expect(screen.getByRole('tab', { name: /^Notifications/ })).toHaveAccessibleName('Notifications');
});

it('keeps the tab badge when Mark all as read fails', async () => {
  const { server } = await renderFeed([buildAlert(), buildAlert()]);
  server.http.isReachable = false;

  await pressControl('button', 'Mark all as read');

  expect(screen.getByRole('tab', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

it('lists alerts while the permission is denied', async () => {
  await renderFeed([buildAlert()], { permission: 'denied' });

  expect(screen.getByText('Maya Chen wrote “refund”')).toBeOnTheScreen();
});

it('links to the system settings while the permission is denied', async () => {
  const { services } = await renderFeed([], { permission: 'denied' });

  await pressControl('button', 'Open Settings');

  expect(services.links.hasOpenedSettings).toBe(true);
});
