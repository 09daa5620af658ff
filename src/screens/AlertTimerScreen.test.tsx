import { screen } from '@testing-library/react-native';

import { fillField, openSetting, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/render';
import { SettingsServer } from '../../test/SettingsServer';

async function openTimer(role) {
  const server = new SettingsServer(role);
  await renderApp(server);
  await openSetting('Alert when customer is idle');
  return server;
}

it('shows the saved minutes in Settings', async () => {
  await openTimer('admin');

  fillField('Minutes', '90');
  await pressControl('button', 'Save');

  expect(screen.getByText('1 h 30 min')).toBeOnTheScreen();
});

it('names the range of an invalid value', async () => {
  await openTimer('admin');

  fillField('Minutes', '4');
  await pressControl('button', 'Save');

  expect(screen.getByText('Enter a whole number of minutes from 5 to 10,080.')).toBeOnTheScreen();
});

it('keeps the typed value when saving fails', async () => {
  const server = await openTimer('admin');
  server.http.failNext('PATCH /stores/:id/settings', 500);

  fillField('Minutes', '90');
  await pressControl('button', 'Save');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('90');
});

it("follows another admin's change until the agent types", async () => {
  const server = await openTimer('admin');

  server.settings.customer_idle_minutes = 30;
  await server.publishChange('settings');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
});

it("does not replace typed text with another admin's change", async () => {
  const server = await openTimer('admin');
  fillField('Minutes', '90');

  server.settings.customer_idle_minutes = 30;
  await server.publishChange('settings');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('90');
});

it('is read-only for an agent', async () => {
  await openTimer('agent');

  expect(screen.getByText('1 hour')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Minutes')).toBeNull();
});
