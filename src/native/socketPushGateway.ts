import type { PushDevice } from '../api/alertApi';
import type { PushConnection, PushGateway } from './notificationServices';

/** Receives pushes over the app's WebSocket, so a suspended app receives none. */
export function createSocketPushGateway(
  connection: PushConnection,
  platform: PushDevice['platform'],
  permissionStatus: PushGateway['permissionStatus']
): PushGateway {
  return {
    register: token => connection.registerDevice({ push_token: token, platform }),
    onMessage: listener => connection.subscribeToPushes(listener),
    permissionStatus,
  };
}
