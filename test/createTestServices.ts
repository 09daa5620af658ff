import { FakeDeviceServices } from '../dev/fakes/FakeDeviceServices';
import { createFakeMediaServices } from '../dev/fakes/fakeMediaServices';
import { createFakeNotificationServices } from '../dev/fakes/fakeNotificationServices';
import type { Services } from '../src/native/services';
import type { FakeServer } from './FakeServer';

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone: the fakes of dev/fakes, connected to `server`. */
export function createTestServices(server: FakeServer) {
  const device = new FakeDeviceServices();
  device.openSocket = (url, accessToken) => {
    const socket = server.sockets.acceptSocket(url, accessToken);
    device.sockets.push(socket);
    return socket as unknown as WebSocket;
  };
  return Object.assign(device, createFakeMediaServices(), createFakeNotificationServices(), {
    httpAdapter: server.http.adapter,
  }) satisfies Services;
}
