import { useEffect } from 'react';

import { useServices } from '../native/services';
import { selectIsForeground } from '../realtime/connectionSlice';
import { useAppSelector, useAppStore } from '../state/hooks';
import { PermissionPrompt } from './components/PermissionPrompt';
import { NotificationPresenter } from './NotificationPresenter';
import { createPushGateway } from './pushThunks';
import { permissionQueries } from './useNotificationPermission';
import { useNotificationRouting } from './useNotificationRouting';

/** Runs system notifications while a store is open. It must be inside the navigation container. */
export function NotificationController() {
  const store = useAppStore();
  const { generateUuid, notificationCenter } = useServices();
  useEffect(() => {
    const gateway = store.dispatch(createPushGateway());
    // Delivery over the WebSocket does not depend on the registration. The next launch retries.
    gateway.register(generateUuid()).catch(() => undefined);
    return new NotificationPresenter(store, gateway, notificationCenter).start();
  }, [generateUuid, notificationCenter, store]);

  // The agent can change the permission in the system settings while the app is in the background.
  const isForeground = useAppSelector(selectIsForeground);
  permissionQueries.endpoints.getNotificationPermission.useQuerySubscription(undefined, {
    refetchOnMountOrArgChange: true,
    skip: !isForeground,
  });

  useNotificationRouting();
  return <PermissionPrompt />;
}
