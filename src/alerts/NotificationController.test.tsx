import { act, screen } from '@testing-library/react-native';

import {
  buildMembership,
  buildProfile,
  createTestServices,
  FakeServer,
  OTHER_STORE_ID,
} from '../../test';
import { fillField, openSetting, pressControl, waitForTransition } from '../../test/interactions';
import { renderApp } from '../../test/render';

const PROMPT_TITLE = 'Know when a customer is waiting';

async function renderWithPermission(permission) {
  const server = new FakeServer();
  const services = createTestServices(server);
  services.pushGateway.permission = permission;
  await renderApp(server, { services });
  await waitForTransition();
  return { server, services };
}

async function pressNotification(services, { id: conversationId, store_id: storeId }) {
  act(() => services.notificationCenter.presses.emit({ storeId, conversationId }));
  await waitForTransition();
}

it('registers the device when a store opens', async () => {
  const { services } = await renderApp();

  expect(services.pushGateway.registeredTokens).toHaveLength(1);
});

it('gives a reason before the system asks for permission', async () => {
  await renderWithPermission('undetermined');

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
});

it('does not repeat a declined prompt after a restart', async () => {
  const { server, services } = await renderWithPermission('undetermined');
  await pressControl('button', 'Not now');
  screen.unmount();

  await renderApp(server, { services, isSignedIn: false });
  await waitForTransition();

  expect(screen.getByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it('reads the permission again on return to the foreground', async () => {
  const { services } = await renderWithPermission('denied');
  await pressControl('tab', 'Settings');

  act(() => services.lifecycle.setValue(false));
  services.pushGateway.permission = 'granted';
  act(() => services.lifecycle.setValue(true));
  await waitForTransition();

  expect(screen.getByRole('button', { name: 'Notifications, Allowed' })).toBeOnTheScreen();
});

it("stays in the store of an unsaved form when another store's notification is pressed", async () => {
  const memberships = [
    buildMembership({ role: 'admin' }),
    buildMembership({ store_id: OTHER_STORE_ID }),
  ];
  const { server, services } = await renderApp(new FakeServer(buildProfile({ memberships })));
  const conversation = server.createConversation({ store_id: OTHER_STORE_ID });
  await openSetting('Alert when unanswered');
  fillField('Minutes', '25');

  await pressNotification(services, conversation);

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(server.http.listRequests(`GET /stores/${OTHER_STORE_ID}/settings`)).toEqual([]);
});

it("closes a chat's customer sheet when another chat's notification is pressed", async () => {
  const server = new FakeServer(
    buildProfile({ memberships: [buildMembership({ role: 'admin' })] })
  );
  const openConversation = server.createConversation();
  const notifiedConversation = server.createConversation();
  const { services } = await renderApp(server);
  await pressNotification(services, openConversation);
  await pressControl('button', /customer details$/);
  expect(screen.getByText('Delete customer data')).toBeOnTheScreen();

  await pressNotification(services, notifiedConversation);

  expect(screen.queryByText('Delete customer data')).toBeNull();
});
