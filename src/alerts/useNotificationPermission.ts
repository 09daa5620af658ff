import { useServices } from '../native/services';
import type { NotificationPermission } from '../native/notificationServices';
import { useAppDispatch } from '../state/hooks';
import { resourceApi } from '../state/resourceApi';
import type { AppDispatch } from '../state/store';
import { createPushGateway } from './pushThunks';

export const permissionQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    getNotificationPermission: build.query<NotificationPermission, undefined>({
      async queryFn(_argument, { dispatch }) {
        const gateway = (dispatch as AppDispatch)(createPushGateway());
        return { data: await gateway.permissionStatus() };
      },
    }),
  }),
});

interface NotificationPermissionState {
  /** Undefined until the system has answered. `NotificationController` keeps it current. */
  permission: NotificationPermission | undefined;
  /** Shows the system's dialog or, once the agent has declined it, the system settings. */
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const dispatch = useAppDispatch();
  const { links, notificationCenter } = useServices();
  const { data: permission } =
    permissionQueries.endpoints.getNotificationPermission.useQueryState(undefined);

  async function enableNotifications(): Promise<void> {
    if (permission === 'denied') {
      await links.openSettings();
      return;
    }
    const result = await notificationCenter.requestPermission();
    await dispatch(
      permissionQueries.util.upsertQueryData('getNotificationPermission', undefined, result)
    );
  }

  return { permission, enableNotifications };
}
