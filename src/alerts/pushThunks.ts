import { addListener } from '@reduxjs/toolkit';

import { registerDevice } from '../api/alertApi';
import type { PushGateway } from '../native/notificationServices';
import { serverEventReceived } from '../state/sharedActions';
import type { AppDispatch, AppThunk } from '../state/store';

/** Hands the app's connection to the platform's gateway. */
export function createPushGateway(): AppThunk<PushGateway> {
  return (dispatch, _getState, { api, services }) =>
    services.createPushGateway({
      registerDevice: device => registerDevice(api, device),
      subscribeToPushes: listener =>
        (dispatch as AppDispatch)(
          addListener({
            actionCreator: serverEventReceived,
            effect: ({ payload: event }) => {
              if (event.type === 'push') {
                listener(event);
              }
            },
          })
        ),
    });
}

/** The server emails an alert whose push no device has acknowledged. */
export function acknowledgePush(pushId: string): AppThunk {
  return (_dispatch, _getState, { socket }) => socket.sendCommand({ type: 'ack', id: pushId });
}
