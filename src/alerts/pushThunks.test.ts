import { advanceTime, startSignedInApp } from '../../test';
import { buildAlert, buildPush } from '../../test/alertBuilders';
import { createSocketPushGateway } from '../native/socketPushGateway';
import { createPushGateway } from './pushThunks';

async function startSocketGateway() {
  const { services, server, dispatch } = await startSignedInApp();
  services.createPushGateway = connection =>
    createSocketPushGateway(connection, 'ios', () => Promise.resolve('granted'));
  return { server, gateway: dispatch(createPushGateway()) };
}

it('registers the device with the server', async () => {
  const { server, gateway } = await startSocketGateway();

  await gateway.register('device-token');

  expect(server.http.listRequests('PUT /me/device')).toMatchObject([
    { body: { push_token: 'device-token', platform: 'ios' } },
  ]);
});

it("delivers the socket's push frames and no others", async () => {
  const { server, gateway } = await startSocketGateway();
  const listener = jest.fn();
  const push = buildPush();
  gateway.onMessage(listener);

  server.sockets.publishEvent({ type: 'alert.created', alert: buildAlert() });
  server.sockets.publishEvent(push);
  await advanceTime();

  expect(listener.mock.calls).toEqual([[push]]);
});
