import { screen } from '@testing-library/react-native';

import { fillField, openSetting, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/render';
import { SettingsServer } from '../../test/SettingsServer';

async function openTeam(server = new SettingsServer()) {
  await renderApp(server);
  await openSetting('Team');
  return server;
}

it('explains why the last admin cannot be demoted', async () => {
  const server = await openTeam();
  server.http.failNext('PATCH /stores/:id/members/:agentId', 409, 'last_admin');

  await pressControl('button', /^Ana Silva \(you\)/);
  await pressControl('radio', /^Agent/);

  expect(screen.getByText(/^A store needs at least one admin/)).toBeOnTheScreen();
});

it('explains why a member cannot be invited', async () => {
  const server = await openTeam();
  server.http.failNext('POST /stores/:id/invites', 409, 'already_member');
  await pressControl('button', 'Invite a colleague');

  fillField('Work email', 'ben@example.com');
  await pressControl('button', 'Send invite');

  expect(screen.getByText('This person is already on the team.')).toBeOnTheScreen();
});

it('removes a cancelled invite from the list', async () => {
  const server = new SettingsServer();
  const invites = [
    { id: 'invite-1', email: 'jo@example.com', role: 'agent', expires_at: '2030-01-01T00:00:00Z' },
  ];
  server.http.setHandler('GET /stores/:id/invites', () => ({ items: invites }));
  server.http.setHandler('DELETE /stores/:id/invites/invite-1', () => invites.pop());
  await openTeam(server);

  await pressControl('button', 'Cancel invite for jo@example.com');

  expect(screen.queryByText('jo@example.com')).toBeNull();
});
